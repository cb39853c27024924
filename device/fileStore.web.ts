import type { KeptFile, OpenFile } from "./fileStore";

const PREFIX = "/kept-files/";
const store = () => caches.open("kept-files");

/** A cache takes an entry whole or not at all. */
export async function keepFile(name: string, source: string | Uint8Array): Promise<void> {
	const blob =
		typeof source === "string"
			? await (await fetch(source)).blob()
			: new Blob([source as BlobPart]);
	const headers = { "Content-Length": String(blob.size) };
	await (await store()).put(PREFIX + name, new Response(blob, { headers }));
}

export async function openFile(name: string): Promise<OpenFile | null> {
	const kept = await (await store()).match(PREFIX + name);
	if (!kept) return null;
	const uri = URL.createObjectURL(await kept.blob());
	return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function removeFile(name: string): Promise<void> {
	await (await store()).delete(PREFIX + name);
}

export async function listFiles(folder: string): Promise<KeptFile[]> {
	const cache = await store();
	const files: KeptFile[] = [];
	for (const request of await cache.keys()) {
		const name = decodeURI(new URL(request.url).pathname).slice(PREFIX.length);
		const kept = name.startsWith(`${folder}/`) && (await cache.match(request));
		if (kept) files.push({ name, sizeBytes: Number(kept.headers.get("Content-Length")) });
	}
	return files;
}

export async function freeBytes(): Promise<number | null> {
	const { quota, usage = 0 } = await navigator.storage.estimate();
	return quota === undefined ? null : quota - usage;
}
