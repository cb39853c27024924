import { makeAccount } from "./accounts";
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

/** Each graded question uses up one of the day's 20 new ones. */
const expectGraded = (page, count) => expect(shown(page, `0 due, ${20 - count} new`)).toBeVisible();

const syncNow = (page) =>
	inSettings(page, async () => {
		await Promise.all([page.waitForResponse("**/sync"), button(page, "Sync now").click()]);
		await expect(shown(page, /^Last synced/)).toBeVisible();
	});

const nextUpload = (page) =>
	page.waitForResponse(
		(reply) => reply.url().endsWith("/sync") && reply.request().postDataJSON().changes.length > 0,
	);

test("the first run offers sign-in, and a refusal leaves it signed out @phone", async ({
	page,
}) => {
	const instructor = await makeAccount("instructor");
	await page.goto("/");
	await button(page, /Sign in/).click();
	await expect(shown(page, "Recordings and downloads stay on this device")).toBeVisible();
	await button(page, "Sign in").click();
	await expect(shown(page, "Enter your password.")).toBeVisible();
	await submitSignIn(page, { ...instructor, password: "not the password" });
	await expect(shown(page, /is not right\. Sharing needs sign-in/)).toBeVisible();
	await expectAccessible(page);
	await submitSignIn(page, instructor);
	await expect(shown(page, `Signed in as ${instructor.email}`)).toBeVisible();
	await expect(page.getByRole("radio", { name: "Instructor" })).toBeChecked();
	const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
	expect(stored).not.toMatch(/token|password/);
});

test("reviews and a reset reach a second device, unasked and after a time offline", async ({
	page,
	other,
	context,
}) => {
	const student = await makeAccount("student");
	await openApp(page, "/study");
	await study(page, 2);
	await inSettings(page, () => signIn(page, student));
	await openSignedIn(other, "/study", student);
	await expectGraded(other, 2);

	await Promise.all([nextUpload(other), study(other, 1)]);
	await Promise.all([
		page.waitForResponse("**/sync"),
		page.evaluate(() => document.dispatchEvent(new Event("visibilitychange"))),
	]);
	await expectGraded(page, 3);

	await context.setOffline(true);
	await inSettings(page, async () => {
		await button(page, "Reset study progress").click();
		await button(page, /^Reset$/).click();
		await expect(shown(page, "Sync needs a connection")).toBeVisible();
	});
	await Promise.all([nextUpload(page), context.setOffline(false)]);
	await syncNow(other);
	await expectGraded(other, 0);
});

test("a second account starts empty, and the first one's unsent reviews return with it", async ({
	page,
	other,
}) => {
	const [first, second] = await Promise.all(["student", "student"].map(makeAccount));
	await openSignedIn(page, "/study", first);
	await inSettings(page, () =>
		agreeTo(page, "Sign out").then(() => button(page, /Sign in/).waitFor()),
	);
	await study(page, 2);
	await inSettings(page, () => signIn(page, second));
	await expectGraded(page, 0);

	await page.reload();
	await inSettings(page, () => signIn(page, first));
	await expectGraded(page, 2);
	await openSignedIn(other, "/study", first);
	await expectGraded(other, 2);
});

test("a signed-out account's progress cannot be reset, only erased from this device", async ({
	page,
}) => {
	const student = await makeAccount("student");
	await openSignedIn(page, "/study", student);
	await study(page, 2);
	await inSettings(page, async () => {
		await agreeTo(page, "Sign out");
		await expect(shown(page, `sign in as ${student.email} first`)).toBeVisible();
		await expect(button(page, "Reset study progress")).toBeDisabled();
		await expectAccessible(page);
		await agreeTo(page, "Erase from this device");
		await expect(button(page, "Reset study progress")).toBeEnabled();
		await expect(shown(page, student.email)).toHaveCount(0);
	});
	await expectGraded(page, 0);
	await inSettings(page, () => signIn(page, student));
	await expectGraded(page, 2);
});

test("a new password signs the other device out, and deleting the account erases its records", async ({
	page,
	other,
}) => {
	const student = await makeAccount("student");
	const password = "a brand new passphrase";
	await openSignedIn(page, "/study", student);
	await study(page, 1);
	await openApp(other, "/settings");
	await signIn(other, student);

	await button(page, "Settings").click();
	await button(page, "Change password").click();
	await field(page, "Current password").fill("not the password");
	await field(page, "New password").fill(password);
	await button(page, "Change password").click();
	await expect(shown(page, "The two new passwords differ.")).toBeVisible();
	await field(page, "New password again").fill(password);
	await button(page, "Change password").click();
	await expect(shown(page, "That password is not right.")).toBeVisible();
	await expectAccessible(page);
	await field(page, "Current password").fill(student.password);
	await button(page, "Change password").click();
	await expect(shown(page, "Your password was changed")).toBeVisible();
	await button(other, "Sync now").click();
	await expect(shown(other, "Your sign-in has ended")).toBeVisible();

	await button(page, "Delete account").click();
	await field(page, "Password").fill(password);
	await agreeTo(page, "Delete account");
	await expect(shown(page, "Your account and its records were deleted.")).toBeVisible();
	await button(page, "Close").click();
	await expectGraded(page, 0);
	await button(other, /Sign in/).click();
	await submitSignIn(other, { ...student, password });
	await expect(shown(other, /is not right/)).toBeVisible();
});

test("a backup restores on another device without the server, and other files are refused", async ({
	page,
	other,
}) => {
	const calls = [];
	page.on("request", (request) => request.method() !== "GET" && calls.push(request.url()));
	await openApp(page, "/study");
	await study(page, 2);
	await button(page, "Settings").click();
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		button(page, "Back up to a file").click(),
	]);
	expect(calls).toEqual([]);

	const choose = async (file) => {
		const [chooser] = await Promise.all([
			other.waitForEvent("filechooser"),
			button(other, "Restore").click(),
		]);
		await chooser.setFiles(file);
	};
	await openApp(other, "/study");
	await inSettings(other, async () => {
		await choose({ name: "notes.json", mimeType: "application/json", buffer: Buffer.from("{}") });
		await expect(shown(other, /not a backup.*Nothing was changed/)).toBeVisible();
		await choose(await download.path());
		await expect(shown(other, "Restore this backup?")).toBeVisible();
		await button(other, "Restore").last().click();
		await expect(shown(other, "Restored 2 records.")).toBeVisible();
	});
	await expectGraded(other, 2);
});
