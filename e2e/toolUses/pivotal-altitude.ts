import type { Page } from "@playwright/test";
import { expectRows, fillIn } from "@/e2e/forms";

export default async (page: Page) => {
	await fillIn(page, { "Ground speed": "100", "Ground elevation": "200" });
	await expectRows(page, { "Pivotal altitude": "885 ft AGL", "On the altimeter": "1,085 ft MSL" });
};
