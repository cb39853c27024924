import { millisecondsInMinute } from "date-fns/constants";
import { sql } from "kysely";
import { Refusal } from "@/server/http/refusal";
import type { Call } from "@/server/http/routing";

const WINDOW_MS = 15 * millisecondsInMinute;
const ANY = "";

type Purpose = "password" | "code";
type Limit = { purpose: Purpose; email: string; address: string; most: number };

/** The tight limits are one person's; an address alone has room for a whole school's typing errors. */
function limitsOn(purpose: Purpose, email: string, address: string): Limit[] {
	if (purpose === "code") return [{ purpose, email, address: ANY, most: 10 }];
	return [
		{ purpose, email, address, most: 10 },
		{ purpose, email, address: ANY, most: 100 },
		{ purpose, email: ANY, address, most: 1000 },
	];
}

async function refuseIfSpent({ db, now }: Call, limits: Limit[]): Promise<void> {
	const spent = await db
		.selectFrom("failures")
		.select("expires_at")
		.where("expires_at", ">", now)
		.where((eb) => eb.or(limits.map(({ most, ...key }) => eb.and(key).and("count", ">=", most))))
		.orderBy("expires_at", "desc")
		.executeTakeFirst();
	if (!spent) return;
	throw new Refusal("too_many_attempts", "Too many wrong attempts; try again later", {
		retryAfterSeconds: Math.ceil((spent.expires_at - now) / 1000),
	});
}

async function countFailure({ db, now }: Call, limits: Limit[]): Promise<void> {
	const running = sql`failures.expires_at > ${now}`;
	await db
		.insertInto("failures")
		.values(
			limits.map(({ most: _, ...key }) => ({ ...key, count: 1, expires_at: now + WINDOW_MS })),
		)
		.onConflict((conflict) =>
			conflict.columns(["email", "purpose", "address"]).doUpdateSet({
				count: sql`CASE WHEN ${running} THEN failures.count + 1 ELSE 1 END`,
				expires_at: sql`CASE WHEN ${running} THEN failures.expires_at ELSE excluded.expires_at END`,
			}),
		)
		.execute();
}

const lastInLine = new Map<string, Promise<unknown>>();

function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
	const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
	lastInLine.set(key, turn);
	return turn.finally(() => lastInLine.get(key) === turn && lastInLine.delete(key));
}

/**
 * Runs `guess` unless too many have failed, and counts it if it finds nothing. One person's guesses
 * take turns, so that a burst cannot pass the limit before its first failure is counted.
 */
export function limitGuesses<Found>(
	call: Call,
	purpose: Purpose,
	email: string,
	guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
	const limits = limitsOn(purpose, email, call.address);
	return inTurn(`${purpose} ${email}`, async () => {
		await refuseIfSpent(call, limits);
		const found = await guess();
		if (!found) await countFailure(call, limits);
		return found;
	});
}
