import { makeAccount } from "./accounts";
import { fillIn } from "./forms";
import { startSheet } from "./instructorSupport";
import { field, openSignedIn, openToolSignedIn, test } from "./signIn";
import { button, expect, openApp, shown } from "./support";

test("unsaved risk answers outlast a restart, but not the day or another's sign-in", async ({
	page,
}) => {
	const [first, second] = await Promise.all(["student", "student"].map(makeAccount));
	const toAnswer = (count) => expect(shown(page, `${count} items to answer`)).toBeVisible();
	await openToolSignedIn(page, /^Flight risk/i, first);
	await page.getByRole("radio", { name: "IFR", exact: true }).click();
	await page.getByRole("radio", { name: "Yes", exact: true }).first().click();
	await page.reload();
	await toAnswer(18);

	await openToolSignedIn(page, /^Flight risk/i, second);
	await toAnswer(20);
	await openToolSignedIn(page, /^Flight risk/i, first);
	await toAnswer(18);

	await page.clock.setFixedTime(Date.now() + 24 * 3_600_000);
	await page.reload();
	await toAnswer(20);
});

test("an unsaved edit of the minimums outlasts a restart, and counts only once saved", async ({
	page,
}) => {
	await openApp(page, "/tool/minimums");
	await fillIn(page, { "Lowest ceiling": "3000", "Lowest visibility": "5" });
	await page.reload();
	await fillIn(page, { "Strongest wind": "20", "Strongest crosswind": "8" });
	await button(page, "Save").click();
	await button(page, "Edit").click();
	await fillIn(page, { "Lowest ceiling": "1500" });
	await page.reload();
	await expect(page.getByRole("textbox", { name: "Lowest ceiling" })).toHaveValue("1500");
	await expect(shown(page, "Not saved yet")).toBeVisible();
	await button(page, "Cancel").click();
	await expect(shown(page, "3,000 ft AGL")).toBeVisible();
});

test("an open sheet takes in what a sync brings, and the next edit keeps it", async ({
	page,
	other,
}) => {
	const instructor = await makeAccount("instructor");
	const syncUntil = (device, name, value) =>
		expect(async () => {
			for (const one of [page, other])
				await one.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
			await expect(field(device, name)).toHaveValue(value, { timeout: 1000 });
		}).toPass();
	await openToolSignedIn(page, "Flight review", instructor);
	await Promise.all([
		page.waitForResponse((reply) => Boolean(reply.request().postData()?.includes("2027-08-31"))),
		startSheet(page, "Student One"),
	]);
	await openToolSignedIn(other, "Flight review", instructor);
	await button(other, /^Student One/).click();
	await field(other, "Remarks").pressSequentially("Crosswinds next.");
	await syncUntil(page, "Remarks", "Crosswinds next.");

	await field(page, "Name").fill("Student Two");
	await syncUntil(other, "Name", "Student Two");
	await expect(field(other, "Remarks")).toHaveValue("Crosswinds next.");
});

test("a typed code outlasts a change of the report's dates, and a receipt does not", async ({
	page,
}) => {
	const [student, instructor] = await Promise.all(["student", "instructor"].map(makeAccount));
	await openSignedIn(page, "/study", student);
	await button(page, /Practice report/).click();
	await button(page, "Share").click();
	await field(page, "Instructor code").fill(instructor.instructorCode);
	await page.getByRole("radio", { name: /7 days/ }).click();
	await button(page, "Send report").click();
	await expect(shown(page, /It can be read until/)).toBeVisible();
	await page.getByRole("radio", { name: /90 days/ }).click();
	await expect(shown(page, /It can be read until/)).toHaveCount(0);
});
