import { randomUUID } from "node:crypto";
import { Client } from "pg";

async function run(clusterUrl: string, statement: string): Promise<void> {
	const client = new Client(clusterUrl);
	await client.connect();
	await client.query(statement).finally(() => client.end());
}

/** A new, empty database in that cluster, for a test or a benchmark. */
export async function scratchPostgres(clusterUrl: string) {
	const name = `scratch_${randomUUID().slice(0, 8)}`;
	await run(clusterUrl, `CREATE DATABASE ${name}`);
	const url = new URL(clusterUrl);
	url.pathname = name;
	return { url: url.href, drop: () => run(clusterUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}
