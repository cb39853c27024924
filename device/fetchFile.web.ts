import type { FetchOptions } from "./fetchFile";
import type { OpenFile } from "./fileStore";

export async function fetchFile(
	url: string,
	{ headers, signal, onProgress }: FetchOptions,
): Promise<OpenFile> {
	const response = await fetch(url, { headers, signal });
	if (!response.ok || !response.body) throw new Error(`The server answered ${response.status}`);
	const reader = response.body.getReader();
	const chunks: BlobPart[] = [];
	let received = 0;
	for (let next = await reader.read(); !next.done; next = await reader.read()) {
		chunks.push(next.value);
		received += next.value.length;
		onProgress(received);
	}
	const uri = URL.createObjectURL(new Blob(chunks));
	return { uri, release: () => URL.revokeObjectURL(uri) };
}
