import type { Page } from "@playwright/test";
import { startSheet } from "../instructorSupport";
import { expect, shown } from "../support";

export default async (page: Page) => {
	await startSheet(page, "Test Pilot", "2026-02-10");
	await expect(shown(page, "Feb 29, 2028")).toBeVisible();
};
