import { readFileSync } from "node:fs";
import { chip, group } from "./forms";
import {
	button,
	expect,
	expectAccessible,
	openApp,
	printedPages,
	shown,
	tails,
	test,
} from "./support";

test("a route reverses, takes a wind, exports and offers the same credit elsewhere", async ({
	page,
}) => {
	await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
	await openApp(page, "/route/hef-cho-ofp");
	await chip(page, "Reverse direction").click();
	await page.getByLabel("Wind from").fill("300");
	await expect(shown(page, "Enter 0 to 200")).toBeVisible();
	await page.getByLabel("Wind speed").fill("20");
	await expect(group(page, "KOFP → KCHO")).toContainText("95Ground kt");
	await button(page, "Copy route").click();
	await expect(shown(page, "Copied: KHEF KCJR KOFP KCHO KHWY KHEF")).toBeVisible();
	const download = page.waitForEvent("download");
	await button(page, "Send .fpl file").click();
	expect(readFileSync(await (await download).path(), "utf8")).toContain(
		"<route-name>KHEF KOFP KCHO KHEF</route-name>",
	);
	await button(page, /KHEF → KCBE → KHGR/).click();
	await expect(page).toHaveURL(/hef-cbe-hgr/);
});

test("a suspended route says so in the list, on its page and on its sheet; favorites are kept", async ({
	page,
}) => {
	await openApp(page, "/tool/routes?base=KJYO");
	await page.getByRole("searchbox").fill("dmw");
	await button(page, "Add Westminster to favorites").click();
	await expect(button(page, "Remove Westminster from favorites")).toBeVisible();
	await page.reload();
	await chip(page, "Favorites").click();
	await button(page, /KJYO → KDMW.*Suspended/).click();
	await expect(shown(page, "Suspended: do not fly this route")).toBeVisible();
	await button(page, "Route sheet").click();
	for (const text of await printedPages(page)) expect(text).toContain("Suspended");
});

test("Check a route gives verdicts, names an unknown code and approves nothing", async ({
	page,
}) => {
	await openApp(page, "/route/check", { tail: tails.C152 });
	const field = page.getByLabel("Airports, in order");
	await field.fill("hef cho shd hef");
	await expect(group(page, "Private long solo, Part 61")).toContainText(
		"Total 149.2 NM, needs 150: not met; marginal",
	);
	await expect(shown(page, "School approved")).toHaveCount(0);
	await field.fill("hef qqq hef");
	await expect(shown(page, "Unknown airport code: QQQ")).toBeVisible();
	await field.fill("hef esn hef");
	await expect(page.getByRole("alert").first()).toContainText("Crosses FRZ");
	await field.fill("hef roa hef");
	await expect(shown(page, /cannot fly this with its reserve/)).toBeVisible();
	await chip(page, "Refuel at KROA").click();
	await expect(shown(page, /cannot fly this with its reserve/)).toHaveCount(0);
	await expectAccessible(page);
});

test("the airplane's own base starts in sight, though it is the last @phone", async ({ page }) => {
	await openApp(page, "/tool/routes", { tail: "N051PR" });
	await expect(page.getByRole("radio", { name: "Winchester", checked: true })).toBeInViewport({
		ratio: 1,
	});
});
