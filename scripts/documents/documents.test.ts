import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { documentListSchema } from "@/domain/api/documents";
import { documentOf } from "@/domain/documents/references";
import { fetchSources } from "@/scripts/fetch/fetchSources";
import { addressesAt } from "@/scripts/fetch/manifest";
import { compileSchool } from "@/scripts/school/compileSchool";
import { SAMPLE_SCHOOL_DIR } from "@/scripts/shared/paths";
import { Problems } from "@/scripts/shared/problems";
import { numberedChapter } from "@/testing/documents";
import { startPublisher } from "@/testing/publisher";
import { scratchFolder } from "@/testing/scratchFolder";
import { faaDocuments, schoolDocuments } from "./catalogue";
import { writeDocuments } from "./writeDocuments";

const catalogueIn = (folder: string) =>
	documentListSchema.parse(JSON.parse(readFileSync(join(folder, "catalogue.json"), "utf8")));

async function fetchFrom(answer, options) {
	const publisher = await startPublisher(answer);
	const dir = scratchFolder();
	const failure = await fetchSources({
		dir,
		addresses: addressesAt(publisher.origin),
		pace: { requestsPerSecond: 1000, firstRetryMs: 1 },
		log: () => {},
		...options,
	}).catch((error) => error.message);
	await publisher.stop();
	return { dir, failure, requests: publisher.requests };
}

test("fetched handbooks and circulars reach the server's folder, and the rest are listed as lacking", async () => {
	const chapter = await numberedChapter(6);
	const { dir, failure, requests } = await fetchFrom(
		(path) => (path.includes("AC_120-108") ? 404 : chapter),
		{ only: ["afh", "phak", "ifh", "iph", "circulars"] },
	);
	expect(failure).toBeUndefined();
	const aviation = "/sites/faa.gov/files/regulations_policies/handbooks_manuals/aviation";
	expect(requests).toEqual(
		expect.arrayContaining([
			`${aviation}/airplane_handbook/07_afh_ch6.pdf`,
			`${aviation}/phak/08_phak_ch6.pdf`,
			"/sites/faa.gov/files/09_phak_ch7.pdf",
			`${aviation}/FAA-H-8083-15B.pdf`,
			`${aviation}/instrument_procedures_handbook/FAA-H-8083-16B_Chapter_4.pdf`,
			"/documentLibrary/media/Advisory_Circular/AC_61-65K.pdf",
		]),
	);
	const folder = scratchFolder();
	writeDocuments(faaDocuments(dir), folder, new Problems());
	const lacking = catalogueIn(folder).filter(({ file }) => !file);
	expect(lacking.map(({ id }) => id)).toEqual([
		"ac-120-108",
		"acs-private",
		"acs-instrument",
		"acs-commercial",
		"acs-cfi",
	]);
	const { file } = catalogueIn(folder).find(({ id }) => id === "afh-6");
	expect(readFileSync(join(folder, `${file.sha256}.pdf`))).toEqual(chapter);
});

test("a chapter that is cut short fails its own book alone", async () => {
	const chapter = await numberedChapter(1);
	const { dir, failure } = await fetchFrom(
		(path) => (path.endsWith("Chapter_3.pdf") ? chapter.subarray(0, 900) : chapter),
		{ only: ["ifh", "iph"] },
	);
	expect(failure).toContain("Not downloaded: Instrument Procedures Handbook.");
	expect(readdirSync(join(dir, "handbooks"))).toEqual(["FAA-H-8083-15B.pdf"]);
});

test("a first start asks for the circulars and for no handbook", async () => {
	const { requests } = await fetchFrom(() => 404, { skipLarge: true });
	expect(requests.some((path) => path.includes("AC_61-65K"))).toBe(true);
	expect(requests.filter((path) => path.startsWith("/sites/"))).toEqual([]);
});

test("every handbook reference of the sample guide leads to a catalogued document", () => {
	const ids = faaDocuments(undefined).map(({ id }) => id);
	const { guide } = compileSchool(SAMPLE_SCHOOL_DIR, new Problems());
	const cited = guide.flatMap(({ handbooks }) => handbooks.map(documentOf));
	expect(cited.length).toBeGreaterThan(100);
	expect(cited.filter((id) => !ids.includes(id))).toEqual([]);
});

test("a school's faults are named by line and leave the last good catalogue", async () => {
	const [school, folder] = [scratchFolder(), scratchFolder()];
	mkdirSync(join(school, "documents"));
	writeFileSync(join(school, "documents/good.pdf"), await numberedChapter(1));
	writeFileSync(join(school, "documents/notes.docx"), "Not a PDF");
	const build = (...rows: string[]) => {
		writeFileSync(join(school, "documents.csv"), ["id,title,file", ...rows].join("\n"));
		const problems = new Problems();
		writeDocuments(schoolDocuments(school, problems), folder, problems);
		return problems.errors.map((line) => line.slice(line.indexOf("csv:") + 4));
	};
	expect(build("rules,Rules,good.pdf")).toEqual([]);
	expect(
		build(
			"a,A,good.pdf",
			"a,B,good.pdf",
			"C c,C,good.pdf",
			"d,,good.pdf",
			"e,E,../documents.csv",
			"f,F,notes.docx",
		),
	).toEqual([
		'3: error: id: "a" is used twice',
		"4: error: id: use lower-case words joined by hyphens",
		"5: error: title: this is empty",
		'6: error: file: "../documents.csv" is not in the documents folder',
		'7: error: file: "notes.docx" is not a whole PDF',
	]);
	expect(catalogueIn(folder)).toMatchObject([{ id: "school-rules", needsSignIn: true }]);
	build();
	expect(readdirSync(folder)).toEqual(["catalogue.json"]);
});
