import type { Page } from "@playwright/test";
import { button, expect } from "../support";

export default async function tryRunwayFlashcards(page: Page): Promise<void> {
	const answer = page.getByTestId("answer");
	await expect(page.getByRole("img", { name: "White 15-33 on red" })).toBeVisible();
	await page.getByRole("radio", { name: "Markings" }).click();
	await expect(page.getByRole("img", { name: /the nearer two solid/ })).toBeVisible();
	await expect(answer).toHaveCount(0);
	await button(page, "Show the answer").click();
	await expect(answer).toContainText("the runway is ahead");
	await button(page, "Next").click();
	await expect(page.getByRole("img", { name: /the nearer two dashed/ })).toBeVisible();
	await expect(answer).toHaveCount(0);
}
