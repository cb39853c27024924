import { makeAccount } from "./accounts";
import { chip, fillIn, group } from "./forms";
import { field, inSettings, openSignedIn, signIn, study, test } from "./signIn";
import {
	button,
	expect,
	expectAccessible,
	front,
	goOffline,
	needsSources,
	openApp,
	printedPages,
	shown,
	switchAirplane,
} from "./support";

needsSources("cfr");

const tab = (page, name) => front(page, "tab", name).click();
const back = (page) => button(page, /^Back$/).click();

async function openProcedure(page, title) {
	await front(page, "searchbox", "Search procedures").fill(title);
	await button(page, new RegExp(`^${title}`))
		.first()
		.click();
	await expect(front(page, "heading", title)).toBeVisible();
}

async function openLongSolo(page) {
	await tab(page, "Tools");
	await button(page, /Approved cross-country routes/).click();
	await chip(page, "Long solo").click();
	await button(page, /KHEF → KCHO → KOFP/).click();
}

test.describe(() => {
	test.use({ serviceWorkers: "allow" });

	test("offline, a student changes airplane, prepares for a check and plans a long solo", async ({
		page,
	}) => {
		await openApp(page);
		await goOffline(page);
		await switchAirplane(page, "C172R");
		await button(page, "See what changes").click();
		await button(page, "Study the differences").click();
		await expect(shown(page, /Differences from the C172S/)).toBeVisible();
		await back(page);
		await back(page);

		await tab(page, "Study");
		await button(page, "Study these: Pre-solo check").click();
		await expect(shown(page, /^C172R · Private/i)).toBeVisible();
		await back(page);

		await tab(page, "Procedures");
		await openProcedure(page, "Traffic pattern");
		for (const [link, landing] of [
			["AIM 4-3-3", /^Traffic Patterns$/],
			[/PA\.III\.B/, /^PA\.III\.B Traffic Patterns$/],
			[/page 8-1/, "Downloads need a connection"],
		]) {
			await front(page, "link", link).click();
			await expect(shown(page, landing).first()).toBeVisible();
			await back(page);
		}
		await button(page, /^Study$/).click();
		const end = shown(page, /^Nothing due; next at /);
		const reveal = front(page, "radiogroup", "Your answer")
			.getByRole("radio")
			.or(button(page, /^(I don't know|Show answer)$/));
		do {
			await expect(shown(page, /· Traffic pattern/)).toBeVisible();
			await reveal.first().click();
			await button(page, /^Easy/).click();
			await expect(button(page, /^Easy/)).toHaveCount(0);
			await expect(end.or(reveal).first()).toBeVisible();
		} while (!(await end.isVisible()));
		await expectAccessible(page);
		await button(page, "Back to Study").click();

		await tab(page, "FAR/AIM");
		await front(page, "searchbox", /^Search/).fill("night currency");
		await button(page, /^Recent flight experience: Pilot in command/).click();
		await expect(shown(page, /three takeoffs and three landings to a full stop/)).toBeInViewport();

		await openLongSolo(page);
		await button(group(page, "Private long solo, Part 61"), /^Read 61\.109/).click();
		await expect(shown(page, /^.*One solo cross country flight of 150/).first()).toBeInViewport();
	});
});

test("an instructor briefs three procedures, reads a report and writes an endorsement", async ({
	page,
	other,
}) => {
	const [instructor, student] = await Promise.all(["instructor", "student"].map(makeAccount));
	await openSignedIn(other, "/study", student);
	await study(other, 2);
	await button(other, /Practice report/).click();
	await button(other, "Export PDF").click();
	expect((await printedPages(other))[0]).toContain(`Student: ${student.email}`);
	await button(other, "Share").click();
	await field(other, "Instructor code").fill(instructor.instructorCode);
	await button(other, "Send report").click();
	await expect(shown(other, /^Sent to .* It can be read/)).toBeVisible();

	await openApp(page, "/", { role: "instructor" });
	await button(page, /^Select$/).click();
	const titles = ["Slow flight", "Power-off stall", "Power-on stall"];
	for (const title of titles) {
		await front(page, "searchbox", "Search procedures").fill(title);
		await front(page, "checkbox", new RegExp(`^${title}`)).click();
	}
	await button(page, "Export PDF").click();
	const briefing = (await printedPages(page)).join();
	for (const title of titles) expect(briefing).toContain(title);

	await tab(page, "Study");
	await inSettings(page, () => signIn(page, instructor));
	await button(page, /Inbox/).click();
	await button(page, student.email).click();
	await expect(shown(page, /^Reviews$/).locator("..")).toHaveText("2Reviews");
	await back(page);
	await back(page);

	await openLongSolo(page);
	await button(page, "Solo cross-country endorsement").click();
	await fillIn(page, {
		"Pilot's name": "Test Q. Pilot",
		"Your name": "Test Signer",
		"Your certificate number": "1234567",
		"Recent experience end date": "5/31/99",
	});
	await field(page, "Date").fill("March 9, 2027");
	await button(page, /^No conditions/).click();
	await expect(page.getByTestId("wording")).toContainText(
		/Test Q\. Pilot.* with landings at KCHO, KOFP, KHEF in a Cessna 172S.* on 03-09-2027.*RE 05-31-2099/s,
	);
	await expect(button(page, /^Copy$/)).toBeEnabled();
});
