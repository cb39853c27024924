import {
	button,
	expect,
	expectAccessible,
	front,
	needsSources,
	openApp,
	printedPages,
	shown,
	switchAirplane,
	tails,
	test,
} from "./support";

const chip = (page, name) => front(page, "checkbox", name);
const search = (page, text) =>
	page.getByRole("searchbox", { name: "Search procedures" }).fill(text);

/** A finger on the row, moved `distance` to the left or else held. */
async function touch(page, row, distance) {
	// Each row takes up its gesture after start-up, and the gesture then sets this style.
	await expect(page.locator('[style*="pan-y"]').filter({ has: row })).toBeVisible();
	const box = await row.boundingBox();
	const at = (shift) => [{ x: box.x + box.width - 30 - shift, y: box.y + 20 }];
	const devtools = await page.context().newCDPSession(page);
	await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
	if (distance === 0) await page.waitForTimeout(1200);
	for (let shift = 15; shift <= distance; shift += 15)
		await devtools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(shift) });
	await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("acceptance 2: in a PA-28 the Instrument filter shows no procedures and a C172R/S note @phone", async ({
	page,
}) => {
	await openApp(page);
	await chip(page, /^Instrument/).click();
	await chip(page, /^Private/).click();
	await expect(button(page, /^Unusual attitude recovery/)).toBeVisible();
	await switchAirplane(page, "PA-28-161");
	await expect(shown(page, "No procedures match; clear filters")).toBeVisible();
	await expect(shown(page, "for the C172R/S only")).toBeVisible();
	await expect(chip(page, /^Instrument/)).toHaveText(/^Instrument0$/);
	await button(page, /^Drop certificate/).click();
	await expect(button(page, /^Pilot self-assessment/)).toBeVisible();
});

test("acceptance 3: a swipe shows the quick speeds, and a long press highlights @phone", async ({
	page,
}) => {
	await openApp(page);
	await search(page, "normal takeoff");
	const row = button(page, /^Normal takeoff/);
	await touch(page, row, 150);
	await expect(page.getByRole("group", { name: "Quick speeds for Normal takeoff" })).toContainText(
		"55Vr62Vx74Vy68Vg60–70Approach",
	);
	await expect(shown(page, "ease back to the climb attitude")).toHaveCount(0);
	await page.waitForTimeout(400);
	await touch(page, row, 0);
	await expect(button(page, "Remove the highlight from Normal takeoff")).toBeVisible();
	await search(page, "");
	await chip(page, /^Highlighted/).click();
	await page.reload();
	await expect(shown(page, /^1 procedure$/)).toBeVisible();
	await expectAccessible(page);
	await button(page, "Remove the highlight from Normal takeoff").click();
	await button(page.getByRole("dialog"), "Remove").click();
	await expect(shown(page, "No procedures match")).toBeVisible();
});

test("acceptance 4: three selected procedures make a PDF with the airplane on every page @phone", async ({
	page,
}) => {
	await openApp(page);
	await button(page, /^Select$/).click();
	const titles = ["Normal takeoff", "Steep turns", "Go-around"];
	for (const title of titles) {
		await search(page, title);
		await chip(page, new RegExp(`^${title}`)).click();
	}
	await button(page, "Export PDF").click();
	const pages = await printedPages(page);
	expect(pages.join().match(/Common errors/g)).toHaveLength(3);
	for (const title of titles) expect(pages.join()).toContain(`own handbook. ${title}`);
	for (const text of pages)
		expect(text).toMatch(/C172S N011PR · Revision 1 of .* · Printed .* Sample data/);
	expect(pages[0]).toContain("At 55 KIAS");
});

test("the list can be scrolled to its last procedure, and a filter returns it to the top @phone", async ({
	page,
}) => {
	await openApp(page, "/");
	const count = Number.parseInt(await shown(page, /^\d+ procedures$/).textContent(), 10);
	const rows = page.getByRole("button", { name: /^Quick speeds/ });
	await expect(async () => {
		await rows.last().scrollIntoViewIfNeeded();
		await page.mouse.move(200, 600);
		await page.mouse.wheel(0, 500);
		expect(await rows.count()).toBe(count);
	}).toPass({ intervals: [50] });
	await chip(page, /^Commercial/).click();
	await expect(rows.first()).toBeInViewport();
});

test("filters outlast a restart and a change of airplane, and emergencies ignore them", async ({
	page,
}) => {
	await openApp(page);
	await button(page, "Phase").click();
	await chip(page, /^Takeoff/).click();
	await button(page, "Progress check").click();
	await chip(page, /^Pre-solo check/).click();
	await switchAirplane(page, "C152");
	await page.reload();
	await expect(shown(page, /^3 procedures$/)).toBeVisible();
	await button(page, "Emergencies").click();
	await expect(button(page, /^Rejected takeoff/)).toBeVisible();
	await button(page, "Back to my list").click();
	await expect(shown(page, /^3 procedures$/)).toBeVisible();
});

test("Study these asks about the filtered list, which the study state then filters", async ({
	page,
}) => {
	await openApp(page, "/", { certificate: "commercial" });
	await search(page, "chandelle");
	await button(page, "Study these").click();
	await expect(shown(page, /^C172S · .* · Chandelle/)).toBeVisible();
	await front(page, "radio", /./)
		.or(button(page, /^(I don't know|Show answer)$/))
		.first()
		.click();
	await button(page, /^Easy/).click();
	await expect(button(page, "Undo")).toBeEnabled();
	await button(page, "Back").click();

	await search(page, "");
	await button(page, /^Study state/).click();
	await chip(page, /^Learning/).click();
	await expect(shown(page, /^1 procedure/)).toBeVisible();
	await expect(button(page, /^Chandelle/)).toBeVisible();
});

test("the open procedure survives rotation, chair-flying included", async ({ page }) => {
	await openApp(page);
	await search(page, "normal takeoff");
	await button(page, /^Normal takeoff/).click();
	await button(page, "Chair-fly").click();
	await expect(shown(page, "74 KIAS")).toHaveCount(0);
	await button(page, "Reveal step 1").click();
	await page.setViewportSize({ width: 834, height: 1194 });
	await expect(shown(page, "Confirm fuel selector on BOTH")).toBeVisible();
	await expect(button(page, "Reveal step 2")).toBeVisible();
	await button(page, "Back to the list").click();
	await expect(button(page, /^Normal takeoff/)).toBeVisible();
});

test("a change of airplane offers the comparison @phone", async ({ page }) => {
	await openApp(page);
	await switchAirplane(page, "C172R");
	await button(page, "See what changes").click();
	await expect(shown(page, "74 KIAS → 79 KIAS")).toBeVisible();
	await expectAccessible(page);
	await button(page, /^Normal takeoff/).click();
	await expect(shown(page, "Pitch for Vy, 74 KIAS")).toBeVisible();
	await expect(shown(page, "Pitch for Vy, 79 KIAS")).toBeVisible();
});

test("a procedure has its diagram, figure and rules, and says when it is not for the airplane", async ({
	page,
}) => {
	needsSources("figures", "cfr");
	await openApp(page, "/procedure/normal-takeoff", { tail: tails.Arrow });
	await expect(page.getByRole("img", { name: /Rotate, 65–75 KIAS/ })).toBeVisible();
	await expectAccessible(page);
	await button(page, /^Enlarge: /).click();
	await button(page, "Zoom in").click();
	await expect(button(page, "Zoom out")).toBeEnabled();
	await button(page, "Close").click();
	await page.getByRole("link", { name: "14 CFR 91.103(b)" }).click();
	await expect(shown(page, /Preflight action/).first()).toBeVisible();
	await page.goto("/procedure/ils-approach");
	await expect(shown(page, "It applies to: C172R, C172S")).toBeVisible();
});

test("a failed write is shown, and Retry saves it", async ({ page }) => {
	await page.addInitScript(() => {
		const send = Worker.prototype.postMessage;
		Worker.prototype.postMessage = function (message, ...rest) {
			if (window.diskFull && message?.data?.source === "COMMIT")
				throw new Error("The disk is full.");
			return send.call(this, message, ...rest);
		};
	});
	await openApp(page, "/procedure/normal-takeoff");
	await expect(shown(page, /^New$/)).toBeVisible();
	await page.evaluate("window.diskFull = true");
	await button(page, "Highlight Normal takeoff").click();
	await expect(page.getByRole("alert").filter({ hasText: "was not saved" })).toBeVisible();
	await page.evaluate("window.diskFull = false");
	await button(page, "Retry").click();
	await expect(button(page, "Remove the highlight from Normal takeoff")).toBeVisible();
});
