import { join } from "node:path";
import { runId, runRecord, standingOf } from "@/domain/checklists/runs";
import { openUserDatabase } from "@/testing/databases";
import { scratchFolder } from "@/testing/scratchFolder";
import { resumeRun, saveTap } from "./checklistRuns";
import { readRecord } from "./records";

const HOUR = 3_600_000;
const NOON = Date.UTC(2027, 0, 6, 12);

const item = (id, response = "Set") => ({ id, challenge: id, response, memory: false });
const listOf = (...items) => ({ id: "start", sections: [{ title: "Cabin", items }] });
const checklist = listOf(...[..."abcdef"].map((id) => item(id)));

function tap(database, ids, at = NOON, shownAt = at) {
	return Promise.all(
		[...ids].map((id) =>
			database.write((sql) => saveTap(sql, { tail: "N1", checklist, item: item(id), shownAt, at })),
		),
	);
}

async function seen(database, { now = NOON, tail = "N1", list = checklist } = {}) {
	const stored = await database.read((sql) => readRecord(sql, runRecord, runId(tail, list.id)));
	const { ticked, ...rest } = standingOf(stored?.data, list, now);
	return { ids: ticked.map(({ id }) => id).join(""), ...rest };
}

async function withTicks(ids) {
	const database = await openUserDatabase();
	await tap(database, ids);
	return database;
}

test("five quick ticks and one untick leave four after a restart, and none on another tail", async () => {
	const file = join(scratchFolder(), "user.db");
	await tap(await openUserDatabase(file), "abcdeb");
	const reopened = await openUserDatabase(file);
	expect(await seen(reopened)).toMatchObject({ ids: "acde", total: 6 });
	expect(await seen(reopened, { tail: "N2" })).toMatchObject({ ids: "" });
});

test("ticks count for two hours from the start, however lately one was added", async () => {
	const database = await withTicks("a");
	await tap(database, "b", NOON + HOUR);
	const at = (now) => seen(database, { now });
	expect(await at(NOON + 2 * HOUR)).toMatchObject({ ids: "ab", stale: false });
	expect(await at(NOON + 2 * HOUR + 1)).toMatchObject({ ids: "", stale: true });
	expect(await at(NOON - 24 * HOUR)).toMatchObject({ ids: "", stale: true });
});

test("resuming restores the ticks for two more hours", async () => {
	const database = await withTicks("ab");
	await database.write((sql) => resumeRun(sql, runId("N1", "start"), NOON + 5 * HOUR));
	expect(await seen(database, { now: NOON + 6 * HOUR })).toMatchObject({ ids: "ab" });
	expect(await seen(database, { now: NOON + 8 * HOUR })).toMatchObject({ stale: true });
});

test("ticking while the question shows starts a new run", async () => {
	const database = await withTicks("ab");
	const now = NOON + 20 * HOUR;
	await tap(database, "bc", now);
	expect(await seen(database, { now })).toMatchObject({ ids: "bc", stale: false });
});

test("a tap on yesterday's screen does not make yesterday's ticks fresh", async () => {
	const database = await withTicks("ab");
	const now = NOON + 20 * HOUR;
	await tap(database, "c", now, NOON);
	expect(await seen(database, { now })).toMatchObject({ ids: "", stale: true });
});

test("in a new edition a tick stays with its item, and goes when the item's words change", async () => {
	const database = await withTicks("abc");
	const moved = listOf(item("new"), item("c"), item("d"), item("a"), item("b"));
	expect(await seen(database, { list: moved })).toMatchObject({ ids: "cab", revised: false });
	const changed = listOf(item("a", "74 KIAS"), item("c"), item("d"));
	expect(await seen(database, { list: changed })).toMatchObject({ ids: "c", revised: true });
});
