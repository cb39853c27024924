import { MAX_SYNC_CHANGES } from "@/domain/api/limits";
import { readBackup, writeBackup } from "@/domain/backup/backupFile";
import { defineLocalRecord } from "@/domain/records";
import { newDevice, note } from "@/testing/devices";
import { restoreRecords } from "./restore";
import { personalRecords } from "./rows";

const fileOf = (text) => ({ size: text.length, text: async () => text });

async function backUp(device) {
	return writeBackup(await device.database.read(personalRecords), new Date());
}

async function restore(device, text) {
	const { records } = await readBackup(fileOf(text));
	return device.database.write((sql) => restoreRecords(sql, records));
}

test("a backup gives a new device the same records and cards, once", async () => {
	const [old, fresh] = [await newDevice(), await newDevice()];
	await old.grade("vr", 3, "2026-03-02T10:00Z");
	await old.save('it\'s "quoted"', "✈️ '); DROP TABLE records; -- \u0000 \ud800");
	await old.remove("gone");
	await old.save("handbook", "downloaded", defineLocalRecord("download", note.schema));
	const text = await backUp(old);

	expect(text).not.toContain("handbook");
	expect(await restore(fresh, text)).toBe(3);
	expect(await fresh.state()).toEqual(await old.state());
	expect(await restore(fresh, text)).toBe(0);
});

test("restoring keeps what was done after the backup", async () => {
	const device = await newDevice();
	await device.save("changed", "old");
	await device.save("deleted", "old");
	await device.grade("vr", 3, "2026-03-02T10:00Z");
	const text = await backUp(device);
	await device.save("changed", "new");
	await device.remove("deleted");
	await device.reset("2026-03-03T10:00Z");
	await device.grade("vx", 3, "2026-03-04T10:00Z");
	const before = await device.state();

	expect(await restore(device, text)).toBe(0);
	expect(await device.state()).toEqual(before);
});

test("a reset in the file erases no review on the device", async () => {
	const [tried, used] = [await newDevice(), await newDevice()];
	await used.grade("vr", 3, "2026-03-02T10:00Z");
	await tried.grade("vy", 3, "2026-03-02T11:00Z");
	await tried.reset("2026-03-03T10:00Z");
	await tried.grade("vx", 3, "2026-03-04T10:00Z");
	const both = [...(await used.reviews()), ...(await tried.reviews())].sort();

	expect(await restore(used, await backUp(tried))).toBe(1);
	expect(both).toHaveLength(2);
	expect(await used.reviews()).toEqual(both);
});

test.each([
	"",
	"%PDF-1.7",
	"null",
	"[]",
	'{"records":[]}',
	writeBackup([], new Date()).slice(0, -2),
])("%p is refused as not a backup", (text) =>
	expect(readBackup(fileOf(text))).rejects.toThrow("not a backup"),
);

test("a file past the limit is refused unread, and a newer format by name", async () => {
	const text = jest.fn();
	await expect(readBackup({ size: 100e6 + 1, text })).rejects.toThrow("over 100 MB");
	expect(text).not.toHaveBeenCalled();
	const newer = writeBackup([], new Date()).replace('"version":1', '"version":2');
	await expect(readBackup(fileOf(newer))).rejects.toThrow("newer version");
});

test("entries that are not records are counted, and the others restored", async () => {
	const good = { kind: "note", id: "a", data: { text: "" }, updatedAt: 1, deleted: false };
	const text = writeBackup([good, 7, { ...good, data: null }], new Date());
	expect(await readBackup(fileOf(text))).toEqual({ records: [good], unreadable: 2 });
});

test("a backup of several batches gives the same cards, with each card rebuilt once", async () => {
	const [old, fresh] = [await newDevice(), await newDevice()];
	await old.grade("vr", 3, "2026-03-02T10:00Z");
	for (let index = 0; index < MAX_SYNC_CHANGES; index++) await old.save(`note ${index}`, "text");
	await old.grade("vr", 1, "2026-03-05T10:00Z");
	const text = await backUp(old);
	await fresh.database.write((sql) =>
		sql.execAsync(`
			CREATE TABLE rebuilt (card TEXT);
			CREATE TRIGGER counting AFTER INSERT ON study_cards WHEN new.data IS NOT NULL
			BEGIN INSERT INTO rebuilt VALUES (new.card); END`),
	);

	await restore(fresh, text);
	const rebuilt = await fresh.database.read((sql) => sql.getAllAsync("SELECT * FROM rebuilt", []));
	expect(rebuilt).toHaveLength(1);
	expect(await fresh.state()).toEqual(await old.state());
});
