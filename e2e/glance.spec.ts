import { button, expect, expectAccessible, openApp, shown, tails, test } from "./support";

test("an airplane's page leads to its key speeds in large type @phone", async ({ page }) => {
	await openApp(page, `/airplane/${tails.Arrow}`);
	await button(page, "Speeds at a glance").click();
	await expect(page.getByRole("group", { name: "Rotation speed" })).toContainText("65–75 KIAS");
	await expect(page.getByRole("group", { name: "Best rate of climb" })).toContainText(
		/90 KIAS.*gear up/,
	);
	await expect(shown(page, "not of your chosen airplane, N011PR")).toBeVisible();
	await expectAccessible(page);
});

test("the voice link says what Study home shows, with the user's own daily limit", async ({
	page,
}) => {
	await page.addInitScript(() => {
		localStorage.setItem("study", JSON.stringify({ state: { newPerDay: 7 }, version: 0 }));
		window.said = [];
		speechSynthesis.speak = ({ text }) => window.said.push(text);
	});
	const said = () => page.evaluate(() => window.said);
	const sentence = "0 questions are due and 7 are new for the C172S.";
	await openApp(page, "/due");
	await expect.poll(said).toEqual([sentence]);
	await expectAccessible(page);
	await button(page, "Say it again").click();
	await expect.poll(said).toEqual([sentence, sentence]);
	await page.goto("/study");
	await expect(shown(page, "0 due, 7 new")).toBeVisible();
});
