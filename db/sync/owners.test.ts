import type { Session } from "@/domain/api/auth";
import { defineLocalRecord } from "@/domain/records";
import { removeAccount } from "@/server/accounts/accounts";
import { startBackend } from "@/testing/backend";
import { connectTo, newDevice, note } from "@/testing/devices";
import { eraseOwner, ownerId, takeOver } from "./owners";

const at = (hour) => Date.UTC(2026, 2, 2, hour);

let backend: Awaited<ReturnType<typeof startBackend>>;
let first: Session;
let second: Session;
let tablet: Awaited<ReturnType<typeof newDevice>>;

beforeEach(async () => {
	backend = await startBackend();
	connectTo(backend);
	[first, second] = [await backend.addUser("student"), await backend.addUser("student")];
	tablet = await newDevice();
});

afterEach(() => backend.stop());

async function onServer(account) {
	const { body } = await backend.call("POST /sync", account, { since: 0, changes: [] });
	return body.changes.map(({ id }) => id).sort();
}

test("a second account neither sees nor uploads the first one's records, and none is lost", async () => {
	const download = defineLocalRecord("download", note.schema);
	await tablet.save("handbook", "on this tablet", download);
	await tablet.save("same-id", "before any sign-in");
	await tablet.sync(first);
	await tablet.save("unsent", "the first's");
	const reviewed = await tablet.grade("vr", 3, at(10));
	const before = await tablet.state();

	await tablet.sync(second);
	expect(await tablet.state()).toEqual(await (await newDevice()).state());
	expect(await tablet.notes(download)).toEqual({ handbook: "on this tablet" });
	expect(await onServer(second)).toEqual([]);
	await tablet.save("same-id", "the second's");
	await tablet.reset(at(11));
	const own = await tablet.grade("vx", 3, at(12));

	await tablet.sync(first);
	expect(await tablet.state()).toEqual(before);
	expect(await onServer(first)).toEqual([reviewed, "same-id", "unsent"]);

	await tablet.sync(second);
	expect(await tablet.notes()).toEqual({ "same-id": "the second's" });
	expect(await tablet.reviews()).toEqual([own]);
});

test("a reply that arrives after the account has changed is not stored", async () => {
	const phone = await newDevice();
	await phone.save("private", "the first's");
	await phone.sync(first);
	await tablet.sync(first, async (send) => {
		const reply = await send();
		await takeOver(tablet.database, ownerId(second));
		await tablet.save("own", "the second's");
		return reply;
	});
	expect(await tablet.notes()).toEqual({ own: "the second's" });
	expect(await onServer(first)).toEqual(["private"]);
	await tablet.sync(first);
	expect(await tablet.notes()).toEqual({ private: "the first's" });
});

test("a reset made before the first sign-in leaves the account's history alone", async () => {
	const phone = await newDevice();
	const old = await phone.grade("vr", 3, at(9));
	await phone.sync(first);
	await tablet.grade("vx", 1, at(10));
	await tablet.reset(at(11));
	await tablet.sync(first);
	const next = await tablet.grade("vy", 3, at(12));
	expect(await tablet.reviews()).toEqual([old, next].sort());
});

test("deleting an account erases only its records, and what is made next goes to whoever signs in", async () => {
	await tablet.sync(first);
	await tablet.save("unsent", "the first's");
	await tablet.sync(second);
	await tablet.save("gone", "the second's");
	await tablet.grade("vr", 3, at(10));
	await eraseOwner(tablet.database, ownerId(second));
	expect(await tablet.state()).toEqual(await (await newDevice()).state());

	const unowned = await tablet.grade("vx", 3, at(11));
	await tablet.sync(first);
	expect(await tablet.reviews()).toEqual([unowned]);
	expect(await onServer(first)).toEqual([unowned, "unsent"]);
});

test.each(["in use", "put away"])(
	"records that are %s go to an account that the school removes and makes again",
	async (where) => {
		await tablet.save("sent", "the first's");
		await tablet.sync(first);
		const reviewed = await tablet.grade("vr", 3, at(10));
		if (where === "put away") await tablet.sync(second);

		await removeAccount(backend.db, first);
		const again = await backend.addUser("student", first.email);
		const phone = await newDevice();
		backend.clock.now += 60_000;
		await phone.save("new", "made on the new account");
		await phone.sync(again);

		await tablet.sync(again);
		expect(await onServer(again)).toEqual(["new", reviewed, "sent"]);
		await phone.sync(again);
		expect(await tablet.state()).toEqual(await phone.state());
	},
);
