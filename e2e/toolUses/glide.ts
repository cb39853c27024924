import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";

export default async (page: Page) => {
	await fillIn(page, { "Height above the ground": "4,000" });
	await expectRows(page, { "Glide range": "6.0 NM" });
};
