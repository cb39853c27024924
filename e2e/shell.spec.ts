import {
	airplaneChip,
	button,
	expect,
	expectAccessible,
	goOffline,
	openApp,
	shown,
	switchAirplane,
	test,
} from "./support";

test("acceptance 1: a fresh install shows Normal takeoff with the C172S's rotation speed @phone", async ({
	page,
}) => {
	await page.goto("/");
	await page.getByRole("radio", { name: "Student" }).click();
	await expectAccessible(page);
	await button(page, "Next").click();
	await page.getByRole("radio", { name: "Private" }).click();
	await button(page, "Next").click();
	await expect(button(page, "Start")).toBeDisabled();
	await button(page, /^C172S /).click();
	await button(page, "Start").click();
	await page.getByRole("searchbox").fill("normal takeoff");
	await button(page, /^Normal takeoff/).click();
	await expect(shown(page, "At 55 KIAS, ease back")).toBeVisible();
	await expect(shown(page, "Sample data.").last()).toBeVisible();
});

test("Vy is 74 in the C172S and 79 in the C172R, and a tap says where it comes from @phone", async ({
	page,
}) => {
	await openApp(page, "/procedure/normal-takeoff");
	await expect(shown(page, "Pitch for Vy, 74 KIAS")).toBeVisible();
	await switchAirplane(page, "C172R");
	await shown(page, "Pitch for Vy, 79 KIAS").getByRole("link").click();
	await expect(page.getByRole("dialog")).toContainText("Maximum weight, sea level, flaps up");
	await expect(page.getByRole("dialog")).toContainText("Seen in the airplane's handbook");
	await expectAccessible(page);
});

test("the build's own fonts are used", async ({ page }) => {
	await openApp(page, "/");
	const loaded = () =>
		page.evaluate(() =>
			[...document.fonts].filter(({ status }) => status === "loaded").map(({ family }) => family),
		);
	await expect.poll(loaded).toEqual(expect.arrayContaining(["Inter_400Regular", "Ionicons"]));
});

test("settings survive a restart, and show the editions and the disclaimer", async ({ page }) => {
	await openApp(page);
	await button(page, "Settings").click();
	await page.getByRole("radio", { name: "Dark" }).click();
	await page.reload();
	await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
	await expect(shown(page, "Revision 1 of Jan 6, 2027")).toBeVisible();
	await expect(shown(page, "does not replace instruction")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Close").click();
	await expect(page.getByRole("heading", { name: "Procedures", level: 1 })).toBeVisible();
});

test("an airplane that has left the fleet is not replaced by another in silence", async ({
	page,
}) => {
	await page.addInitScript(() =>
		localStorage.setItem("preferences", JSON.stringify({ state: { tail: "N099PR" }, version: 0 })),
	);
	await page.goto("/procedure/normal-takeoff");
	await expect(shown(page, "N099PR is no longer in the fleet")).toBeVisible();
	await expect(airplaneChip(page)).toHaveCount(0);
});

test("a second tab says that the records are in use, then takes over", async ({
	page,
	context,
}) => {
	await openApp(page);
	const second = await context.newPage();
	await second.goto("/");
	await expect(shown(second, "open in another tab")).toBeVisible();
	await page.close();
	await expect(shown(second, "open in another tab")).toHaveCount(0);
});

test.describe("offline", () => {
	test.use({ serviceWorkers: "allow" });

	test("after one visit, a deep link opens with no network", async ({ page }) => {
		await openApp(page);
		await goOffline(page);
		await page.goto("/procedure/normal-takeoff");
		await expect(shown(page, "At 55 KIAS, ease back")).toBeVisible();
	});
});
