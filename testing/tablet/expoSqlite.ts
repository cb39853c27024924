// Stands in for the part of expo-sqlite that the app calls, with real SQLite files in a scratch folder.
import { copyFileSync, existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openNodeDatabase } from "@/scripts/shared/nodeDatabase";

export const databaseFolder = mkdtempSync(join(tmpdir(), "flight-training-"));

export async function importDatabaseFromAssetAsync(name, { assetId, forceOverwrite }) {
	const file = join(databaseFolder, name);
	if (forceOverwrite || !existsSync(file)) copyFileSync(assetId, file);
}

export async function openDatabaseAsync(name) {
	return openNodeDatabase(join(databaseFolder, name));
}

export async function deleteDatabaseAsync(name) {
	rmSync(join(databaseFolder, name));
}
