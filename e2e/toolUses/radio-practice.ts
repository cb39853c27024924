import type { Page } from "@playwright/test";
import { button, expect } from "../support";

export default async function tryRadioPractice(page: Page): Promise<void> {
	const answer = page.getByTestId("answer");
	await button(page, "Show the answer").click();
	await expect(answer).toContainText("Manassas Ground, Ridge Eleven");
	await button(page, "Next").click();
	await page.getByRole("radio", { name: "34R" }).click();
	await button(page, "Show the answer").click();
	await expect(answer).toContainText("Runway three four right");

	await page.getByRole("radio", { name: "No tower" }).click();
	await button(page, "Show the answer").click();
	await expect(answer).toContainText(/Warrenton traffic, .* runway one five, Warrenton\./);
}
