import { mergeEdits } from "./mergeEdits";

const base = { name: "A", remarks: "", ticks: ["a", "b"], hours: { ground: "1", flight: "1" } };

test("edits to different fields, entries and ticks all stand", () => {
	const mine = { ...base, name: "B", ticks: ["b", "c"], hours: { ground: "2", flight: "1" } };
	const hours = { ground: "1", night: "3" };
	const theirs = { ...base, remarks: "Good", ticks: ["a", "d", "c"], hours };
	expect(mergeEdits(base, mine, theirs)).toStrictEqual({
		name: "B",
		remarks: "Good",
		ticks: ["d", "c"],
		hours: { ground: "2", night: "3" },
	});
});

test("where both changed one field, what is being typed stands", () => {
	expect(mergeEdits(base, { ...base, name: "" }, { ...base, name: "C" }).name).toBe("");
});
