import { Directory, Paths } from "expo-file-system";

/** Where a file waits for the share sheet. The other app may read it after the sheet has closed. */
export const sharedFolder = (): Directory => new Directory(Paths.cache, "shared");

/** Removes the copies that sharing and picking files leave behind, backups among them. */
export function removeFileCopies(): void {
	for (const folder of [sharedFolder(), new Directory(Paths.cache, "DocumentPicker")]) {
		if (folder.exists) folder.delete();
	}
}
