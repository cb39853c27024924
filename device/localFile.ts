import { File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type LocalFile = {
	sizeBytes: number;
	read: (begin: number, end: number) => Promise<Uint8Array<ArrayBuffer>>;
	/** Offers it to the device's other apps. */
	share: (name: string, mimeType: string) => Promise<void>;
};

/** A kept, downloaded or picked file, to be read in pieces. */
export async function localFile(uri: string): Promise<LocalFile> {
	const file = new File(uri);
	return {
		sizeBytes: file.size,
		read: async (begin, end) => {
			const handle = file.open(FileMode.ReadOnly);
			try {
				handle.offset = begin;
				return handle.readBytes(end - begin);
			} finally {
				handle.close();
			}
		},
		share: (name, mimeType) => shareAsync(uri, { mimeType, dialogTitle: name }),
	};
}
