import { sourcePath } from "@/scripts/shared/paths";
import { button, expect, expectAccessible, goOffline, openApp, shown, test } from "./support";

test.use({ serviceWorkers: "allow" });

test("the ACS is searched by word and by code, offline @phone", async ({ page }) => {
	await openApp(page, "/tool/acs");
	await goOffline(page);
	if (!sourcePath("acs")) return expect(shown(page, /npm run content:fetch/)).toBeVisible();
	const box = page.getByRole("searchbox", { name: "Search by word or code" });
	await box.fill("chandelle");
	await expect(shown(page, "Nothing matches")).toBeVisible();
	await page.getByRole("radio", { name: "Commercial" }).click();
	await expect(button(page, /^Chandelles/)).toBeVisible();
	await box.fill("pa.v.a.s5");
	await button(page, /PA\.V\.A\.S5/).click();
	await expect(page.getByRole("heading", { name: "PA.V.A Steep Turns" })).toBeVisible();
	await expect(shown(page, /entry altitude ±100 feet/).last()).toBeVisible();
	await expectAccessible(page);
});

test("a procedure's ACS code opens its task", async ({ page }) => {
	await openApp(page, "/procedure/steep-turns");
	await page.getByRole("link", { name: "ACS task PA.V.A" }).click();
	const opened = sourcePath("acs") ? "PA.V.A Steep Turns" : /npm run content:fetch/;
	await expect(shown(page, opened)).toBeVisible();
});

test("contractions are found both ways, offline @phone", async ({ page }) => {
	await openApp(page, "/tool/contractions");
	await goOffline(page);
	if (!sourcePath("contractions"))
		return expect(shown(page, /npm run content:fetch/)).toBeVisible();
	const box = page.getByRole("searchbox", { name: "Search by contraction or meaning" });
	const first = page.getByTestId("contraction").first();
	await box.pressSequentially("bkn");
	await expect(first).toContainText(/broken/i);
	await box.fill("tornado");
	await expect(page.getByTestId("contraction").filter({ hasText: "+FC" })).toBeVisible();
	await expectAccessible(page);
});
