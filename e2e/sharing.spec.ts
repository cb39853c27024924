import { admin, makeAccount } from "./accounts";
import {
	agreeTo,
	field,
	inSettings,
	openSignedIn,
	signIn,
	study,
	submitSignIn,
	test,
} from "./signIn";
import { button, expect, expectAccessible, openApp, shown } from "./support";

async function send(page, code) {
	await field(page, "Instructor code").fill(code);
	await button(page, "Send report").click();
}

test("acceptance 9: a shared report reaches the instructor's inbox with its review count @phone", async ({
	page,
	other,
}) => {
	const [student, instructor, colleague] = await Promise.all(
		["student", "instructor", "instructor"].map(makeAccount),
	);
	await openApp(other, "/study");
	await inSettings(other, async () => {
		await signIn(other, instructor);
		await expect(shown(other, instructor.instructorCode)).toBeVisible();
		await expectAccessible(other);
	});
	await button(other, /Inbox/).click();
	await expect(shown(other, "No reports yet")).toBeVisible();

	await openApp(page, "/study");
	await study(page, 3);
	await expect(button(page, /Inbox/)).toHaveCount(0);
	await button(page, /Practice report/).click();
	await button(page, "Share").click();
	await expect(shown(page, "Sharing needs sign-in")).toBeVisible();
	await expectAccessible(page);
	await submitSignIn(page, student);
	await send(page, instructor.instructorCode.toLowerCase().replace("-", " "));
	await expect(shown(page, `Sent to ${instructor.instructorCode}. It can be read`)).toBeVisible();
	await expectAccessible(page);

	await button(other, "Refresh").click();
	const card = button(other, student.email);
	await expect(card).toContainText("3 reviews");
	await expectAccessible(other);
	await card.click();
	await expect(other.getByRole("heading", { name: student.email })).toBeVisible();
	await expect(shown(other, /^Reviews$/).locator("..")).toHaveText(/^(3Reviews|Reviews3)$/);
	await expectAccessible(other);

	await button(other, "Back").click();
	await button(other, "Back").click();
	await inSettings(other, async () => {
		await agreeTo(other, "Sign out");
		await signIn(other, colleague);
	});
	await button(other, /Inbox/).click();
	await expect(shown(other, "No reports yet")).toBeVisible();
});

test("each failure to share says what to do, and a retry after a lost reply makes one report", async ({
	page,
	other,
	context,
}) => {
	const [student, instructor] = await Promise.all(["student", "instructor"].map(makeAccount));
	await openSignedIn(page, "/study", student);
	// Otherwise a sync could be the first to find that the sign-in has lapsed.
	await page.route("**/sync", (route) => route.abort());
	await button(page, /Practice report/).click();
	await button(page, "Share").click();
	await send(page, "nope");
	await expect(shown(page, "Code not valid or expired")).toBeVisible();

	await context.setOffline(true);
	await send(page, instructor.instructorCode);
	await expect(shown(page, "Sharing needs a connection")).toBeVisible();
	await context.setOffline(false);

	const { promise: delivered, resolve } = deferred();
	await page.route("**/reports", async (route) => resolve({ route, reply: await route.fetch() }), {
		times: 1,
	});
	await button(page, "Retry").click();
	const { route, reply } = await delivered;
	expect(reply.ok()).toBe(true);
	await expect(button(page, "Sending")).toBeDisabled();
	await route.abort();
	await button(page, "Retry").click();
	await expect(shown(page, /It can be read until/)).toBeVisible();

	await admin(["reset-password", student.email], student.password);
	await button(page, "Send report").click();
	await expect(shown(page, "Code not valid or expired")).toBeVisible();
	await button(page, "Sign in").click();
	await submitSignIn(page, student);
	await expect(field(page, "Instructor code")).toHaveValue(instructor.instructorCode);

	await openApp(other, "/inbox", { role: "instructor" });
	await submitSignIn(other, instructor);
	await expect(button(other, student.email)).toHaveCount(1);
});

function deferred() {
	let resolve = (_value) => {};
	const promise = new Promise((done) => {
		resolve = done;
	});
	return { promise, resolve };
}

test("a student cannot open the inbox by its address", async ({ page }) => {
	for (const path of ["/inbox", "/shared-report/any"]) {
		await openApp(page, path);
		await expect(shown(page, "There is nothing at this address")).toBeVisible();
	}
});

test("rule notices are listed without sign-in, and need a connection @phone", async ({
	page,
	context,
}) => {
	const title = `A <b>notice</b> of ${Date.now()}`;
	await admin(["add-notice", "--title", title, "--url", "https://school.test/notice"]);
	await openApp(page, "/library");
	await button(page, /Recent rule notices/).click();
	await expect(page.getByRole("link", { name: title })).toBeVisible();
	await expectAccessible(page);
	await context.setOffline(true);
	await expect(shown(page, "Needs a connection")).toBeVisible();
	await context.setOffline(false);
	await expect(page.getByRole("link", { name: title })).toBeVisible();
});
