import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";

export default async (page: Page) => {
	await fillIn(page, { "Runway heading": "010", "Wind from": "330", "Wind speed": "8" });
	await expectRows(page, { Headwind: "6.1 kt", "Crosswind from the left": "5.1 kt" });
};
