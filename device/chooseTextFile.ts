import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { ChosenFile } from "@/domain/backup/backupFile";

/** Undefined when the user cancels. Any type is offered, since file providers mislabel JSON. */
export async function chooseTextFile(): Promise<ChosenFile | undefined> {
	const asset = (await getDocumentAsync()).assets?.[0];
	// Only a browser's picker gives `file`.
	return asset && (asset.file ?? new File(asset.uri));
}
