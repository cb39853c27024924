import { button, expect, front, openApp, shown, tails, test } from "./support";

const START = new Date("2027-03-02T14:00:00Z").getTime();
const minutesIn = (page, minutes) => page.clock.setFixedTime(START + minutes * 60_000);
const card = (page, name) => front(page, "group", name);

/** As a browser does when its tab is hidden and shown again. */
function setVisibility(page, value) {
	return page.evaluate((state) => {
		Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
		document.dispatchEvent(new Event("visibilitychange"));
	}, value);
}

test("timers stay right across the background and a restart, and alert on any screen", async ({
	page,
}) => {
	await minutesIn(page, 0);
	await openApp(page, "/tool/timers", { tail: tails.Warrior });
	const [up, fuel] = [card(page, "Count up"), card(page, "Fuel tank")];
	await button(up, "Start").click();
	await button(fuel, "Start").click();

	await setVisibility(page, "hidden");
	await minutesIn(page, 34);
	await setVisibility(page, "visible");
	await expect(up.getByRole("timer")).toHaveText("34:00");
	await expect(fuel.getByRole("timer")).toHaveText("+4:00");
	await expect(page.getByRole("alert")).toContainText("switch to the right tank");
	await button(fuel, "I switched to the right tank").click();
	await expect(page.getByRole("alert")).toHaveCount(0);

	await minutesIn(page, 65);
	await page.goto("/study");
	await expect(shown(page, "Time to switch to the left tank")).toBeVisible();
	await button(page, "Open timers").click();
	await expect(up.getByRole("timer")).toHaveText("1:05:00");
	await expect(fuel).toContainText("34:00Left tank31:00Right tank");

	await button(up, "Reset").click();
	await button(page.getByRole("dialog"), "Reset").click();
	await expect(up.getByRole("timer")).toHaveText("0:00");
});

test("the screen is kept awake only while a timer runs", async ({ page }) => {
	// Headless Chromium refuses real wake locks.
	await page.addInitScript(() => {
		window.locksHeld = 0;
		navigator.wakeLock.request = async () => {
			window.locksHeld += 1;
			return { release: () => window.locksHeld-- };
		};
	});
	const expectLocks = (count) =>
		expect.poll(() => page.evaluate(() => window.locksHeld)).toBe(count);
	await openApp(page, "/tool/timers");
	const up = card(page, "Count up");
	await button(up, "Start").click();
	await expectLocks(1);
	await setVisibility(page, "hidden");
	await expectLocks(0);
	await setVisibility(page, "visible");
	await expectLocks(1);
	await button(up, "Pause").click();
	await expectLocks(0);
});
