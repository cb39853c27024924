export type SharedFile = { name: string; mimeType: string; content: Uint8Array | string };

/** A name that every file system takes. */
export function fileName(title: string, extension: string): string {
	const stem = title
		.replace(/[^A-Za-z0-9]+/g, "-")
		.replace(/^-|-$/g, "")
		.slice(0, 80);
	return `${stem || "export"}.${extension}`;
}
