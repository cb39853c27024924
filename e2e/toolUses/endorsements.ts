import type { Page } from "@playwright/test";
import { field } from "../instructorSupport";
import { button, expect, needsSources } from "../support";

export default async (page: Page) => {
	needsSources("circulars");
	await page.getByRole("searchbox", { name: "Search endorsements" }).fill("tailwheel");
	await button(page, /^To act as PIC in a tailwheel/).click();
	await field(page, "Make and model").fill("Piper J-3");
	await expect(page.getByTestId("wording")).toContainText("61.31(i) in a Piper J-3 of tailwheel");
};
