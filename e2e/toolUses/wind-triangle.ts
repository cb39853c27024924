import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";

export default async (page: Page) => {
	await fillIn(page, {
		Course: "360",
		"True airspeed": "100",
		"Wind from": "270",
		"Wind speed": "20",
	});
	await expectRows(page, { Heading: "348°", "Ground speed": "98 kt" });
};
