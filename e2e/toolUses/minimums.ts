import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";
import { button, expect, shown } from "@/e2e/support";

export default async (page: Page) => {
	await fillIn(page, {
		"Lowest ceiling": "12,000",
		"Lowest visibility": "5",
		"Strongest wind": "20",
	});
	await button(page, "Save").click();
	await expect(page.getByRole("alert")).toHaveText(["Enter 0 to 10,000.", "Enter a number."]);
	await fillIn(page, { "Lowest ceiling": "3,000", "Strongest crosswind": "8" });
	await button(page, "Save").click();
	await expect(button(page, "Edit")).toBeVisible();

	await page.reload();
	await expectRows(page, { "Lowest ceiling": "3,000 ft AGL", "Strongest crosswind": "8 kt" });
	await fillIn(page, {
		Ceiling: "4500",
		Visibility: "10",
		"Runway heading": "340",
		"Wind from": "310",
		"Wind speed": "12",
	});
	await expect(page.getByRole("heading", { name: "Within your minimums" })).toBeVisible();
	await fillIn(page, { "Gusting to": "18" });
	await expect(page.getByRole("heading", { name: "Outside your minimums" })).toBeVisible();
	await expectRows(page, { "Wind, in gusts": "Within", "Crosswind, in gusts": "Outside" });
	await expect(shown(page, "9 kt; your limit is 8 kt")).toBeVisible();
};
