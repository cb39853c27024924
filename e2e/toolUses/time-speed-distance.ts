import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";

export default async (page: Page) => {
	await fillIn(page, { "Ground speed": "90", Distance: "30" });
	await expectRows(page, { Time: "20.0 min" });
};
