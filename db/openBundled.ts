import AsyncStorage from "@react-native-async-storage/async-storage";
import { Asset } from "expo-asset";
import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from "expo-sqlite";
import { BUNDLED_SETTINGS } from "./connection";
import { reuseStatements } from "./reuseStatements";
import { type BundledDatabase, searchesOf } from "./searches";

/** Opens a read-only database that ships with the app, replacing the copy of an earlier edition. */
export async function openBundled(name: string, assetId: number): Promise<BundledDatabase> {
	const file = `${name}-${Asset.fromModule(assetId).hash}.db`;
	const key = `installed-${name}`;
	const installed = await AsyncStorage.getItem(key);
	// Android unpacks or hashes the whole asset for each import, even one that it then skips.
	if (installed !== file) {
		await importDatabaseFromAssetAsync(file, { assetId, forceOverwrite: true });
		// The note is written after the copy, so that a copy cut short is made again.
		await AsyncStorage.setItem(key, file);
		if (installed) await deleteDatabaseAsync(installed).catch(console.warn);
	}
	// Finalizing the statements of an FTS table on close crashes expo-sqlite.
	const database = await openDatabaseAsync(file, { finalizeUnusedStatementsBeforeClosing: false });
	await database.execAsync(BUNDLED_SETTINGS);
	const reader = reuseStatements(database);
	return { ...reader, search: searchesOf(reader) };
}
