import type { Page } from "@playwright/test";
import { choose, field, startSheet, tickAll } from "./instructorSupport";
import {
	button,
	expect,
	expectAccessible,
	needsSources,
	openApp,
	printedPages,
	shown,
	test,
} from "./support";
import useEndOfCourse from "./toolUses/end-of-course";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const helpers = {
	endorsements: "Endorsements",
	"flight-review": "Flight review",
	ipc: "Instrument proficiency check",
	"end-of-course": "End-of-course checklist",
	"stage-check": "Final stage check data sheet",
};
const SOLO_ROUTE = "/route/hef-cho";

const asInstructor = (page: Page, path: string) => openApp(page, path, { role: "instructor" });
const saved = (page: Page) => expect(shown(page, /^Saved$/)).toBeVisible();
const wording = (page: Page) => page.getByTestId("wording").filter({ visible: true });

test("acceptance 12: a student sees no instructor helper, by deep link neither", async ({
	page,
}) => {
	await openApp(page, "/tools");
	await expect(button(page, /^Routes/)).toBeVisible();
	for (const title of Object.values(helpers)) await expect(shown(page, title)).toHaveCount(0);
	for (const path of [
		...Object.keys(helpers),
		"endorsements?open=A.10",
		"ipc?open=x",
		"endorsements?rule=14 CFR 61.56(a)",
	]) {
		await page.goto(`/tool/${path}`);
		await expect(shown(page, "There is nothing at this address")).toBeVisible();
	}
	await page.goto(SOLO_ROUTE);
	await expect(button(page, /^Copy/)).toBeVisible();
	await expect(button(page, "Solo cross-country endorsement")).toHaveCount(0);
});

test("an endorsement is filled in, copied, kept as a draft and deleted @phone", async ({
	page,
}) => {
	needsSources("circulars");
	await asInstructor(page, "/tools");
	for (const title of Object.values(helpers))
		await expect(button(page, new RegExp(`^${title}`))).toBeVisible();
	await button(page, /^Endorsements/).click();
	await expect(shown(page, "AC 61-65K of Nov 14, 2025")).toBeVisible();
	await page.getByRole("searchbox", { name: "Search endorsements" }).fill("spin");
	await button(page, /^Spin training.*A\.49/).click();
	await field(page, "Pilot's name (first, middle initial, last)").fill("Test Q. Pilot");
	await field(page, "Date of signature").fill("March 9, 2027");
	await field(page, "Your name").fill("Test Signer");
	await field(page, "Your certificate number").fill("1234567");
	await field(page, "Recent experience end date").fill("2099-05-31");
	await expect(shown(page, "Before you can copy, fill in: Trained in.")).toBeVisible();
	await expect(button(page, "Copy")).toBeDisabled();
	await expectAccessible(page);
	await choose(page, "an airplane");
	await button(page, "Copy").click();
	await expect(shown(page, "The endorsement is copied.")).toBeVisible();
	expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
		/^I certify that Test Q\. Pilot .* in an airplane\. .*\n\/s\/ 03-09-2027 Test Signer 1234567CFI RE 05-31-2099$/,
	);
	await saved(page);

	await page.goto("/tool/endorsements");
	await choose(page, /^Drafts/);
	await button(page, /Test Q\. Pilot/).click();
	await expect(wording(page)).toContainText(/in an airplane[\s\S]*Test Signer/);
	await button(page, "Delete draft").click();
	await button(page, "Cancel").click();
	await button(page, "Delete draft").click();
	await button(page, /^Delete$/).click();
	await expect(shown(page, "No drafts")).toBeVisible();
});

test("a route fills in the solo endorsement, which links to its rule", async ({ page }) => {
	needsSources("circulars", "cfr", "airports");
	await asInstructor(page, SOLO_ROUTE);
	await button(page, "Solo cross-country endorsement").click();
	await expect(wording(page)).toContainText(
		"from KHEF to KHEF via KHEF-KHWY-KCHO-KHWY-KHEF with landings at KCHO, KHEF in a Cessna 172S",
	);
	await expect(button(page, /^Copy$/)).toBeDisabled();
	await button(page, /61\.93\(c\)\(3\)/).click();
	await expect(
		shown(page, /^For each cross-country flight|who reviews the cross-country planning/).first(),
	).toBeVisible();

	await page.goto("/route/hef-okv");
	await button(page, "Repeated solo endorsement").click();
	await expect(wording(page)).toContainText(/at both KHEF and KOKV\..*61\.93\(b\)\(2\)/);
});

for (const [id, count, words] of [
	["flight-review", 5, "61.56(a) on 08-31-2027"],
	["ipc", 12, "aircraft on 08-31-2027"],
] as const) {
	test(`a finished ${id} leads to its endorsement`, async ({ page }) => {
		needsSources("circulars");
		await asInstructor(page, `/tool/${id}`);
		await startSheet(page, "Test Pilot");
		await expect(button(page, "Fill in the endorsement")).toBeDisabled();
		await tickAll(page, count);
		await expectAccessible(page);
		await button(page, "Fill in the endorsement").click();
		await expect(wording(page)).toContainText("I certify that Test Pilot,");
		await expect(wording(page)).toContainText(words);
	});
}

test("data sheets are kept for each student, judged by part, and printed @phone", async ({
	page,
}) => {
	await asInstructor(page, "/tool/stage-check");
	await startSheet(page, "<b>First</b> Student");
	await field(page, "Total flight time").fill("36");
	await expect(shown(page, "Short by 4.0 h")).toBeVisible();
	await expectAccessible(page);
	await saved(page);
	await page.goto("/tool/stage-check");
	await startSheet(page, "Second Student");
	await expect(field(page, "Total flight time")).toHaveValue("");
	await saved(page);

	await page.goto("/tool/stage-check");
	await button(page, /First/).click();
	await expect(field(page, "Total flight time")).toHaveValue("36");
	await choose(page, "Part 141");
	await field(page, "Flight time in the course, dual and solo").fill("36");
	await button(page, "Export PDF").click();
	const printed = (await printedPages(page)).join(" ");
	expect(printed).toContain("<b>First</b> Student");
	expect(printed).toMatch(
		/Flight time in the course, dual and solo 141 Appendix B 4\(a\)\(1\) 35 h 36 h Met/,
	);
});

test("an end-of-course checklist prints what is met and what is open", async ({ page }) => {
	needsSources("circulars");
	await asInstructor(page, "/tool/end-of-course");
	await useEndOfCourse(page);
	await button(page, "Export PDF").click();
	expect((await printedPages(page)).join(" ")).toMatch(
		/17 years old 61\.103\(a\) Met .* 61\.103\(c\) Open/,
	);
	await button(page, /^Endorsement for: Trained in the areas/).click();
	await expect(wording(page)).toContainText(/Test Student .* 61\.107 and 61\.109/);
});
