import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { indexPlaces } from "@/domain/routes/parseRoute";
import { createContext } from "@/scripts/school/context";
import { SAMPLE_SCHOOL_DIR } from "@/scripts/shared/paths";
import { Problems } from "@/scripts/shared/problems";
import { school } from "@/testing/sampleSchool";
import { describeWithSource } from "@/testing/sources";
import { parseAngle } from "./cells";
import { readRouteBook } from "./compileRoutes";
import { readFaaAirports } from "./faaAirports";

const sample = (name) => readFileSync(join(SAMPLE_SCHOOL_DIR, name), "utf8");

function build(files, faaAirports = []) {
	const dir = mkdtempSync(join(tmpdir(), "routes-"));
	for (const [name, text] of Object.entries(files)) writeFileSync(join(dir, name), text);
	const problems = new Problems();
	const book = readRouteBook(createContext(dir, school, problems), faaAirports);
	rmSync(dir, { recursive: true });
	return { book, errors: problems.errors.join("\n"), warnings: problems.warnings.join("\n") };
}

function buildRoute(cells) {
	const row = {
		id: "a",
		base: "KHEF",
		route: "KHEF KCHO KOFP KHEF",
		"approved for": "private-long-solo-61",
		crew: "solo",
		light: "day",
		rules: "VFR",
		revised: "2027-01-06",
		status: "active",
		...cells,
	};
	const line = (texts) => texts.map((text) => `"${text}"`).join(";");
	const others = ["airports.csv", "areas.csv", "routes.yaml"].map((name) => [name, sample(name)]);
	return build({
		...Object.fromEntries(others),
		"routes.csv": `${line(Object.keys(row))}\r\n${line(Object.values(row))}\r\n`,
	});
}

test("a school with no route files builds", () => {
	expect(build({})).toMatchObject({ book: { routes: [] }, errors: "" });
});

test("cells are read as people type them", () => {
	const { book, errors } = buildRoute({
		route: "hef - cho - ofp - hef",
		crew: "Solo or Dual",
		altitudes: "4,500, 3,500, none",
		reversible: "TRUE",
	});
	expect(errors).toBe("");
	expect(book.routes[0]).toMatchObject({
		name: "Charlottesville and Hanover",
		crews: ["dual", "solo"],
		altitudesFt: [4500, 3500, null],
		reversible: true,
	});
});

test.each([
	[
		{ route: "KHEF KCHO KSHD KHEF" },
		"routes.csv:2: error: a: approved for private-long-solo-61, which it misses: Total 149.2 NM, needs 150",
	],
	[{ route: "KHEF KZZZ KHEF" }, "Unknown airport code: KZZZ"],
	[{ route: "KHEF KESN KHEF", "approved for": "" }, "KHEF to KESN: Crosses FRZ"],
	[{ route: "KCHO KHEF KCHO" }, "must start at its base"],
	[{ crew: "dual" }, "which is flown solo"],
	[{ "approved for": "long" }, 'approved for has "long"'],
	[{ "fuel stop": "KLYH" }, "not a landing on the way"],
	[{ altitudes: "4500" }, "give 3 in feet"],
	[{ status: "closed" }, 'status is "closed"'],
	[{ modles: "C152" }, 'the column "modles" is not known'],
])("%j is refused", (cells, message) => {
	expect(buildRoute(cells).errors).toContain(message);
});

test("a wrong-way altitude and a route too long for a model are reported", () => {
	expect(buildRoute({ altitudes: "5500 3500 4500" }).warnings).toContain(
		"KHEF to KCHO: 5500 ft is not a VFR cruising altitude",
	);
	expect(buildRoute({ route: "KHEF KROA KCHO KHEF" }).warnings).toContain("too long for C152");
});

test("positions are read in each usual form, and never guessed", () => {
	for (const text of [
		"-77.515",
		"-77,515",
		"77.515W",
		"W 77.515°",
		"77-30-54W",
		"77°30′54″W",
		"W77 30.9",
	])
		expect(parseAngle(text, "EW")).toBeCloseTo(-77.515, 6);
	for (const text of ["77-30-54", "77.5N", "-77.5W", "77-61-00W", "181", "west"])
		expect(parseAngle(text, "EW")).toBeUndefined();
});

describeWithSource("airports", "with the FAA's airports", () => {
	const faa = readFaaAirports(new Problems());

	test("every site is read, under either code", () => {
		expect(faa).toHaveLength(5308);
		const { airports } = indexPlaces(faa);
		expect(["HEF", "ANC", "KW99"].map((code) => airports.get(code).code)).toEqual([
			"KHEF",
			"PANC",
			"W99",
		]);
	});

	test("blank columns are filled, and a position that disagrees is reported", () => {
		const { book, warnings } = build(
			{ "airports.csv": "code,tower,latitude,longitude\nKHEF,yes,,\nKCHO,yes,38.24,-78.45\n" },
			faa,
		);
		expect(book.airports[0]).toMatchObject({
			lat: 38.72102472,
			elevationFt: 192,
			runways: [{ lengthFt: 6200 }, { lengthFt: 3715 }],
		});
		expect(warnings).toMatch(/airports.csv:3: warning: KCHO is 6\.\d NM from the FAA's position/);
	});

	test("the sample's positions agree", () => {
		expect(build({ "airports.csv": sample("airports.csv") }, faa).warnings).toBe("");
	});
});
