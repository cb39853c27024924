import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";

export default async (page: Page) => {
	await fillIn(page, {
		"Pressure altitude": "500",
		"Altimeter setting": "29.42",
		"Outside air temperature": "23",
	});
	await expectRows(page, { "Pressure altitude": "1,000 ft", "Density altitude": "2,200 ft" });
};
