import { Asset } from "expo-asset";
import type { SqlReader } from "./connection";

type Reply = { id: number; rows?: unknown[]; error?: string };
type Waiting = { resolve: (rows: never[]) => void; reject: (error: Error) => void };

/** expo-sqlite's web build has no FTS5, so bundled databases are read by SQLite's own build. */
export async function openBundled(name: string, assetId: number): Promise<SqlReader> {
	const worker = new Worker("/database-worker.js", { type: "module" });
	const waiting = new Map<number, Waiting>();
	let lastId = 0;
	worker.onmessage = ({ data: { id, rows, error } }: MessageEvent<Reply>) => {
		if (error === undefined) waiting.get(id)?.resolve(rows as never[]);
		else waiting.get(id)?.reject(new Error(error));
		waiting.delete(id);
	};
	worker.onerror = () => {
		for (const { reject } of waiting.values()) reject(new Error(`${name}.db could not be opened`));
	};
	const ask = (request: object) =>
		new Promise<never[]>((resolve, reject) => {
			waiting.set(++lastId, { resolve, reject });
			worker.postMessage({ id: lastId, ...request });
		});

	await ask({ url: new URL(Asset.fromModule(assetId).uri, location.href).href });
	return { getAllAsync: (sql, params) => ask({ sql, params }) };
}
