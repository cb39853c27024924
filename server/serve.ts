import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { setImmediate as nextTurn } from "node:timers/promises";
import { serve } from "@hono/node-server";
import { millisecondsInHour } from "date-fns/constants";
import { createApp, type Log } from "./app";
import { openDatabase } from "./database/open";
import type { Database } from "./database/tables";
import type { Settings } from "./settings";
import { sweep } from "./sweep";

const GRACE_MS = 8000;

/** Longer than a proxy's or a client's own, so that they close an idle connection first. */
const KEEP_ALIVE_MS = 125_000;

export type RunningServer = { db: Database; port: number; stop: () => Promise<void> };

/** Takes no new request, and gives those under way a few seconds to finish. */
async function drain(server: Server): Promise<void> {
	const idle = setInterval(() => server.closeIdleConnections(), 50);
	const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
	await new Promise((resolve) => server.close(resolve));
	clearInterval(idle);
	clearTimeout(cutOff);
}

/**
 * Starts one request for each turn of the event loop. Node accepts one connection a turn, so in a
 * rush the callers who are already connected would otherwise keep the rest waiting to the end.
 */
function inArrivalOrder<Input extends unknown[], Output>(handle: (...input: Input) => Output) {
	let line: Promise<void> = Promise.resolve();
	return (...input: Input) => {
		line = line.then(() => nextTurn());
		return line.then(() => handle(...input));
	};
}

export async function startServer(settings: Settings, log: Log): Promise<RunningServer> {
	const db = await openDatabase(settings);
	const server = serve({
		fetch: inArrivalOrder(createApp({ db, settings, log }).fetch),
		hostname: settings.HOST,
		port: settings.PORT,
		serverOptions: { keepAliveTimeout: KEEP_ALIVE_MS },
	}) as Server;
	await once(server, "listening").catch(async (error: NodeJS.ErrnoException) => {
		await db.destroy();
		throw new Error(`The server cannot listen (${error.message}). Set another PORT or HOST.`, {
			cause: error,
		});
	});

	const tidy = () =>
		sweep(db, Date.now()).catch((error: Error) => log(`The sweep failed: ${error.message}`));
	await tidy();
	const sweeper = setInterval(tidy, millisecondsInHour);

	let stopping: Promise<void> | undefined;
	const stop = () => {
		clearInterval(sweeper);
		stopping ??= drain(server).then(() => db.destroy());
		return stopping;
	};
	return { db, port: (server.address() as AddressInfo).port, stop };
}
