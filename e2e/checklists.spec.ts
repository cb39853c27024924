import { execFileSync } from "node:child_process";
import {
	airplaneChip,
	button,
	expect,
	expectAccessible,
	goOffline,
	openApp,
	printedPages,
	shown,
	test,
} from "./support";

const items = (page, options) => page.getByRole("checkbox", options).filter({ visible: true });
const ticked = (page) => items(page, { checked: true });

async function tick(page, count) {
	for (let index = 0; index < count; index++) await items(page).nth(index).click();
	await expect(ticked(page)).toHaveCount(count);
}

test.describe("offline", () => {
	test.use({ serviceWorkers: "allow" });

	test("acceptance 10: five ticks outlast a restart, and Reset clears them @phone", async ({
		page,
	}) => {
		await openApp(page, "/airplane/N011PR");
		await goOffline(page);
		await button(page, "Checklists").click();
		await button(page, /^Preflight/).click();
		await tick(page, 5);
		await expectAccessible(page);

		await page.goto("/checklists/N012PR");
		await button(page, /^Preflight/).click();
		await expect(shown(page, /^0 of \d+ checked/)).toBeVisible();

		await page.goto("/checklists/N011PR");
		await button(page, /^Preflight 5 of/).click();
		await expect(ticked(page)).toHaveCount(5);
		await expect(page.getByRole("progressbar", { name: "Items checked" })).toHaveAttribute(
			"aria-valuenow",
			"5",
		);
		await button(page, /^Reset$/).click();
		await button(page.getByRole("dialog"), "Reset").click();
		await expect(ticked(page)).toHaveCount(0);

		await button(page, "Next: Engine start and taxi").click();
		await expect(items(page, { name: /^Seats/ })).toBeInViewport();
	});

	test("both exports hold the tail's own lists and the sample mark", async ({ page }) => {
		await openApp(page, "/checklist/preflight?tail=N018PR");
		await goOffline(page);
		await button(page, "Send to flight bag").click();
		const download = page.waitForEvent("download");
		await button(page, /^Garmin Pilot/).click();
		const file = await download;
		expect(file.suggestedFilename()).toMatch(/N018PR.*\.gplt$/);
		const json = execFileSync("tar", ["-xzOf", await file.path(), "content.json"]).toString();
		expect(JSON.parse(json).name).toBe("PA-28R-201 N018PR checklists (Sample data)");
		expect(json).toContain("Up, below 107 KIAS");

		await button(page, /^PDF/).click();
		const pages = await printedPages(page);
		for (const text of pages) expect(text).toMatch(/PA-28R-201 N018PR.*Sample data/);
		expect(pages.join(" ")).toContain("Up, below 107 KIAS");
	});
});

test("a checklist shows its own tail's figures, whichever airplane is chosen", async ({ page }) => {
	await openApp(page, "/checklist/descent-and-landing?tail=N043PR", { tail: "N015PR" });
	await expect(airplaneChip(page)).not.toContainText("N043PR");
	await expect(items(page, { name: /^Flaps, abeam/ })).toContainText("10°, below 110 KIAS");
	await expect(shown(page, "are for N043PR, not the airplane chosen")).toBeVisible();
	await expect(shown(page, /^Sample data/)).toBeVisible();
});

test("a screen left open overnight asks whether to resume or start over", async ({ page }) => {
	await page.clock.install();
	await openApp(page, "/checklist/preflight?tail=N011PR");
	await tick(page, 3);
	await page.clock.fastForward("14:00:00");
	await expect(shown(page, "Resume it, or start over?")).toBeVisible();
	await expect(ticked(page)).toHaveCount(0);
	await button(page, "Resume").click();
	await expect(ticked(page)).toHaveCount(3);

	await page.clock.fastForward("03:00:00");
	await page.reload();
	await button(page, "Start over").click();
	await expect(button(page, "Resume")).toBeHidden();
	await expect(shown(page, /^0 of \d+ checked/)).toBeVisible();
});

test("an airplane without checklists says so", async ({ page }) => {
	await openApp(page, "/airplane/N017PR");
	await expect(shown(page, "N017PR has no interactive checklist")).toBeVisible();
	await expect(button(page, "Checklists")).toBeHidden();
});
