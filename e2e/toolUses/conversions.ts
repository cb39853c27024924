import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";

export default async (page: Page) => {
	await fillIn(page, { Amount: "100" });
	await expectRows(page, { "NM to SM": "115.08 SM", "°C to °F": "212.0 °F" });
};
