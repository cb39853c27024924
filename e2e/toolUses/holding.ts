import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";
import { expect, shown } from "@/e2e/support";

export default async (page: Page) => {
	await fillIn(page, { "Inbound course": "321", "Your heading": "200" });
	await expect(page.getByRole("heading", { name: "Parallel entry" })).toBeVisible();
	await page.getByRole("radio", { name: "Left turns" }).click();
	await expect(
		page.getByRole("img", { name: /southeast of the fix, left turns. Teardrop entry/ }),
	).toBeVisible();

	await fillIn(page, {
		"Inbound course": "360",
		"Your heading": "183",
		"True airspeed": "90",
		"Wind from": "270",
		"Wind speed": "15",
	});
	await expectRows(page, { "Inbound heading": "350°", "Outbound heading": "208°" });
	await expect(
		shown(page, /3° from the line between the teardrop and parallel sectors/),
	).toBeVisible();
	await fillIn(page, { "Wind from": "360" });
	await expectRows(page, { "Outbound time": "0:26" });
	await expect(shown(page, /^Method: the exact solution/)).toBeVisible();
};
