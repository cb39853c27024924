import {
	airplaneChip,
	button,
	expect,
	expectAccessible,
	goOffline,
	openApp,
	shown,
	test,
} from "./support";

test("a base lists its airplanes, each with its own speeds @phone", async ({ page }) => {
	await openApp(page, "/aircraft");
	await page.getByRole("radio", { name: "Warrenton" }).click();
	await button(page, /^N043PR/).click();
	await expect(shown(page, "110 KIAS")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Use this airplane").click();
	await expect(airplaneChip(page)).toContainText("C172N N043PR");
});

test.describe("offline", () => {
	test.use({ serviceWorkers: "allow" });

	test("acceptance 11: Track says that it needs a connection", async ({ page }) => {
		await openApp(page, "/airplane/N011PR");
		await goOffline(page);
		await button(page, "Track").click();
		await expect(shown(page, "Tracking needs a connection")).toBeVisible();
	});
});
