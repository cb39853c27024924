import { readFileSync } from "node:fs";
import {
	button,
	expect,
	expectAccessible,
	goOffline,
	openApp,
	printedPages,
	shown,
	tails,
	test,
} from "./support";

const chip = (page, name) => page.getByRole("checkbox", { name, exact: true });
const group = (page, name) =>
	page.getByRole("group", { name, exact: true }).filter({ visible: true });

test.describe("offline", () => {
	test.use({ serviceWorkers: "allow" });

	test("find a long solo from Manassas, export its sheet and open its rule @phone", async ({
		page,
	}) => {
		await openApp(page, "/tools");
		await goOffline(page);
		await button(page, /^Routes/).click();
		await expect(page.getByRole("radio", { name: "Manassas" })).toBeChecked();
		await chip(page, "Long solo").click();
		await chip(page, "Part 61").click();
		await expect(shown(page, "2 of 15 routes")).toBeVisible();
		await expectAccessible(page);
		await button(page, /KHEF → KCHO → KOFP/).click();
		const rule = group(page, "Private long solo, Part 61");
		await expect(rule).toContainText("Total 171.7 NM, needs 150");
		await expect(shown(page, "Not for navigation")).toBeVisible();
		await expect(group(page, "KHEF → over KHWY")).toContainText("Never squawk 1200");
		await expect(group(page, "KCHO → KOFP")).not.toContainText("SFRA");
		await expectAccessible(page);

		await button(page, "Route sheet").click();
		const pages = await printedPages(page);
		expect(pages[0]).toContain("Charlottesville and Hanover");
		expect(pages.join(" ")).toContain("Total 171.7 NM, needs 150");
		expect(pages.at(-1)).toContain("Navigation log");

		await button(rule, "Read 61.109(a)(5)(ii)").click();
		await expect(
			shown(page, /One solo cross country flight of 150 nautical miles/).first(),
		).toBeInViewport();
	});
});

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
