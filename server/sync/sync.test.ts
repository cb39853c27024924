import fc from "fast-check";
import { MAX_BODY_BYTES, MAX_RECORD_LENGTH } from "@/domain/api/limits";
import { supersedes } from "@/domain/api/merge";
import { firstBatch, syncReplySchema } from "@/domain/api/sync";
import { changeOf } from "@/testing/backend";
import { backendOn, describeOnEachDatabase } from "@/testing/serverDatabases";

async function sync({ call }, account, since, changes = []) {
	return syncReplySchema.parse((await call("POST /sync", account, { since, changes })).body);
}

/** The least that a client does: it sends what it changed, and merges what comes back. */
function deviceOf(backend, account) {
	const held = new Map();
	let [since, unsent] = [0, []];
	const merge = (change) => {
		const key = `${change.kind} ${change.id}`;
		if (supersedes(change, held.get(key))) held.set(key, change);
	};
	return {
		held,
		edit(change) {
			merge(change);
			unsent.push(change);
		},
		async sync({ replyIsLost = false } = {}) {
			for (let more = true; more || unsent.length > 0; ) {
				const batch = firstBatch(unsent);
				const reply = await sync(backend, account, since, batch);
				if (replyIsLost) return;
				reply.changes.forEach(merge);
				unsent = reply.resend ? [...held.values()] : unsent.slice(batch.length);
				[since, more] = [reply.cursor, reply.more];
			}
		},
	};
}

describeOnEachDatabase("sync", (emptyDatabase) => {
	let env = {};
	let backend = {};
	let student = {};
	beforeEach(async () => {
		env = await emptyDatabase();
		backend = await backendOn(env);
		student = await backend.addUser("student");
	});

	test("the later change wins, a deletion carries over, and a sender is not echoed", async () => {
		const first = await sync(backend, student, 0, [changeOf("a", 5), changeOf("b", 5)]);
		expect(first).toMatchObject({ changes: [], more: false, resend: false });
		const sent = [changeOf("a", 4, { old: true }), changeOf("b", 6, null), changeOf("b", 2)];
		expect((await sync(backend, student, 0, sent)).changes).toContainEqual(changeOf("a", 5));
		const next = await sync(backend, student, first.cursor);
		expect(next.changes).toEqual([changeOf("b", 6, null)]);
		expect(await sync(backend, student, next.cursor, sent)).toEqual({ ...next, changes: [] });
	});

	test("one account never sees another's records, even with its cursor", async () => {
		const other = await backend.addUser("instructor");
		const { cursor } = await sync(backend, student, 0, [changeOf("a", 9, { mine: true })]);
		expect(await sync(backend, other, cursor)).toMatchObject({ changes: [], resend: true });
		await sync(backend, other, 0, [changeOf("a", 10, null)]);
		expect((await sync(backend, student, 0)).changes).toEqual([changeOf("a", 9, { mine: true })]);
	});

	test("a long history and the largest records travel in pages", async () => {
		const [sender, receiver] = [deviceOf(backend, student), deviceOf(backend, student)];
		const text = "語".repeat(MAX_RECORD_LENGTH - 20);
		for (let index = 0; index < 1203; index++) {
			sender.edit(changeOf(`r${index}`, 1, index < 8 ? { text } : { odd: "\u0000\ud800" }));
		}
		await sender.sync();
		const page = await sync(backend, student, 0);
		expect(page.more).toBe(true);
		expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(MAX_BODY_BYTES);
		await receiver.sync();
		expect(receiver.held.size).toBe(1203);
		expect(receiver.held).toEqual(sender.held);
	});

	test("a reader misses nothing while instances with different clocks write at once", async () => {
		// SQLite serves one instance.
		const second = env.DATABASE_URL ? await backendOn(env) : backend;
		second.clock.now -= 3_600_000;
		const reader = deviceOf(backend, student);
		let writing = true;
		const writers = Array.from({ length: 8 }, async (_, writer) => {
			for (let round = 0; round < 15; round++) {
				const changes = [changeOf(`${writer}-${round}`), changeOf("shared", round, { writer })];
				await sync(writer % 2 ? second : backend, student, 0, changes);
			}
		});
		const written = Promise.all(writers).finally(() => {
			writing = false;
		});
		while (writing) await reader.sync();
		await written;
		await reader.sync();
		expect(reader.held.size).toBe(8 * 15 + 1);
		expect(reader.held.get("note shared")).toEqual(changeOf("shared", 14, { writer: 7 }));
	});

	test("after a restore a device is told to resend, even once others have written past its cursor", async () => {
		const { db, clock } = backend;
		const [first, second] = [deviceOf(backend, student), deviceOf(backend, student)];
		first.edit(changeOf("kept"));
		await first.sync();
		await second.sync();
		const { sync_cursor } = await db.selectFrom("accounts").selectAll().executeTakeFirstOrThrow();
		clock.now += 1000;
		first.edit(changeOf("lost"));
		await first.sync();

		await db.deleteFrom("records").where("seq", ">", sync_cursor).execute();
		await db.deleteFrom("sync_batches").where("last_seq", ">", sync_cursor).execute();
		await db.updateTable("accounts").set({ sync_cursor }).execute();
		clock.now += 1000;

		for (const id of ["new1", "new2", "new3"]) second.edit(changeOf(id));
		for (const device of [second, first, second]) await device.sync();
		expect(second.held.size).toBe(5);
		expect(second.held).toEqual(first.held);
	});

	test("devices converge on the latest changes, whatever the order and whichever replies are lost", async () => {
		const data = fc.option(fc.record({ n: fc.nat(2) }, { noNullPrototype: true }));
		const change = fc
			.tuple(fc.constantFrom("a", "b"), fc.nat(3), data, fc.constantFrom("note", "mark"))
			.map((parts) => changeOf(...parts));
		const step = fc.tuple(fc.nat(2), fc.oneof(change, fc.record({ replyIsLost: fc.boolean() })));
		const property = fc.asyncProperty(
			fc.array(step, { size: "max", maxLength: 30 }),
			async (steps) => {
				const account = await backend.addUser("student");
				const [witness, ...devices] = [0, 1, 2, 3].map(() => deviceOf(backend, account));
				for (const [index, action] of steps) {
					if (action.kind) for (const device of [witness, devices[index]]) device.edit(action);
					else await devices[index].sync(action);
				}
				for (const device of [...devices, ...devices]) await device.sync();
				for (const device of devices) expect(device.held).toEqual(witness.held);
			},
		);
		await fc.assert(property, { seed: 7, numRuns: 25 });
	});
});
