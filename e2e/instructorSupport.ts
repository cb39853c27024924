import type { Page } from "@playwright/test";
import { button, expect, front } from "./support";

export const field = (page: Page, name: string) =>
	page.getByRole("textbox", { name, exact: true }).filter({ visible: true });

export const choose = (page: Page, name: string | RegExp) => front(page, "radio", name).click();

export async function startSheet(page: Page, name: string, date = "2027-08-31") {
	await button(page, "New sheet").click();
	await field(page, "Name").fill(name);
	await field(page, "Date").fill(date);
}

export async function tickAll(page: Page, count: number) {
	const boxes = page.getByRole("checkbox").filter({ visible: true });
	await expect(boxes).toHaveCount(count);
	for (const box of await boxes.all()) await box.click();
}
