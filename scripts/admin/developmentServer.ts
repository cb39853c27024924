import { networkInterfaces } from "node:os";
import { roles } from "@/domain/school";
import { listAccounts } from "@/server/accounts/accounts";
import type { Log } from "@/server/app";
import { startServer } from "@/server/serve";
import { readSettings } from "@/server/settings";
import { enrol } from "./roster";

const EVERY_ADDRESS = "0.0.0.0";

function lanAddress(): string {
	const found = Object.values(networkInterfaces())
		.flat()
		.find((entry) => entry?.family === "IPv4" && !entry.internal);
	if (!found) throw new Error("This computer is on no network. Start without --lan.");
	return found.address;
}

type Options = { lan: boolean; env: Record<string, string | undefined>; log: Log };

/** The backend of `npm start`: always on SQLite, and on loopback unless `lan` or HOST says otherwise. */
export async function startDevelopmentServer({ lan, env, log }: Options) {
	const given = readSettings({ ...env, DATABASE_URL: undefined });
	const HOST = lan && !env.HOST ? EVERY_ADDRESS : given.HOST;
	const host = HOST === EVERY_ADDRESS ? lanAddress() : HOST;
	const expoOrigins = ["localhost", "127.0.0.1", host].map((name) => `http://${name}:*`);
	const settings = { ...given, HOST, ALLOWED_ORIGINS: [...given.ALLOWED_ORIGINS, ...expoOrigins] };

	const { db, port, stop } = await startServer(settings, log).catch((error: Error) => {
		const isTaken = (error.cause as NodeJS.ErrnoException | undefined)?.code === "EADDRINUSE";
		if (!isTaken || env.PORT) throw error;
		return startServer({ ...settings, PORT: 0 }, log);
	});
	const url = `http://${host}:${port}`;
	log(`The backend is at ${url}.`);
	if (host === "127.0.0.1") log("To sign in from a tablet, use: npm start -- --lan");

	if ((await listAccounts(db)).length === 0) {
		log("Development accounts, shown only this once:");
		const members = roles.map((role) => ({ role, email: `${role}@example.com` }));
		for (const { email, password, instructorCode } of await enrol(db, members)) {
			log(`  ${email}  password ${password}${instructorCode ? `  code ${instructorCode}` : ""}`);
		}
	}
	return { url, stop };
}
