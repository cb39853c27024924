import type { Page } from "@playwright/test";
import { expect, shown, switchAirplane } from "../support";

export default async function tryInductionIcing(page: Page): Promise<void> {
	await page.getByRole("textbox", { name: "Outside air temperature" }).fill("15");
	await page.getByRole("textbox", { name: "Dew point" }).fill("16");
	await expect(shown(page, /dew point cannot be above/)).toBeVisible();
	await expect(shown(page, "Relative humidity")).toHaveCount(0);

	await page.getByRole("textbox", { name: "Dew point" }).fill("13");
	await expect(shown(page, "Relative humidity 88%")).toBeVisible();
	await switchAirplane(page, "C152");
	await expect(shown(page, "High potential for carburetor ice")).toBeVisible();
	await switchAirplane(page, "C172S");
	await expect(shown(page, "Intake ice is not ruled out higher up")).toBeVisible();
	await expect(shown(page, /There is no carburetor heat/)).toBeVisible();
}
