import type { Page } from "@playwright/test";
import { button, expect, expectAccessible, shown } from "@/e2e/support";

export default async (page: Page) => {
	const answer = (question, reply) =>
		page.getByRole("radiogroup", { name: question }).getByRole("radio", { name: reply }).click();
	await page.getByRole("radio", { name: "IFR", exact: true }).click();
	await expect(shown(page, "19 items to answer")).toBeVisible();
	for (const no of await page.getByRole("radio", { name: "No", exact: true }).all())
		await no.click();
	await answer(/sleep/, "Yes");
	await expect(shown(page, "No result yet: 1 item to answer")).toBeVisible();
	await page.getByRole("radio", { name: "Circle to land" }).click();
	await expect(page.getByRole("heading", { name: "Caution: 12 points" })).toBeVisible();
	await expectAccessible(page);
	await button(page, "Save to history").dblclick();
	await expect(shown(page, "Assessment saved")).toBeVisible();

	await page.reload();
	const saved = button(page, /^Caution: 12 points/);
	await saved.click();
	await expect(saved).toContainText("+7 Approach: circle to land");
	for (const reply of ["Cancel", "Delete"]) {
		await expect(saved).toHaveCount(1);
		await button(page, /^Delete the assessment/).click();
		await button(page.getByRole("dialog"), reply).click();
	}
	await expect(shown(page, "No saved assessments")).toBeVisible();
};
