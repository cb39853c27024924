import type { Page } from "@playwright/test";
import { expect, shown } from "@/e2e/support";
import { sourcePath } from "@/scripts/shared/paths";

export default async (page: Page) => {
	if (!sourcePath("contractions"))
		return expect(shown(page, /npm run content:fetch/)).toBeVisible();
	const box = page.getByRole("searchbox", { name: "Search by contraction or meaning" });
	const first = page.getByTestId("contraction").first();
	await box.pressSequentially("bkn");
	await expect(first).toContainText(/broken/i);
	await box.fill("tornado");
	await expect(page.getByTestId("contraction").filter({ hasText: "+FC" })).toBeVisible();
};
