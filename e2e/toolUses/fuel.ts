import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";
import { switchAirplane } from "@/e2e/support";

export default async (page: Page) => {
	await fillIn(page, { "Flight time": "4", Reserve: "60" });
	await expectRows(page, { "Fuel needed": "50.0 gal", "To spare": "3.0 gal" });
	await switchAirplane(page, "C152");
	await expectRows(page, { "Fuel needed": "30.5 gal", "Not enough fuel: short by": "6.0 gal" });
};
