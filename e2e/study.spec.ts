import { execFileSync } from "node:child_process";
import {
	button,
	expect,
	expectAccessible,
	front,
	openApp,
	printedPages,
	shown,
	switchAirplane,
	tails,
	test,
} from "./support";

const TAKEOFF = "/review?procedures=normal-takeoff";
const prompt = (page) => page.getByTestId("prompt").filter({ visible: true });
const field = (page, name) => front(page, "textbox", name);
const choices = (page) => page.getByRole("radiogroup", { name: "Your answer" }).getByRole("radio");

function questionsOf(model) {
	const command = ["run", "-s", "inspect", "--", "questions", "--airplane", model, "--json"];
	const lines = execFileSync("npm", command, { encoding: "utf8" }).trim().split("\n");
	return lines.map((line) => JSON.parse(line));
}

/** Answers the question in front anyhow, grades it, and returns its prompt. */
async function play(page, grade) {
	const asked = await prompt(page).textContent();
	await choices(page)
		.or(button(page, /^(I don't know|Show answer)$/))
		.first()
		.click();
	await button(page, grade).click();
	await expect(button(page, grade)).toHaveCount(0);
	return asked;
}

async function setLimit(page, limit) {
	await button(page, "Settings").click();
	await field(page, "New questions a day").fill(String(limit));
	await button(page, "Close").click();
}

test("acceptance 5: Again returns in the same session, and the procedure is learning @phone", async ({
	page,
}) => {
	await openApp(page, "/study");
	await expect(shown(page, "0 due, 20 new")).toBeVisible();
	await expect(shown(page, "Pre-solo check")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Start review").click();
	const failed = await play(page, /^Again/);
	let others = 0;
	while ((await prompt(page).textContent()) !== failed) {
		await play(page, /^Easy/);
		expect(++others).toBeLessThan(20);
	}
	await choices(page)
		.or(button(page, /^(I don't know|Show answer)$/))
		.first()
		.click();
	await expectAccessible(page);
	await page.getByRole("link", { name: /^Open .*, step \d+$/ }).click();
	await expect(page).toHaveURL(/\/procedure\/[\w-]+\?step=/);
	await expect(shown(page, /^Learning$/).first()).toBeVisible();
});

test("acceptance 7: seven of ten scores 70% and passes, across a restart", async ({ page }) => {
	const questions = questionsOf("C172S");
	await openApp(page, "/study");
	await button(page, /^Knowledge Check/).click();
	await field(page, "Number of questions").fill("9");
	await expect(button(page, "Start check")).toBeDisabled();
	await field(page, "Number of questions").fill("10");
	await button(page, "Start check").click();
	for (let number = 1; number <= 10; number++) {
		if (number === 5) {
			const before = await prompt(page).textContent();
			await expectAccessible(page);
			await page.goto("/knowledge-check");
			await expect(prompt(page)).toHaveText(before);
		}
		await expect(shown(page, `Question ${number} of 10`)).toBeVisible();
		const asked = await prompt(page).textContent();
		const format = (await choices(page).count()) > 0 ? "choice" : "number";
		const question = questions.find((one) => one.prompt === asked && one.format === format);
		if (question.choices) {
			const name = question.choices.find((choice) => (choice === question.answer) === number <= 7);
			await page.getByRole("radio", { name, exact: true }).click();
		} else {
			await field(page, "Your answer").fill(
				number <= 7 ? /[\d,.]+/.exec(question.answer)[0] : "99999",
			);
		}
		await expect(shown(page, /^(Correct|Not correct)/)).toHaveCount(0);
		await button(page, number < 10 ? /^Next$/ : /^Finish$/).click();
	}
	await expect(shown(page, /^70%$/)).toBeVisible();
	await expect(shown(page, /^Passed$/)).toBeVisible();
	await expect(page.getByRole("link", { name: /^Open .*, step \d+$/ })).toHaveCount(3);
	await expectAccessible(page);
	await switchAirplane(page, "C152");
	await expect(shown(page, /This check is for the C172S/)).toBeVisible();
	await button(page, "New check").click();
	await expect(button(page, "Start check")).toBeEnabled();
	await expect(shown(page, "70% · Passed")).toBeVisible();
});

test("a check can be discarded, and a course that the airplane does not fly has none", async ({
	page,
}) => {
	await openApp(page, "/knowledge-check", { tail: tails.Warrior });
	await button(page, "Start check").click();
	await button(page, "Discard check").click();
	await button(page, "Discard check").last().click();
	await page.getByRole("radio", { name: "Instrument" }).click();
	await expect(shown(page, /no Instrument questions for the PA-28-161/)).toBeVisible();
	await expect(button(page, "Start check")).toBeDisabled();
});

test("each airplane is asked for its own number", async ({ page }) => {
	await openApp(page, TAKEOFF);
	await field(page, "Your answer").fill("55");
	await page.keyboard.press("Enter");
	await expect(page.getByRole("status")).toHaveText(/^Correct55 KIAS/);
	await button(page, /^Easy/).dblclick();
	await expect(prompt(page)).not.toContainText("rotate on a normal takeoff");
	await switchAirplane(page, "C152");
	await field(page, "Your answer").fill("55");
	await button(page, /^Check$/).click();
	await expect(page.getByRole("status")).toContainText("Correct answer: 50 KIAS");
	await page.goto("/report");
	await expect(shown(page, "100% (1 of 1)")).toBeVisible();
});

test("the last card can be undone, the report prints, and a reset clears it", async ({ page }) => {
	await openApp(page, "/study");
	await setLimit(page, 1);
	await button(page, "Start review").click();
	const only = await play(page, /^Easy/);
	await expect(shown(page, /^Nothing due; next at 4:00 AM/)).toBeVisible();
	await button(page, "Undo").click();
	await expect(prompt(page)).toHaveText(only);
	await button(page, /^Again/).click();
	await expect(button(page, /^Again/)).toHaveCount(0);
	await play(page, /^Easy/);
	await button(page, "Back to Study").click();
	await expect(shown(page, /^Nothing due; next at/)).toBeVisible();

	await button(page, /^Practice report/).click();
	await expect(page.getByRole("img", { name: /: 2 reviews$/ })).toBeVisible();
	await expectAccessible(page);
	await button(page, "Export PDF").click();
	expect((await printedPages(page))[0]).toContain("Study days: 1 · Reviews: 2");
	await button(page, /^Back$/).click();

	await button(page, "Settings").click();
	await button(page, "Reset study progress").click();
	await button(page, /^Reset$/).click();
	await button(page, "Close").click();
	await expect(shown(page, "0 due, 1 new")).toBeVisible();
});

test("differences asks only what the known airplane does not share", async ({ page }) => {
	const known = new Set(questionsOf("C152").map(({ id, answer }) => id + answer));
	const shared = questionsOf("C172S").filter(({ id, answer }) => known.has(id + answer));
	await openApp(page, "/study");
	await button(page, /^Airplane differences/).click();
	await button(page.getByRole("dialog"), /^C152 /).click();
	await expect(shown(page, /Differences from the C152/)).toBeVisible();
	for (let count = 0; count < 3; count++) {
		expect(shared.map((question) => question.prompt)).not.toContain(await play(page, /^Easy/));
	}
});
