import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { zipSync } from "fflate";
import { type Answer, startPublisher } from "@/testing/publisher";
import { describeWithSource } from "@/testing/sources";
import { fetchSources } from "./fetchSources";
import { addressesAt } from "./manifest";

let dir: string;
let date: string;
let answer: (path: string) => Answer | undefined;
let publisher: Awaited<ReturnType<typeof startPublisher>>;

const titles = (busy = false) =>
	JSON.stringify({
		titles: [14, 49].map((number) => ({ number, up_to_date_as_of: date })),
		meta: { import_in_progress: busy },
	});

function ecfr(path: string): Answer {
	if (path.endsWith("titles.json")) return titles();
	const part = path.split("=")[1];
	return `<DIV5 N="${part}"><HEAD>PART ${part}—TEST</HEAD><DIV8 N="${part}.1"><HEAD>§ ${part}.1 Scope.</HEAD><P>As of ${date}.</P></DIV8></DIV5>`;
}

const run = (only = ["cfr-49"], into = dir) =>
	fetchSources({
		skipLarge: true,
		dir: into,
		only,
		addresses: addressesAt(publisher.origin),
		today: new Date(2026, 2, 18),
		pace: { requestsPerSecond: 1000, firstRetryMs: 1 },
		log: () => {},
	});
const read = (name: string) => readFileSync(join(dir, name), "utf8");
const editions = () => JSON.parse(read("editions.json"));
const asked = (part: number) => publisher.requests.filter((url) => url.endsWith(`=${part}`)).length;

beforeEach(async () => {
	dir = mkdtempSync(join(tmpdir(), "sources-"));
	[date, answer] = ["2026-03-02", ecfr];
	publisher = await startPublisher((path) => answer(path));
});
afterEach(async () => {
	await publisher.stop();
	rmSync(dir, { recursive: true });
});

test("waits out an import, 429 and 504, records the edition and does not download it twice", async () => {
	const trouble: Answer[] = [titles(true), titles(), 429, 504];
	answer = (path) => trouble.shift() ?? ecfr(path);
	await run();
	await run();
	expect(editions()).toEqual([{ id: "cfr-49", edition: date }]);
	expect([asked(830), asked(1540)]).toEqual([3, 1]);
});

test.each<[string, Answer]>([
	["fails", 503],
	["is missing", 404],
	["is cut short", '<DIV5 N="1552"><HEAD>PART 1552'],
	["is an error page", "<html>Try later</html>"],
])("keeps the last good copy when a part %s, then resumes", async (_, bad) => {
	await run();
	date = "2026-03-09";
	answer = (path) => (path.endsWith("=1552") ? bad : ecfr(path));
	await expect(run()).rejects.toThrow("Not downloaded: 49 CFR");
	expect(read("cfr/title-49-part-830.xml")).toContain("2026-03-02");
	expect(editions()[0].edition).toBe("2026-03-02");
	answer = ecfr;
	await run();
	expect(read("cfr/title-49-part-830.xml")).toContain("2026-03-09");
	expect(asked(830)).toBe(2);
});

test("never resumes one edition with the files of another", async () => {
	answer = (path) => (path.endsWith("=1552") ? 404 : ecfr(path));
	await expect(run()).rejects.toThrow();
	[date, answer] = ["2026-03-09", ecfr];
	await run();
	expect(read("cfr/title-49-part-830.xml")).toContain("2026-03-09");
});

test("refuses a shared mirror, and writes nothing when no server answers", async () => {
	await expect(run([], join(dir, "shared/sources"))).rejects.toThrow("shared mirror");
	await publisher.stop();
	await expect(run([], join(dir, "sources"))).rejects.toThrow("cannot be reached");
	expect(readdirSync(dir)).toEqual([]);
});

describeWithSource("expected", "a whole download", (expected) => {
	const mirror = join(expected, "..");
	const file = (name: string) =>
		existsSync(join(mirror, name)) ? readFileSync(join(mirror, name)) : undefined;
	const folders = {
		aim_html: "aim",
		pcg_html: "pcg",
		cnt_html: "contractions",
		acs: "acs",
		Advisory_Circular: "circulars",
	};

	test("has the layout and the bytes of the sources", async () => {
		answer = (path) => {
			if (path.endsWith("titles.json")) return titles();
			if (path.includes("?part="))
				return file(`cfr/${basename(path).replace(".xml?part=", "-part-")}.xml`);
			if (path.endsWith("/19_Feb_2026_APT_CSV.zip")) {
				const names = readdirSync(join(mirror, "airports"));
				return zipSync(
					Object.fromEntries(names.map((name) => [name, file(`airports/${name}`) ?? {}])),
				);
			}
			const folder = Object.entries(folders).find(([name]) => path.includes(`/${name}/`))?.[1];
			return file(`${folder}/${basename(path)}`);
		};
		await run([]);
		expect(editions()).toHaveLength(8);
		expect(editions()).toContainEqual(
			expect.objectContaining({ id: "airports", edition: "2026-02-19" }),
		);
		for (const folder of ["cfr", "airports", ...Object.values(folders)]) {
			const names = readdirSync(join(mirror, folder));
			for (const name of names.filter((one) => !/^(chap_|index|acs_companion)/.test(one)))
				expect(read(`${folder}/${name}`) === file(`${folder}/${name}`)?.toString()).toBe(true);
		}
	});
});
