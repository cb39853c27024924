import {
	button,
	expect,
	expectAccessible,
	goOffline,
	needsSources,
	openApp,
	shown,
	test,
} from "./support";

needsSources("cfr");

const box = (page) => page.getByRole("searchbox", { name: "Search by word or section" });
const hits = (page) => page.getByRole("group", { name: "Search results" }).getByRole("button");
const path = (page) => page.getByTestId("reader-path").filter({ visible: true });

async function search(page, query) {
	await box(page).fill(query);
	await expect(page.getByTestId(`results for ${query}`)).toBeVisible();
}

test.describe("with the network off", () => {
	test.use({ serviceWorkers: "allow" });

	test("acceptance 6: 91.155 opens offline, and a term opens its definition @phone", async ({
		page,
	}) => {
		await openApp(page);
		await goOffline(page);
		await page.getByRole("tab", { name: /FAR\/AIM/ }).click();
		await box(page).pressSequentially("91.155");
		await box(page).press("Enter");

		await expect(page.getByRole("heading", { name: /Basic VFR weather minimums/ })).toBeVisible();
		await expect(shown(page, /^Unofficial reading copy, edition .*20\d\d/)).toBeVisible();
		const table = page.getByRole("table");
		for (const airspace of "ABCDEG") await expect(table).toContainText(`Class ${airspace}`);
		await expect(table.getByRole("row", { name: /^Class B/ }).getByRole("cell")).toHaveText([
			"Class B",
			"3 statute miles",
			/^Clear of Clouds/i,
		]);
		await expect(table.getByRole("row").last()).toContainText("5 statute miles");
		await expect(table.getByRole("row").last()).toContainText("1 statute mile horizontal");

		await button(page, /^flight visibility$/)
			.first()
			.click();
		await expect(page.getByRole("dialog")).toContainText("average forward horizontal distance");
	});
});

test("Enter opens a citation at its paragraph @phone", async ({ page }) => {
	await openApp(page, "/library");
	await search(page, "far 61.57c");
	await expect(hits(page).first()).toContainText("Regulation · 14 CFR 61.57(c)");
	await box(page).press("Enter");
	await expect(path(page)).toHaveText("61.57(c)");
});

test("a misspelt word is corrected and marked, and its paragraph opens", async ({ page }) => {
	await openApp(page, "/library");
	await search(page, "hypoxya");
	await expect(shown(page, "Showing results for “hypoxia”")).toBeVisible();
	const hit = hits(page).filter({ hasText: "Effects of Altitude" });
	await expect(hit.getByTestId("match").first()).toHaveText(/hypoxia/i);
	await expectAccessible(page);
	await hit.click();
	await expect(path(page)).toContainText("8-1-2");
});

test("a scope narrows the results, and more can be shown", async ({ page }) => {
	await openApp(page, "/library");
	await page.getByRole("radio", { name: "Glossary" }).click();
	await search(page, "runway");
	await button(page, "Show more results").click();
	await expect(hits(page).filter({ hasText: "Glossary" })).toHaveCount(28);

	await search(page, "basicmed");
	await expect(shown(page, "Nothing found")).toBeVisible();
	await button(page, "Search everything").click();
	await expect(hits(page).first()).toContainText("Regulation");
});

test("recent searches survive a restart, and clearing them asks first", async ({ page }) => {
	await openApp(page, "/library");
	await search(page, "flight review");
	await hits(page).first().click();
	await page.reload();
	await button(page, /^flight review$/).click();
	await expect(hits(page).first()).toContainText("61.56");
	await expect(page.getByRole("searchbox")).toHaveValue("flight review");

	await button(page, "Clear the search").click();
	await expect(page.getByRole("searchbox")).toHaveValue("");
	await button(page, /^Clear$/).click();
	await button(page.getByRole("dialog"), "Clear").click();
	await expect(shown(page, "Recent searches")).toHaveCount(0);
});
