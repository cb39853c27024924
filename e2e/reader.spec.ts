import { button, expect, expectAccessible, needsSources, openApp, shown, test } from "./support";

needsSources("cfr");

const read = (page, id, at) =>
	openApp(page, `/reg/${encodeURIComponent(id)}${at ? `?at=${at}` : ""}`);
const path = (page) => page.getByTestId("reader-path").filter({ visible: true });
const link = (page, name) =>
	page.getByRole("link", { name, exact: true }).filter({ visible: true }).first();

async function scroll(page, pixels) {
	await page.getByTestId("reader-text").filter({ visible: true }).hover();
	await page.mouse.wheel(0, pixels);
}

test("the 91.155 table is whole, under the edition @phone", async ({ page }) => {
	await read(page, "14 CFR 91.155");
	await expect(shown(page, /^Unofficial reading copy, edition .*20\d\d/)).toBeVisible();
	await expect(page.getByRole("note")).toContainText("Our study note · not the rule");
	const row = page.getByRole("row", { name: /^Class C/ });
	await expect(row.getByRole("cell")).toHaveText([
		"Class C",
		"3 statute miles",
		/500 feet below.\s+1,000 feet above.\s+2,000 feet horizontal/,
	]);
	await expect(page.getByRole("row").last()).toContainText("5 statute miles");
	await expectAccessible(page);
});

test("a term opens its governing definition, and the terms in that open in turn @phone", async ({
	page,
}) => {
	await read(page, "14 CFR 61.57");
	await button(page, /^pilot in command$/)
		.first()
		.click();
	const sheet = page.getByRole("dialog");
	await expect(sheet).toContainText("Has final authority");
	await expect(sheet).toContainText("Pilot/Controller Glossary");
	await button(sheet, /^category$/).click();
	await expect(sheet.getByRole("heading", { name: "Category" })).toBeVisible();
	await expectAccessible(page);
	await button(sheet, "Back to the previous term").click();
	await sheet.getByRole("link", { name: /14 CFR 1\.1/ }).click();
	await expect(sheet).toBeHidden();
	await expect(path(page)).toHaveText("1.1 Pilot in command");
	await expect(shown(page, "Has final authority")).toBeInViewport();
});

test("a link opens at its paragraph, and Back returns to the same spot @phone", async ({
	page,
}) => {
	await read(page, "14 CFR 61.109", "(b)");
	await expect(path(page)).toHaveText("61.109(b)");
	const source = link(page, "61.107(b)(2)");
	await expect(source).toBeInViewport();
	await page.waitForTimeout(500);
	const before = await source.boundingBox();
	await source.click();
	await expect(path(page)).toHaveText("61.107(b)(2)");
	await button(page, /^Back$/).click();
	await expect(path(page)).toHaveText("61.109(b)");
	await expect
		.poll(async () => Math.abs((await source.boundingBox()).y - before.y))
		.toBeLessThan(3);
	await scroll(page, 2500);
	await expect(path(page)).toHaveText(/^61\.109\([c-k]\)/);
});

test("a linked paragraph stays at the top while the rest of the section is drawn around it @phone", async ({
	page,
}) => {
	const text = page.getByTestId("reader-text");
	for (const [id, at, words] of [
		["14 CFR 61.57", "(c)", /^\(c\) Instrument experience/],
		["14 CFR 91.155", "(e)", /^\(e\) For the purpose of this section/],
	]) {
		await read(page, id, at);
		await expect.poll(() => text.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(300);
		await page.waitForTimeout(500);
		const [frame, linked] = [await text.boundingBox(), await shown(page, words).boundingBox()];
		expect(linked.y - frame.y).toBeGreaterThanOrEqual(0);
		expect(linked.y - frame.y).toBeLessThan(40);
		await expect(path(page)).toContainText(at);
	}
});

test("from its middle, a long section scrolls to its title and to its end", async ({ page }) => {
	const reach = (target, pixels) =>
		expect(async () => {
			await scroll(page, pixels);
			await expect(target).toBeInViewport({ timeout: 300 });
		}).toPass({ intervals: [50] });
	await read(page, "14 CFR 61.109", "(f)");
	await reach(page.getByRole("heading", { name: "Aeronautical experience" }), -3000);
	await expect(path(page)).toHaveText("61.109");
	await reach(shown(page, /^\(l\) Permitted credit/), 600);
	await expect(shown(page, /^\(f\) For a glider/)).toHaveCount(1);
});

test("find steps through a section, and previous and next turn the page", async ({ page }) => {
	await read(page, "14 CFR 91.205");
	await button(page, "Find in this section").click();
	await page.getByRole("searchbox").fill("anticollision");
	await expect(page.getByRole("status").filter({ hasText: "1 of 2" })).toBeVisible();
	await expect(path(page)).toHaveText("91.205(b)(11)");
	await button(page, "Next match").click();
	await expect(path(page)).toHaveText("91.205(c)(3)");
	await page.getByRole("searchbox").fill("zeppelin(");
	await expect(shown(page, "No match")).toBeVisible();
	await button(page, "Next: 14 CFR 91.207").click();
	await expect(page.getByRole("heading", { name: "Emergency locator transmitters" })).toBeVisible();
});

test("a copy carries its citation and edition", async ({ page, context }) => {
	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	await read(page, "14 CFR 91.151", "(a)(2)");
	await button(page, "Copy with citation").click();
	await button(page.getByRole("dialog"), /14 CFR 91\.151\(a\)\(2\)/).click();
	await expect(shown(page, "Copied 14 CFR 91.151(a)(2).")).toBeVisible();
	expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
		/^\(2\) At night.*45 minutes\.\n\n14 CFR 91\.151\(a\)\(2\), .*Unofficial reading copy/,
	);
});

test("the text size and a bookmark are kept", async ({ page }) => {
	await read(page, "14 CFR 91.3");
	await button(page, "Text size").click();
	await page.getByRole("radio", { name: "Largest" }).click();
	await button(page, "Bookmark this section").click();
	await expect(button(page, "Remove the bookmark")).toBeVisible();
	await page.goto("/library");
	await button(page, /Responsibility and authority/).click();
	await expect(shown(page, /is directly responsible for/).last()).toHaveCSS("font-size", "23.2px");
	await button(page, "Remove the bookmark").first().click();
	await button(page, /^Remove$/).click();
	await expect(button(page, "Bookmark this section")).toBeVisible();
});

test("the part tree and a reading list lead to sections @phone", async ({ page }) => {
	await openApp(page, "/library");
	await button(page, /Instrument \d+ sections/).click();
	await expect(button(page, /14 CFR 61\.65/)).toBeVisible();
	await button(page, "Back to FAR/AIM").click();
	await button(page, /NTSB and TSA rules/).click();
	await button(page, /49 CFR 830 /).click();
	await expect(page.getByRole("heading", { name: "Subpart A—General" })).toBeVisible();
	await expectAccessible(page);
	await button(page, /49 CFR 830\.2 /).click();
	await expect(path(page)).toHaveText("49 CFR 830.2");
});

test("a long part unfolds by subpart", async ({ page }) => {
	await read(page, "14 CFR 91");
	await button(page, /Subpart A—General/).click();
	await button(page, /14 CFR 91\.3 /).click();
	await expect(path(page)).toHaveText("91.3");
	await button(page, /^Back$/).click();
	await expect(button(page, /14 CFR 91\.3 /)).toBeVisible();
});

test("a section lists the procedures that cite it", async ({ page }) => {
	await read(page, "14 CFR 91.103", "(b)(2)");
	await scroll(page, 3000);
	await page.getByRole("link", { name: /Normal takeoff/i }).click();
	await expect(page).toHaveURL(/procedure\/normal-takeoff/);
});

test("a section that does not exist says so", async ({ page }) => {
	await read(page, "14 CFR 91.9999");
	await expect(shown(page, "This edition has no 14 CFR 91.9999")).toBeVisible();
});
