import { sourcePath } from "@/scripts/shared/paths";
import { expect, openApp, shown, test } from "./support";

test("a procedure's ACS code opens its task", async ({ page }) => {
	await openApp(page, "/procedure/steep-turns");
	await page.getByRole("link", { name: "ACS task PA.V.A" }).click();
	const opened = sourcePath("acs") ? "PA.V.A Steep Turns" : /npm run content:fetch/;
	await expect(shown(page, opened)).toBeVisible();
});
