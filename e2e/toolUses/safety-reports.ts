import type { Page } from "@playwright/test";
import { button, expect, shown } from "../support";

export default async function trySafetyReports(page: Page): Promise<void> {
	const absent = shown(page, "NASA safety reports: not in this build");
	await expect(absent.or(shown(page, /^Voluntary and unverified/))).toBeVisible();
	if (await absent.isVisible()) {
		expect(process.env.REQUIRE_SOURCES, "the sources have no asrs/").toBeFalsy();
		await expect(shown(page, /sources\/asrs/)).toBeVisible();
		return;
	}
	await page.getByRole("radio", { name: "KHEF" }).click();
	await expect(shown(page, "2 reports")).toBeVisible();
	const report = page.getByTestId("safety-report").filter({ hasText: "ACN 1717931" });
	await expect(report).toContainText("HEF Airport · VA · Jan 2020");
	await button(report, "Read the report").click();
	await expect(report).toContainText("RNAV approach");

	await page.getByRole("radio", { name: "KRMN" }).click();
	await expect(shown(page, /No report here names KRMN.*Virginia/)).toBeVisible();
	await expect(page.getByTestId("safety-report").first()).toContainText("· VA ·");
}
