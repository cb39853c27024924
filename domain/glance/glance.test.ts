import { school } from "@/testing/sampleSchool";
import { compileWith } from "@/testing/scratchSchool";
import { watchTable } from "./glance";

const linesOf = (table, tail) =>
	table.airplanes
		.find((glance) => glance.tail === tail)
		.speeds.map(({ name, value, note }) => [name, value, note].filter(Boolean).join(" "));

test("the watch's table keeps units, ranges and notes, for every tail", () => {
	const table = watchTable(school);
	expect(table.airplanes).toHaveLength(school.fleet.tails.length);
	expect(linesOf(table, "N018PR")).toEqual([
		"Vr 65–75 KIAS",
		"Vx 78 KIAS gear up",
		"Vy 90 KIAS gear up",
		"Vg 79 KIAS gear up",
		"Approach 75 KIAS",
	]);
	expect(table).toMatchObject({
		sampleTag: "SAMPLE",
		sampleNotice: expect.stringMatching(/^Sample data/),
	});
});

test("a tail's own figure replaces its model's, and a real school has no sample mark", () => {
	const { documents } = compileWith({
		"fleet.csv": (text) => text.replace("VfeFirst,Vshort", "VfeFirst,Vapp"),
	});
	const table = watchTable(documents.school);
	expect(linesOf(table, "N043PR")).toContain("Approach 61 KIAS a later 172N");
	expect(linesOf(table, "N015PR")).toContain("Approach 55–65 KIAS");
	expect(Object.keys(table)).toEqual(["airplanes"]);
});
