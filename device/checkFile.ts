import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { DocumentFile } from "@/domain/api/documents";
import { localFile } from "./localFile";

export async function isIntact(uri: string, { sizeBytes, sha256 }: DocumentFile): Promise<boolean> {
	const file = await localFile(uri);
	if (file.sizeBytes !== sizeBytes) return false;
	const sum = await digest(CryptoDigestAlgorithm.SHA256, await file.read(0, sizeBytes));
	return (
		Array.from(new Uint8Array(sum), (byte) => byte.toString(16).padStart(2, "0")).join("") ===
		sha256
	);
}
