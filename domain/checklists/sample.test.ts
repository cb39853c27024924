import { randomUUID } from "node:crypto";
import { gunzipSync } from "node:zlib";
import { parseTar } from "nanotar";
import { printoutHtml } from "@/domain/print/printout";
import { compileSchool } from "@/scripts/school/compileSchool";
import { SAMPLE_SCHOOL_DIR } from "@/scripts/shared/paths";
import { Problems } from "@/scripts/shared/problems";
import { airplane, airplanes, school } from "@/testing/sampleSchool";
import { garminPilotFile } from "./garminPilot";
import { checklistsPrintout } from "./printout";
import { checklistsFor, itemsOf } from "./render";

const problems = new Problems();
const { checklists } = compileSchool(SAMPLE_SCHOOL_DIR, problems);
const listsOf = (name) => checklistsFor(checklists, airplane(name));
const itemsIn = (name, id) => itemsOf(listsOf(name).find((list) => list.id === id));
const said = (name, id, item) => itemsIn(name, id).find((one) => one.id === item)?.response;

test("the sample's checklists pass the checks and agree with the guide", () => {
	const found = [...problems.errors, ...problems.warnings];
	expect(found.filter((line) => line.includes("checklists/"))).toEqual([]);
});

test("every airplane but the Archers has all three kinds", () => {
	for (const { tail, model } of airplanes) {
		const kinds = [...new Set(listsOf(tail).map(({ kind }) => kind))];
		expect(kinds).toEqual(model === "PA-28-181" ? [] : ["normal", "abnormal", "emergency"]);
	}
});

test("a tail's own figures and equipment override its model's", () => {
	expect(said("N015PR", "descent-and-landing", "abeam-flaps")).toBe("10°, below 85 KIAS");
	expect(said("N043PR", "descent-and-landing", "abeam-flaps")).toBe("10°, below 110 KIAS");
	expect(said("N015PR", "low-oil-pressure", "final")).toBe("60 KIAS");
	expect(said("N043PR", "low-oil-pressure", "final")).toBe("61 KIAS");
	expect(JSON.stringify(listsOf("N011PR"))).toMatch(/Standby battery.*Autopilot/);
	expect(JSON.stringify(listsOf("N022PR"))).not.toMatch(/standby|autopilot/i);
});

test.each([
	["C152", "50 KIAS", "67 KIAS", "60 KIAS", "1,700 RPM"],
	["C172N", "55 KIAS", "73 KIAS", "65 KIAS", "1,700 RPM"],
	["C172R", "55 KIAS", "79 KIAS", "65 KIAS", "1,800 RPM"],
	["C172S", "55 KIAS", "74 KIAS", "68 KIAS", "1,800 RPM"],
	["PA-28-161", "55 KIAS", "79 KIAS", "73 KIAS", "2,000 RPM"],
	["PA-28R-201", "65–75 KIAS", "90 KIAS", "79 KIAS", "2,000 RPM"],
])("%s rotates at %s, climbs at %s, glides at %s and runs up at %s", (model, vr, vy, vg, rpm) => {
	expect(said(model, "takeoff-and-climb", "rotate")).toBe(vr);
	expect(said(model, "takeoff-and-climb", "climb")).toBe(vy);
	expect(said(model, "engine-failure-in-flight", "glide")).toBe(`${vg}, trimmed`);
	expect(said(model, "before-takeoff", "power")).toBe(rpm);
});

test.each([
	["C172S", "spin-recovery", "throttle ailerons rudder wheel"],
	["C152", "spin-recovery", "ailerons throttle rudder wheel"],
	["PA-28R-201", "spin-recovery", "rudder wheel ailerons throttle"],
	["C172S", "engine-fire-in-flight", "mixture fuel pump master heat descend"],
	["PA-28-161", "engine-fire-in-flight", "fuel throttle mixture pump heat descend"],
	["C152", "engine-failure-in-flight", "air fuel mixture primer magnetos"],
	["C172S", "engine-failure-in-flight", "shutoff fuel pump mixture magnetos"],
	["PA-28-161", "engine-failure-in-flight", "fuel pump mixture air primer magnetos"],
])("%s, %s, from memory: %s", (model, id, order) => {
	const memory = itemsIn(model, id).filter((item) => item.memory);
	expect(memory.map((item) => item.id).join(" ")).toContain(order);
});

describe("sent to a flight bag", () => {
	const lists = listsOf("N018PR");
	const given = (from) => [lists, airplane("N018PR"), from, new Date(2027, 0, 6)];

	function readBack(from) {
		const file = garminPilotFile(...given(from), randomUUID);
		const entries = parseTar(new Uint8Array(gunzipSync(file.content)));
		expect(entries.map(({ name }) => name)).toEqual(["content.json"]);
		const content = JSON.parse(entries[0].text);
		const [{ binders, checklists: stored, checklistItems }] = content.objects;
		const linked = (uuids, all) => uuids.map((id) => all.find(({ uuid }) => uuid === id));
		const binder = linked(binders[0].checklists, stored).map((list) => ({
			...list,
			items: linked(list.checklistItems, checklistItems),
		}));
		return { file, content, binder };
	}

	test("a Garmin Pilot file reads back with the same groups, order and items", () => {
		const { content, binder } = readBack(school);
		expect(content).toMatchObject({
			dataModelVersion: 1,
			packageTypeVersion: 1,
			type: "checklistBinder",
		});
		expect(binder.map(({ type, subtype }) => `${type}${subtype}`).join(" ")).toMatch(
			/^(00 )+(01 )+(02 )+(03 )+(14 )+(24 ?)+$/,
		);
		expect(
			binder.map(({ name, type }) => [name, ["normal", "abnormal", "emergency"][type]]),
		).toEqual(lists.map(({ title, kind }) => [title, kind]));
		for (const [index, { items }] of binder.entries()) {
			expect(items.slice(1, -1).map((item) => [item.itemType, item.title, item.action])).toEqual(
				lists[index].sections.flatMap((section) => [
					[11, section.title, ""],
					...section.items.flatMap(({ challenge, response, memory, note }) => [
						[0, `${memory ? "[Memory] " : ""}${challenge}`, response],
						...(note ? [[11, note, ""]] : []),
					]),
				]),
			);
			expect(items.every(({ checked }) => checked === false)).toBe(true);
		}
	});

	test("both files carry the sample mark, and a real school's do not", () => {
		const page = (from) => printoutHtml(checklistsPrintout(...given(from)), { runningHead: true });
		const { file, binder } = readBack(school);
		expect(file.name).toBe("PA-28R-201-N018PR-checklists-Sample-data.gplt");
		for (const { items } of binder) expect(items[0].title).toMatch(/^Sample data/);
		expect(page(school)).toContain("Sample data. Check every figure");

		const real = { ...school, sample: false };
		expect(JSON.stringify(readBack(real).content) + page(real)).not.toContain("Sample data");
	});
});
