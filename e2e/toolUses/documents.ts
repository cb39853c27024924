import type { Page } from "@playwright/test";
import { chip } from "@/e2e/forms";
import { expect, shown } from "@/e2e/support";
import { documentText } from "@/i18n/documents";

export default async (page: Page) => {
	await expect(shown(page, "Downloads need a connection")).toBeVisible();
	await chip(page, documentText.onlyKept).click();
	await expect(shown(page, documentText.noneKept)).toBeVisible();
};
