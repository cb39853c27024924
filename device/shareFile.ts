import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharedFile } from "@/domain/print/files";
import { sharedFolder } from "./fileCopies";

/** Hands a file to the share sheet. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
	const file = new File(sharedFolder(), name);
	file.create({ intermediates: true, overwrite: true });
	file.write(content);
	await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
