import { listKeyTerms, readNote } from "@/db/notes";
import { openNodeDatabase, writeDatabase } from "@/scripts/shared/nodeDatabase";
import { Problems } from "@/scripts/shared/problems";
import { scratchFolder } from "@/testing/scratchFolder";
import { approvalOf, readApprovals, writeApprovals } from "./approvals";
import { checkNotes, statementsOf } from "./checkNotes";
import { missingFigures } from "./figures";
import { readNotes } from "./readNotes";
import { approve, describeChange } from "./reviewNotes";
import { writeNotes } from "./writeNotes";

const id = "14 CFR 91.1";
const place = { file: "notes.yaml", line: 2 };
const section = (...texts) => ({
	id,
	title: "Kites",
	blocks: texts.map((text, index) => ({ kind: "paragraph", anchor: `(${index + 1})`, text })),
});
const original = section("Fly a kite below 1,500 feet.", "Rest for 1.5 hours.");
const amended = section("Fly a kite below 1,500 feet.", "Rest for 15 hours.");
const approvals = new Map([[id, approvalOf(original)]]);
const filesOf = (summary) => ({
	notes: [{ id, title: "Kites", summary, place }],
	keyTerms: [{ term: "Kite", definition: "A toy.", definedIn: id, place }],
});

function check(summary, ...sections) {
	const problems = new Problems();
	const all = [{ id: "14 CFR" }, ...sections];
	return { withheld: checkNotes(filesOf(summary), all, approvals, problems), problems };
}

test.each([
	["1500 feet, 3 times", "1,500 feet, three times", []],
	["25 miles", "Twenty-five miles", []],
	["500 feet", "1,500 feet", ["500"]],
	["4 percent", "0.04", ["4"]],
	["2 miles", "1/2 mile", ["2"]],
	["six landings", "three landings", ["six"]],
])("the figures of %j against %j", (ours, source, missing) => {
	expect(missingFigures(ours, source)).toEqual(missing);
});

test("a paragraph that the section lacks is an error at the note", () => {
	const [files, problems] = [filesOf("Fly low."), new Problems()];
	files.notes[0].anchors = new Map([
		["nap", "(2)"],
		["string", "(3)"],
	]);
	checkNotes(files, [{ id: "14 CFR" }, original], approvals, problems);
	expect(problems.errors).toEqual([`notes.yaml:2: error: ${id} has no paragraph (3)`]);
});

test("a figure that the section lacks is an error at the note", () => {
	expect(check("Stay below 500 feet.", original).problems.errors).toEqual([
		`notes.yaml:2: error: the figure "500" does not occur in ${id}`,
	]);
});

test.each([
	["14 CFR", "14 CFR 141 Appendix B"],
	["AIM", "AIM Appendix 4"],
])("a note on an appendix of %s is checked like any other", (source, appendix) => {
	const problems = new Problems();
	const notes = [{ id: appendix, summary: "Stay below 500 feet.", place }];
	const sections = [{ id: source }, { ...original, id: appendix }];
	const approved = new Map([[appendix, approvalOf(original)]]);
	checkNotes({ notes, keyTerms: [] }, sections, approved, problems);
	expect(problems.errors).toEqual([expect.stringContaining(`does not occur in ${appendix}`)]);
});

test("a note on a reserved section cannot be approved", () => {
	const problems = new Problems();
	const statements = statementsOf({ ...filesOf("Rest."), keyTerms: [] });
	approve([id], { statements, sections: new Map([[id, section()]]), approvals }, problems);
	expect(problems.errors).toEqual([
		`notes.yaml:2: error: ${id} has no text: move or delete its note`,
	]);
});

test("spacing and a new split into paragraphs withhold nothing", () => {
	const respaced = section("Fly  a kite\u00a0below 1500 feet.Rest for 1.5 hours.");
	expect(check("Rest.", respaced).withheld.size).toBe(0);
});

test.each([[[amended]], [[]]])("a changed or removed section is withheld", async (sections) => {
	const { withheld, problems } = check("Rest 1.5 hours.", ...sections);
	expect([problems.errors.length, problems.warnings.length]).toEqual([0, 1]);
	const file = `${scratchFolder()}/library.db`;
	writeDatabase(file, (database) => writeNotes(database, filesOf("Rest."), withheld));
	const library = openNodeDatabase(file);
	expect(await readNote(library, id)).toEqual({ id, title: "Kites", summary: null });
	expect(await listKeyTerms(library, id)).toEqual([]);
});

test("review shows the change, and approval refuses a stale figure", () => {
	const statements = statementsOf(filesOf("Rest 1.5 hours."));
	const review = { statements, sections: new Map([[id, amended]]), approvals };
	expect(describeChange(id, review)).toContain("+ (2) Rest for 15 hours.");
	expect(describeChange(id, review)).not.toContain("Fly a kite");
	const problems = new Problems();
	const file = `${scratchFolder()}/approved.csv`;
	writeApprovals(approve([id], review, problems), file);
	expect(problems.errors).toHaveLength(1);
	expect(readApprovals(problems, file).get(id)).toEqual(approvalOf(amended));
});

test("every shipped note has an approval, and stands without sources", () => {
	const problems = new Problems();
	const [files, approved] = [readNotes(problems), readApprovals(problems)];
	expect(statementsOf(files).filter((statement) => !approved.has(statement.id))).toEqual([]);
	expect(checkNotes(files, [], approved, problems).size).toBe(0);
	expect(problems.errors).toEqual([]);
});
