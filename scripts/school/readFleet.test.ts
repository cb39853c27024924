import Papa from "papaparse";
import { airplanesWith, findAirplane, listAirplanes } from "@/domain/fleet/airplanes";
import { missingFigures, renderProcedure } from "@/domain/procedures/render";
import { airplane, school } from "@/testing/sampleSchool";
import { compileWith } from "@/testing/scratchSchool";

const separated = (delimiter) => (text) =>
	Papa.unparse(Papa.parse(text.trim()).data, { delimiter });

const savedAs = {
	semicolons: separated(";"),
	tabs: separated("\t"),
	"Excel's mark and line ends": (text) => `\ufeff${text.replaceAll("\n", "\r\n")}`,
	"an upper-case header": (text) => text.replace(/.*/, (header) => header.toUpperCase()),
	"empty rows": (text) => text.replaceAll("\n", "\n,,\n\n"),
	"a column of remarks": (text) => text.replace(/.*/, "$&,Remarks"),
	"codes in lower case": (text) => text.replaceAll("C172,SG,EB1", "c172,sg,eb1"),
	"a title row": (text) => `Our fleet, spring\n\n${separated(";")(text)}`,
};

test.each(Object.entries(savedAs))("the same fleet is read from files with %s", (_, save) => {
	const { documents, errors } = compileWith({
		"bases.csv": save,
		"models.csv": save,
		"figures.csv": save,
		"fleet.csv": save,
	});
	expect(errors).toBe("");
	expect(documents.school.fleet).toEqual(school.fleet);
});

test.each([
	["figures.csv", "74 (P)", "7A (P)", /figures.csv:6: error: C172S: "7A \(P\)" is not a number/],
	["figures.csv", "74 (P)", "740", /outside 20 to 400 KIAS/],
	["figures.csv", "74 (P)", "47", /Vx of 62 KIAS is above Vy of 47 KIAS \(C172S\)/],
	["figures.csv", "74 (P)", "74 mph", /is not a number or a range such as 60-70 in KIAS/],
	["figures.csv", "1700 (M)", "1.700", /decimal or thousands/],
	["figures.csv", "6.1 (M)", "6,1", /is under no column/],
	["figures.csv", "10 (P)", "15", /not a flap stop/],
	["fleet.csv", "Vshort", "Vshrot", /fleet.csv:1: error: the column "Vshrot" is not known/],
	["fleet.csv", "N012PR,C172S", "N011PR,C172S", /fleet.csv:3: error: tail "N011PR" appears twice/],
	["fleet.csv", "C152,KHEF", "C150,KHEF", /fleet.csv:5: error: model is "C150"/],
	["models.csv", "injected,none", "injected,routine", /does not go with induction/],
	["models.csv", "autopilot", "autopilot,Vy", /models.csv:1: error: the column "Vy" is not known/],
	["fleet.csv", "SG", "SG.", /fleet.csv:2: error: equipment codes is "SG\."; use only A to Z/],
	["bases.csv", /$/, "```", /bases.csv:7: error: code is "```"/],
	["bases.csv", /\n.*/s, "", /^\S*bases.csv:1: error: the file has no base under its header$/],
	["models.csv", /\n.*/s, "", /^\S*models.csv:1: error: the file has no model under its header$/],
	["figures.csv", /\n.*/s, "", /^\S*figures.csv:1: error: the file has no figure under/],
	["fleet.csv", /\n.*/s, "", /^\S*fleet.csv:1: error: the file has no airplane under/],
	["bases.csv", "code", "id", /needs these columns: code/],
	["school.yaml", "2027-01-06", "01/02/2027", /could be 2027-01-02 or 2027-02-01/],
])("%s with %j as %j is refused", (file, right, wrong, expected) =>
	expect(compileWith({ [file]: (text) => text.replace(right, wrong) }).errors).toMatch(expected),
);

test("a file that is not UTF-8 is refused with the remedy", () => {
	expect(compileWith({ "bases.csv": (text) => Buffer.from(text, "utf16le") }).errors).toMatch(
		/save it again as UTF-8/,
	);
});

test("a tail overrides its model, and the model's other tails do not", () => {
	expect(airplane("N043PR").figures.VfeFirst.text).toBe("110 KIAS");
	expect(airplane("C172N").figures.VfeFirst.text).toBe("85 KIAS");
});

test("a real school has no sample mark, and its missing figure is a dash, never the sample's", () => {
	const { documents, warnings } = compileWith({
		"figures.csv": (text) => text.replace("50 (S),55 (S),55 (S)", ",55 (S),55 (S)"),
	});
	const airplanes = listAirplanes(documents.school.fleet);
	const rendered = renderProcedure(
		documents.guide[0],
		findAirplane(airplanes, "C152"),
		documents.school,
	);
	expect([school.sample, documents.school.sample]).toEqual([true, false]);
	expect(rendered.steps[0].text).toBe("Rotate at —.");
	expect(missingFigures(rendered)).toEqual(["Vr"]);
	expect(airplanesWith("Vr", airplanes)).toEqual([
		"C172N",
		"C172R",
		"C172S",
		"PA-28-161",
		"PA-28-181",
		"PA-28R-201",
	]);
	expect(warnings).toMatch(/\{Vr\} has no value.*\(C152\)/);
});
