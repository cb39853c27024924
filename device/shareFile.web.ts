import type { SharedFile } from "@/domain/print/files";

/** A browser's share sheet is its download. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
	link.download = name;
	link.click();
	setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
