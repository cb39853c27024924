import { execFileSync } from "node:child_process";
import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { sourcePath } from "@/scripts/shared/paths";

export { expect };

/** Fails any test in which the app throws. */
export const test = base.extend({
	page: async ({ page }, use) => {
		const errors = [];
		page.on("pageerror", (error) => errors.push(error.message));
		await use(page);
		expect(errors).toEqual([]);
	},
});

/** Skips the test, or the file, that lacks these folders. Under REQUIRE_SOURCES it runs, and so fails. */
export function needsSources(...folders) {
	const absent = folders.filter((folder) => !sourcePath(folder));
	test.skip(absent.length > 0 && !process.env.REQUIRE_SOURCES, `The sources lack ${absent}.`);
}

export const tails = {
	C172S: "N011PR",
	C172R: "N013PR",
	C152: "N014PR",
	C172N: "N015PR",
	Warrior: "N016PR",
	Archer: "N017PR",
	Arrow: "N018PR",
};

/** Opens the app as someone who has been through the first run. */
export async function openApp(page, path = "/", preferences = {}) {
	const state = {
		role: "student",
		certificate: "private",
		tail: tails.C172S,
		theme: "system",
		...preferences,
	};
	await page.addInitScript(
		(stored) => {
			if (!localStorage.getItem("preferences")) localStorage.setItem("preferences", stored);
		},
		JSON.stringify({ state, version: 0 }),
	);
	await page.goto(path);
	await expect(airplaneChip(page)).toBeVisible();
}

/** What has that role and name on the screen in front. */
export const front = (scope, role, name) =>
	scope.getByRole(role, { name }).filter({ visible: true });

export const button = (scope, name) => front(scope, "button", name);

/** Text on the screen in front: the router keeps earlier screens in the page. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export const airplaneChip = (page) => button(page, /^Airplane: /).last();

export async function switchAirplane(page, model) {
	await airplaneChip(page).click();
	await button(page.getByRole("dialog"), new RegExp(`^${model} `)).click();
	await expect(airplaneChip(page)).toContainText(model);
}

/** Cuts the network and reloads. The test needs `test.use({ serviceWorkers: "allow" })`. */
export async function goOffline(page) {
	await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
	await page.context().setOffline(true);
	await page.reload();
	await expect(airplaneChip(page)).toBeVisible();
}

/** The text of each page of the PDF that the app has just sent to the print dialog. */
export async function printedPages(page) {
	const markup = await page.locator("iframe#printout").getAttribute("srcdoc");
	const sheet = await page.context().newPage();
	await sheet.setContent(markup);
	const pdf = await sheet.pdf();
	await sheet.close();
	const text = execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8" });
	return text
		.split("\f")
		.slice(0, -1)
		.map((onePage) => onePage.replace(/\s+/g, " "));
}

export async function expectAccessible(page) {
	// Text that is still fading in has less contrast than it ends with.
	await page.waitForFunction(() =>
		document.getAnimations().every(({ animationName }) => animationName !== "entrance"),
	);
	const { violations } = await new AxeBuilder({ page }).exclude("#printout").analyze();
	const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
	expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
