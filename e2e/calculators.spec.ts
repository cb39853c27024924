import { button, expect, expectAccessible, openApp, shown, test } from "./support";

test("acceptance 8: 5,000 ft and 30 °C give a density altitude of 8,000 ft @phone", async ({
	page,
}) => {
	await openApp(page, "/tools");
	await button(page, /^Density altitude/).click();
	await page.getByRole("textbox", { name: "Pressure altitude" }).fill("5,000");
	const temperature = page.getByRole("textbox", { name: "Outside air temperature" });
	await temperature.fill("30");
	await expect(shown(page, "8,000 ft")).toBeVisible();
	await temperature.fill("10");
	await button(page, "Change the sign of Outside air temperature").click();
	await expect(shown(page, "3,200 ft")).toBeVisible();
	await expectAccessible(page);
	await temperature.fill("12abc");
	await expect(page.getByRole("alert")).toHaveText("Enter a number.");
	await expect(shown(page, "Result")).toHaveCount(0);
});
