export function isWholePdf(bytes: Buffer): boolean {
	return bytes.toString("latin1", 0, 5) === "%PDF-" && bytes.subarray(-1024).includes("%%EOF");
}
