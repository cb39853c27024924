import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";

export default async (page: Page) => {
	await fillIn(page, {
		"Calibrated airspeed": "100",
		"Pressure altitude": "5,000",
		"Outside air temperature": "5",
	});
	await expectRows(page, { "True airspeed": "108 kt" });
};
