import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";

export default async (page: Page) => {
	await fillIn(page, {
		"Height to lose": "4,000",
		"Rate of descent": "500",
		"Ground speed": "120",
	});
	await expectRows(page, { "Start down at": "16.0 NM", Time: "8.0 min" });
};
