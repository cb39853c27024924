import fc from "fast-check";
import { sql } from "kysely";
import { removeReview } from "@/db/study/reviews";
import type { Session } from "@/domain/api/auth";
import { MAX_RECORD_LENGTH } from "@/domain/api/limits";
import { defineLocalRecord } from "@/domain/records";
import { openSqlite } from "@/server/database/open";
import { startBackend } from "@/testing/backend";
import { connectTo, newDevice, note } from "@/testing/devices";
import { scratchFolder } from "@/testing/scratchFolder";

const at = (hour) => Date.UTC(2026, 2, 2, hour);

let backend: Awaited<ReturnType<typeof startBackend>>;
let student: Session;
let a: Awaited<ReturnType<typeof newDevice>>;
let b: Awaited<ReturnType<typeof newDevice>>;

beforeEach(async () => {
	backend = await startBackend();
	connectTo(backend);
	student = await backend.addUser("student");
	[a, b] = [await newDevice(), await newDevice()];
});

afterEach(() => {
	jest.restoreAllMocks();
	return backend.stop();
});

async function syncAll(...devices) {
	for (const device of [...devices, ...devices]) await device.sync(student);
}

const lostReply = async (send) => {
	await send();
	throw new Error("lost");
};

test.each(["A", "B"])(
	"3 reviews on A and 2 on B make 5 on each, when %s syncs first",
	async (first) => {
		await a.grade("vr", 3, at(10));
		await a.grade("vr", 1, at(12));
		await a.grade("vx", 4, at(13));
		await b.grade("vr", 3, at(11));
		await b.grade("vy", 2, at(14));
		await syncAll(...(first === "A" ? [a, b] : [b, a]));

		expect(await a.reviews()).toHaveLength(5);
		expect(await b.state()).toEqual(await a.state());
		const { cards } = (await b.state()).progress;
		expect(cards.get("takeoff/vr=55 KIAS").reps).toBe(3);
	},
);

test("the latest change wins, a deletion carries over, and nothing is sent twice", async () => {
	const clock = jest.spyOn(Date, "now").mockReturnValue(at(10));
	await a.save("kept", "early");
	await a.save("dropped", "soon gone");
	await syncAll(a, b);
	clock.mockReturnValue(at(12));
	await b.save("kept", "late");
	await b.remove("dropped");
	clock.mockReturnValue(at(11));
	await a.save("kept", "middle");
	await syncAll(b, a);
	expect([await a.notes(), await b.notes()]).toEqual([{ kept: "late" }, { kept: "late" }]);

	const sent = [];
	await a.sync(student, (send, { changes }) => sent.push(changes) && send());
	expect(sent).toEqual([[]]);
});

test("a reset voids another device's earlier reviews, sent or not, and keeps its later ones", async () => {
	await b.grade("vr", 3, at(9));
	await syncAll(a, b);
	await b.grade("vx", 3, at(10));
	await a.reset(at(11));
	const later = await b.grade("vy", 3, at(12));
	await syncAll(b, a);
	const newcomer = await newDevice();
	await newcomer.sync(student);

	expect(await a.reviews()).toEqual([later]);
	expect((await b.state()).records.size).toBe(2);
	expect(await b.state()).toEqual(await a.state());
	expect(await newcomer.state()).toEqual(await a.state());
});

test("a change made while a request is under way is still sent", async () => {
	await a.save("one", "first");
	let edited = false;
	await a.sync(student, async (send) => {
		const reply = await send();
		if (!edited) await a.save("one", "second");
		edited = true;
		return reply;
	});
	await b.sync(student);
	expect(await b.notes()).toEqual({ one: "second" });
});

test("more records than fit in a request arrive, past one that is too large", async () => {
	await a.save("huge", "x".repeat(MAX_RECORD_LENGTH));
	for (let count = 0; count < 1100; count++) await a.save(`a${count}`, "from A");
	for (let count = 0; count < 600; count++) await b.save(`b${count}`, "from B");
	expect(await a.sync(student)).toBe(1);
	expect(await b.sync(student)).toBe(0);
	await a.sync(student);
	expect(Object.keys(await b.notes())).toHaveLength(1700);
	expect(Object.keys(await a.notes())).toHaveLength(1701);
});

test("a local record neither leaves the device nor can be planted on it", async () => {
	const download = defineLocalRecord("download", note.schema);
	await a.save("mine", "here", download);
	const planted = {
		kind: download.name,
		id: "x",
		data: { text: "" },
		updatedAt: 1,
		deleted: false,
	};
	await backend.call("POST /sync", student, { since: 0, changes: [planted] });
	await a.sync(student);
	const { body } = await backend.call("POST /sync", student, { since: 0, changes: [] });
	expect(body.changes).toEqual([planted]);
	expect(await a.notes(download)).toEqual({ mine: "here" });
});

test("a server restored from backup gets back what it lost", async () => {
	await a.save("before", "in the backup");
	await a.sync(student);
	const file = `${scratchFolder()}/backup.db`;
	await sql`VACUUM INTO ${file}`.execute(backend.db);
	await a.save("after", "lost by the server");
	await a.sync(student);

	await backend.stop();
	backend = await startBackend({ db: await openSqlite(file) });
	backend.clock.now += 60_000;
	connectTo(backend);
	await b.save("since", "new");
	await syncAll(b, a);
	expect(Object.keys(await b.notes()).sort()).toEqual(["after", "before", "since"]);
	expect(await a.state()).toEqual(await b.state());
});

test("devices converge, whatever they do and whichever replies are lost", async () => {
	const actions = ["grade", "grade", "undo", "save", "remove", "reset", "sync", "sync", "lose"];
	const step = fc.record({
		device: fc.nat(2),
		action: fc.constantFrom(...actions),
		name: fc.constantFrom("vr", "vx", "vy"),
		rating: fc.integer({ min: 1, max: 4 }),
		// Few values in no order: clocks disagree, run backwards and tie.
		hour: fc.nat(40),
	});
	const clock = jest.spyOn(Date, "now");
	const property = fc.asyncProperty(
		fc.array(step, { minLength: 10, maxLength: 40, size: "max" }),
		async (steps) => {
			student = await backend.addUser("student");
			const devices = [await newDevice(), await newDevice(), await newDevice()];
			for (const device of devices) await device.sync(student);
			const positions = new Map();

			for (const { device: index, action, name, rating, hour } of steps) {
				const device = devices[index];
				clock.mockReturnValue(at(hour));
				if (action === "grade") {
					const id = await device.grade(name, rating, at(hour));
					positions.set(id, (await device.state()).records.get(`study-log ${id}`).data.position);
				}
				const [undone] = action === "undo" ? await device.reviews() : [];
				if (undone) await device.database.write((change) => removeReview(change, undone));
				positions.delete(undone);
				if (action === "save") await device.save(name, `${index} ${rating}`);
				if (action === "remove") await device.remove(name);
				if (action === "reset") await device.reset(at(hour));
				if (action === "sync") await device.sync(student);
				if (action === "lose")
					await expect(device.sync(student, lostReply)).rejects.toThrow("lost");
			}

			await syncAll(...devices);
			const state = await devices[0].state();
			for (const device of devices) expect(await device.state()).toEqual(state);
			const surviving = [...positions].filter(([, position]) => position > state.progress.cleared);
			expect(await devices[0].reviews()).toEqual(surviving.map(([id]) => id).sort());
		},
	);
	await fc.assert(property, { seed: 7, numRuns: 40 });
});
