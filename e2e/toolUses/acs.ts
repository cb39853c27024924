import type { Page } from "@playwright/test";
import { button, expect, shown } from "@/e2e/support";
import { sourcePath } from "@/scripts/shared/paths";

export default async (page: Page) => {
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
};
