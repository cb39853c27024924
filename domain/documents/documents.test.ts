import { findPage } from "./pages";
import { documentOf } from "./references";
import { shelve } from "./shelves";
import { formatBytes, isStorageLow } from "./storage";

const chapter = { count: 12, labels: null };
const book = { count: 5, labels: ["i", "ii", "10-9", "10-10", "11-1"] };

test.each([
	["6-3", "afh-6", chapter, 3],
	["6-12", "afh-6", chapter, 12],
	["6-13", "afh-6", chapter, undefined],
	["6-0", "afh-6", chapter, undefined],
	["6-3", "afh-16", chapter, undefined],
	["6-1", "afh-6", { count: 3, labels: ["cover", "6-1", "6-2"] }, 2],
	["6-3", "afh-6", { count: 3, labels: ["cover", "6-1", "6-2"] }, undefined],
	["10-10", "ifh", book, 4],
	["ii", "ifh", book, 2],
	["10-3", "ifh", book, undefined],
	["10-3", "ifh", chapter, undefined],
	["61-3", "ac-61", chapter, undefined],
	[" 5 ", "ifh", book, 5],
	["6", "ifh", book, undefined],
	["", "afh-6", chapter, undefined],
])("page %s of %s", (wanted, id, pagination, page) => {
	expect(findPage(wanted, id, pagination)).toBe(page);
});

test("a reference leads to its chapter, or to the book that is one file", () => {
	expect(documentOf({ book: "PHAK", section: "", page: "16-2" })).toBe("phak-16");
	expect(documentOf({ book: "IFH", section: "", page: "10-10" })).toBe("ifh");
});

test("storage is low when a download would leave under 200 MB", () => {
	expect([250e6, 250e6 - 1, 0, null].map((free) => isStorageLow(50e6, free))).toEqual([
		false,
		true,
		true,
		false,
	]);
});

test("sizes never read 1000 of a unit", () => {
	expect([0, 1, 999_001, 52_340_000, 999_960_000].map(formatBytes)).toEqual([
		"0 KB",
		"1 KB",
		"1.0 MB",
		"52.3 MB",
		"1.0 GB",
	]);
});

test("a download stays on its shelf without the server, and is outdated only by a different copy", () => {
	const file = { sizeBytes: 9, sha256: "new" };
	const listed = ["a", "b", "c"].map((id) => ({
		id,
		title: id,
		shelf: "S",
		needsSignIn: false,
		file,
	}));
	const kept = [
		{ id: "afh-10", sizeBytes: 1 },
		{ id: "afh-9", sizeBytes: 2, title: "Nine", shelf: "AFH", sha256: "old" },
		{ id: "a", sizeBytes: 9, sha256: "new" },
		{ id: "b", sizeBytes: 8, sha256: "old" },
	];
	expect(
		shelve(listed, kept, "Other").map((one) => [one.title, one.shelf, one.keptBytes, one.outdated]),
	).toEqual([
		["a", "S", 9, false],
		["b", "S", 8, true],
		["c", "S", null, false],
		["Nine", "AFH", 2, false],
		["afh-10", "Other", 1, false],
	]);
});
