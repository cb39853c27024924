import type { LocalFile } from "./localFile";
import { shareFile } from "./shareFile";

export async function localFile(uri: string): Promise<LocalFile> {
	const blob = await (await fetch(uri)).blob();
	const read = async (begin: number, end: number) =>
		new Uint8Array(await blob.slice(begin, end).arrayBuffer());
	return {
		sizeBytes: blob.size,
		read,
		share: async (name, mimeType) =>
			shareFile({ name, mimeType, content: await read(0, blob.size) }),
	};
}
