import { wrap } from "comlink";
import { Asset } from "expo-asset";
import type { DatabaseWorker } from "./databaseWorker.web";
import type { BundledDatabase } from "./searches";

/** expo-sqlite's web build has no FTS5, so bundled databases are read by SQLite's own build. */
export async function openBundled(name: string, assetId: number): Promise<BundledDatabase> {
	const worker = new Worker("/vendor/database-worker.js", { type: "module" });
	const { open, getAllAsync, search } = wrap<DatabaseWorker>(worker) as unknown as DatabaseWorker;
	await new Promise((resolve, reject) => {
		worker.onerror = () => reject(new Error(`${name}.db could not be opened`));
		open(new URL(Asset.fromModule(assetId).uri, location.href).href).then(resolve, reject);
	});
	return { getAllAsync, search };
}
