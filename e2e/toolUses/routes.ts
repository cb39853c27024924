import type { Page } from "@playwright/test";
import { chip, group } from "@/e2e/forms";
import { button, expect, expectAccessible, printedPages, shown } from "@/e2e/support";

export default async (page: Page) => {
	await expect(page.getByRole("radio", { name: "Manassas" })).toBeChecked();
	await chip(page, "Long solo").click();
	await chip(page, "Part 61").click();
	await expect(shown(page, "2 of 15 routes")).toBeVisible();
	await expectAccessible(page);
	await button(page, /KHEF → KCHO → KOFP/).click();
	const rule = group(page, "Private long solo, Part 61");
	await expect(rule).toContainText("Total 171.7 NM, needs 150");
	await expect(shown(page, "Not for navigation")).toBeVisible();
	await expect(group(page, "KHEF → over KHWY")).toContainText("Never squawk 1200");
	await expect(group(page, "KCHO → KOFP")).not.toContainText("SFRA");
	await expectAccessible(page);

	await button(page, "Route sheet").click();
	const pages = await printedPages(page);
	expect(pages[0]).toContain("Charlottesville and Hanover");
	expect(pages.join(" ")).toContain("Total 171.7 NM, needs 150");
	expect(pages.at(-1)).toContain("Navigation log");

	await button(rule, "Read 61.109(a)(5)(ii)").click();
	await expect(
		shown(page, /One solo cross country flight of 150 nautical miles/).first(),
	).toBeInViewport();
};
