import type { Page } from "@playwright/test";
import { fillIn } from "@/e2e/forms";
import { button, expect, shown } from "@/e2e/support";

export default async (page: Page) => {
	const countdown = page.getByRole("group", { name: "Count down" });
	await fillIn(countdown, { Minutes: "0", Seconds: "2" });
	await expect(countdown.getByRole("timer")).toHaveText("0:02");
	await button(countdown, "Start").click();
	await expect(countdown).toContainText("Time is up");
	await expect(shown(page, "The countdown has ended")).toBeVisible();
	await button(countdown, "Reset").click();
	await expect(shown(page, "The countdown has ended")).toHaveCount(0);
};
