import { Directory, File, Paths } from "expo-file-system";

/** A file to play or read. Call `release` when done with it. */
export type OpenFile = { uri: string; release: () => void };

export type KeptFile = { name: string; sizeBytes: number };

// Callers store the name, such as "recordings/a1.m4a", and never the uri: iOS moves the app's folder on an update.
const fileOf = (name: string) => new File(Paths.document, "files", name);

/** Keeps a temporary file (it is moved) or bytes under a name, whole or not at all. */
export async function keepFile(name: string, source: string | Uint8Array): Promise<void> {
	const target = fileOf(name);
	target.parentDirectory.create({ intermediates: true, idempotent: true });
	const whole =
		typeof source === "string" ? new File(source) : new File(Paths.cache, `new-${target.name}`);
	if (typeof source !== "string") {
		whole.create({ overwrite: true });
		whole.write(source);
	}
	await whole.move(target, { overwrite: true });
}

/** Null when nothing is kept under the name. */
export async function openFile(name: string): Promise<OpenFile | null> {
	const file = fileOf(name);
	return file.exists ? { uri: file.uri, release: () => {} } : null;
}

export async function removeFile(name: string): Promise<void> {
	const file = fileOf(name);
	if (file.exists) file.delete();
}

/** The files whose names are `folder/…`. */
export async function listFiles(folder: string): Promise<KeptFile[]> {
	const directory = new Directory(Paths.document, "files", folder);
	if (!directory.exists) return [];
	return directory
		.list()
		.map((file) => ({ name: `${folder}/${file.name}`, sizeBytes: file.size ?? 0 }));
}

/** Null when the platform does not say. */
export async function freeBytes(): Promise<number | null> {
	return Paths.availableDiskSpace;
}
