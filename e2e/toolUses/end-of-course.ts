import type { Page } from "@playwright/test";
import { startSheet } from "../instructorSupport";
import { expect, shown } from "../support";

export default async (page: Page) => {
	await startSheet(page, "Test Student");
	await page.getByRole("checkbox", { name: "At least 17 years old" }).click();
	await expect(shown(page, "1 of 14 met").first()).toBeVisible();
};
