import type { Page } from "@playwright/test";
import { field, startSheet } from "../instructorSupport";
import { expect, shown } from "../support";

export default async (page: Page) => {
	await startSheet(page, "Test Student");
	await field(page, "Total flight time").fill("38.5");
	await expect(shown(page, "Short by 1.5 h")).toBeVisible();
};
