import type { Page } from "@playwright/test";
import { field } from "../instructorSupport";
import { expect, shown } from "../support";

export default async (page: Page) => {
	await field(page, "Currency counts from").fill("2027-08-31");
	await expect(shown(page, "Feb 29, 2028")).toBeVisible();
	await expect(shown(page, "Sep 1, 2028")).toBeVisible();
};
