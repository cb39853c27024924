import { once } from "node:events";
import { cpSync, rmSync } from "node:fs";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { publishNextEdition } from "./nextEdition";
import { study, submitSignIn } from "./signIn";
import {
	test as base,
	button,
	expect,
	expectAccessible,
	goOffline,
	openApp,
	shown,
} from "./support";

const wording = { from: "ease back", to: "ease gently back" };

/** A copy of the build on a plain file server, with no API and no fallback page. */
const test = base.extend({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from it
	site: async ({}, use, info) => {
		const root = info.outputPath("site");
		cpSync("dist", root, { recursive: true });
		const { fetch } = new Hono().get("*", serveStatic({ root }));
		const server = serve({ fetch, hostname: "127.0.0.1", port: 0 });
		await once(server, "listening");
		await use({ root, origin: `http://127.0.0.1:${server.address().port}` });
		server.close().closeAllConnections();
		rmSync(root, { recursive: true });
	},
	baseURL: ({ site }, use) => use(site.origin),
});

const tab = (page, name) => page.getByRole("tab", { name }).click();

async function expectTakeoffToSay(page, words) {
	await tab(page, "Procedures");
	await page.getByRole("searchbox").filter({ visible: true }).fill("normal takeoff");
	await button(page, /^Normal takeoff/).click();
	await expect(shown(page, words).first()).toBeVisible();
}

async function openSignals(page) {
	await tab(page, "Tools");
	await shown(page, "Light gun signals").click();
}

async function backedUp(page) {
	await button(page, "Settings").click();
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		button(page, "Back up to a file").click(),
	]);
	await button(page, "Close").click();
	const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
	return JSON.parse(bytes.toString()).records;
}

const keptFiles = (page) =>
	page.evaluate(async () => {
		const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
		const requests = await Promise.all(stores.map((store) => store.keys()));
		return requests.flat().map(({ url }) => url);
	});

async function publishOver(page, site) {
	await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
	await publishNextEdition(site.root, wording);
	await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
	await expect(shown(page, "A new edition is ready")).toBeVisible({ timeout: 60_000 });
}

test.describe("with an offline copy", () => {
	test.use({ serviceWorkers: "allow" });

	test("a new edition leaves the open tab whole, then replaces the old and keeps every record", async ({
		page,
		site,
	}) => {
		await openApp(page);
		await tab(page, "Study");
		await study(page, 2);
		const records = await backedUp(page);
		expect(records).toHaveLength(2);

		await publishOver(page, site);
		const both = await keptFiles(page);
		await expectTakeoffToSay(page, wording.from);
		await expectAccessible(page);
		await openSignals(page);
		await expect(shown(page, "Steady green").first()).toBeVisible();
		await button(page, "Back").click();

		await Promise.all([page.waitForEvent("load"), button(page, "Update now").click()]);
		await goOffline(page);
		await expectTakeoffToSay(page, wording.to);
		await tab(page, "Study");
		await expect(shown(page, "0 due, 18 new")).toBeVisible();
		expect(await backedUp(page)).toEqual(records);
		const schoolFiles = (urls) => urls.filter((url) => /school\.\w+\.db/.test(url));
		expect(schoolFiles(both)).toHaveLength(2);
		expect(schoolFiles(await keptFiles(page))).toEqual([schoolFiles(both)[1]]);
	});

	test("a reload installs an edition that was waiting", async ({ page, site }) => {
		await openApp(page);
		await publishOver(page, site);
		await page.goto("/procedure/normal-takeoff");
		await expect(shown(page, wording.to).first()).toBeVisible();
	});
});

test("without an offline copy, a tab whose build has gone offers a restart", async ({
	page,
	site,
}) => {
	const publishFirst = (route) =>
		publishNextEdition(site.root, wording).then(() => route.continue());
	await page.route(/\/later-\w+\.js$/, publishFirst, { times: 1 });
	await openApp(page);
	await Promise.all([page.waitForEvent("load"), button(page, "Restart the app").click()]);
	await openSignals(page);
	await expect(shown(page, "Steady green").first()).toBeVisible();
});

test("on a plain file server, sign-in says that the server cannot be reached", async ({ page }) => {
	await page.goto("/");
	await button(page, /Sign in/).click();
	await submitSignIn(page, { email: "student@example.com", password: "a long passphrase" });
	await expect(shown(page, "The school's server could not be reached.")).toBeVisible();
});
