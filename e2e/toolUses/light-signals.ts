import type { Page } from "@playwright/test";
import { expect } from "../support";

export default async function tryLightSignals(page: Page): Promise<void> {
	const signals = page.getByTestId("signal");
	await expect(signals).toHaveCount(6);
	await expect(signals.filter({ hasText: "Flashing red" })).toContainText(
		/On the ground\s*Taxi clear of runway in use\s*In flight\s*Airport unsafe/,
	);
}
