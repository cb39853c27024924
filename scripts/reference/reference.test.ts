import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fillScene, settingFor } from "@/domain/reference/radio";
import { spokenCallSign } from "@/domain/reference/spoken";
import { renderLines } from "@/domain/templates/render";
import { parseAim } from "@/scripts/library/parseAim";
import { parseCfr } from "@/scripts/library/parseCfr";
import { readEditions } from "@/scripts/school/readEditions";
import { REFERENCE_DIR } from "@/scripts/shared/paths";
import { Problems } from "@/scripts/shared/problems";
import { airplanes, sampleDocuments } from "@/testing/sampleSchool";
import { scratchFolder } from "@/testing/scratchFolder";
import { describeWithSource } from "@/testing/sources";
import { compileReference } from "./compileReference";

const { lightSignals, flashcards, icingAdvice, radioScenes } = compileReference(new Problems());

/** The words of a signal's row, without those in which the rule and the AIM differ. */
const gist = (cells) =>
	cells.map((cell) =>
		cell
			.toLowerCase()
			.match(/[a-z]+/g)
			.filter((word) => !["the", "to", "for"].includes(word))
			.join(" "),
	);
const ourSignals = lightSignals.signals.map(({ name, ground, flight }) =>
	gist([name, ground, flight]),
);
const tableRows = ({ sections }, id) =>
	sections
		.find((section) => section.id === id)
		.blocks.find(({ kind }) => kind === "table")
		.rows.map((row) => row.map(({ text }) => text));

describeWithSource("cfr", "light signals and the rule", (dir) => {
	test("they are the rows of 14 CFR 91.125", () => {
		const part = parseCfr(readFileSync(join(dir, "title-14-part-91.xml"), "utf8"), "14");
		expect(ourSignals).toEqual(tableRows(part, "14 CFR 91.125").slice(1).map(gist));
	});
});

describeWithSource("aim", "light signals and the AIM", (dir) => {
	test("they are the aircraft columns of AIM 4-3-13", () => {
		const name = "chap4_section_3.html";
		const rows = tableRows(parseAim(readFileSync(join(dir, name), "utf8"), name), "AIM 4-3-13");
		expect(ourSignals).toEqual(
			rows.slice(2).map(([signal, , ground, flight]) => gist([signal, ground, flight])),
		);
	});
});

test("a light is drawn as it is named", () => {
	const drawn = Object.fromEntries(
		lightSignals.signals.map(({ name, beats }) => [name, beats.join(" ")]),
	);
	expect(drawn).toMatchObject({
		"Steady red": "red red red red red",
		"Flashing green": "green off green off green",
		"Alternating red and green": "red green red green red",
	});
});

describe("flashcards", () => {
	const shapesOf = (id) => flashcards.find((card) => card.id === id).drawing.shapes;

	test("there are at least 24, no two drawn alike", () => {
		const drawings = new Set(flashcards.map(({ drawing }) => JSON.stringify(drawing)));
		expect(drawings.size).toBe(flashcards.length);
		expect(drawings.size).toBeGreaterThanOrEqual(24);
	});

	test.each([
		["hold-line", "solid solid dashed dashed"],
		["painted-hold-sign", "solid solid dashed dashed"],
		["hold-line-leaving", "dashed dashed solid solid"],
		["runway-boundary-sign", "dashed dashed solid solid"],
		["nonmovement-boundary", "solid dashed"],
		["taxiway-hold-line", "dashed"],
	])("%s has, from the nearest line on: %s", (id, order) => {
		const lines = shapesOf(id)
			.map(({ d, dash }) => ({ y: Number(d?.match(/^M\d+ (\d+)h\d+$/)?.[1]), dash }))
			.filter(({ y }) => y > 0)
			.sort((a, b) => b.y - a.y);
		expect(lines.map(({ dash }) => (dash ? "dashed" : "solid")).join(" ")).toBe(order);
	});

	test.each([
		["runway-hold-sign", "red", "white"],
		["taxiway-location-sign", "black", "yellow"],
		["direction-sign", "yellow", "black"],
		["distance-sign", "black", "white"],
	])("%s is %s with %s lettering", (id, ground, ink) => {
		const [, panel, ...rest] = shapesOf(id);
		expect([panel.paint, rest.find(({ text }) => text).paint]).toEqual([ground, ink]);
	});
});

test("only an airplane with a carburetor is told to apply carburetor heat", () => {
	for (const airplane of airplanes) {
		const advice = renderLines(icingAdvice.lines, airplane)
			.map(({ text }) => text)
			.join(" ");
		const { induction, alternateAir, prop } = airplane.equipment;
		expect(/apply full carburetor heat/i.test(advice)).toBe(induction === "carburetor");
		expect(advice.includes("Open the alternate air")).toBe(alternateAir === "lever");
		expect(advice.includes("manifold pressure")).toBe(prop === "constant-speed");
	}
});

test("every airplane has at least 12 radio scenes, at airports of the right kind", () => {
	const { airports } = sampleDocuments().routes;
	expect(radioScenes.length).toBeGreaterThanOrEqual(12);
	for (const airplane of airplanes) {
		for (const scene of radioScenes) {
			const setting = settingFor(scene.field, airplane.baseCode, airports);
			const { airport, other, runways } = setting;
			const filled = fillScene(scene, airplane, setting, runways[0]);
			expect(airport.tower).toBe(scene.field === "towered");
			expect([airport.code, other.code]).toContain(airplane.baseCode);
			expect(Object.values(filled).join(" ")).not.toMatch(/[{}]|undefined/);
			if (scene.id !== "standby")
				expect(filled.say).toContain(spokenCallSign(airplane.callSign, airplane.tail));
			if (scene.field === "nontowered")
				expect(filled.say).toMatch(new RegExp(`^${airport.name} .*, ${airport.name}\\.$`));
		}
	}
});

test.each([
	["radio-scenes.yaml", "{other}", "{frequency}", /radio-scenes.yaml:\d+: .*only placeholders/],
	["radio-scenes.yaml", 'Ground."', 'Ground 121.8."', /invent no frequency/],
	["flashcards.yaml", "mandatory 33]", "purple 33]", /flashcards.yaml:\d+: .*kind of panel/],
	["flashcards.yaml", "id: ils-sign", "id: approach-sign", /"approach-sign" appears twice/],
	["light-signals.yaml", "Steady red", "Steady blue", /light-signals.yaml:\d+: /],
])("%s with %s changed to %s fails the build", (name, from, to, message) => {
	const [dir, problems] = [scratchFolder(), new Problems()];
	cpSync(REFERENCE_DIR, dir, { recursive: true });
	writeFileSync(join(dir, name), readFileSync(join(dir, name), "utf8").replace(from, to));
	expect(compileReference(problems, dir)).toBeUndefined();
	expect(problems.errors.join("\n")).toMatch(message);
});

describeWithSource("contractions", "the edition of the contractions", () => {
	test("its note says how the copy was made", () => {
		const { note } = readEditions().find(({ id }) => id === "contractions");
		expect(note).toMatch(/model-transcribed|download/);
	});
});
