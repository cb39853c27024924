import { test as base, button, expect, openApp, shown } from "./support";

export const field = (page, name) =>
	page.getByLabel(name, { exact: true }).filter({ visible: true });

/** `other` is a second browser with storage of its own. */
export const test = base.extend({
	other: async ({ browser, baseURL, viewport }, use) => {
		const context = await browser.newContext({ baseURL, viewport, serviceWorkers: "block" });
		await use(await context.newPage());
		await context.close();
	},
});

export async function submitSignIn(page, { email, password }) {
	await field(page, "Email").fill(email);
	await field(page, "Password").fill(password);
	await field(page, "Password").press("Enter");
}

/** From the Settings screen, until the first sync has ended. */
export async function signIn(page, account) {
	await button(page, /Sign in/).click();
	await submitSignIn(page, account);
	await expect(shown(page, /^Last synced/)).toBeVisible();
}

export async function openSignedIn(page, path, account) {
	await openApp(page, path);
	await inSettings(page, () => signIn(page, account));
}

export async function inSettings(page, work) {
	await button(page, "Settings").click();
	await work();
	await button(page, "Close").click();
}

export async function agreeTo(page, label) {
	await button(page, label).click();
	await button(page.getByRole("dialog").or(page.getByRole("alertdialog")).last(), label).click();
}

/** Grades `count` questions, from the Study tab and back to it. */
export async function study(page, count) {
	await button(page, "Start review").click();
	for (let done = 0; done < count; done++) {
		const choices = page.getByRole("radiogroup", { name: "Your answer" }).getByRole("radio");
		await choices
			.or(button(page, /^(I don't know|Show answer)$/))
			.first()
			.click();
		await button(page, /^Easy/).click();
		await expect(button(page, /^Easy/)).toHaveCount(0);
	}
	await button(page, "Back").click();
}

/** Signs in on a fresh page, and then opens a tool from the Tools tab. */
export async function openToolSignedIn(page, title, account) {
	await openSignedIn(page, "/tools", account);
	await shown(page, title).first().click();
}
