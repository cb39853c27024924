import {
	button,
	expect,
	expectAccessible,
	openApp,
	shown,
	switchAirplane,
	tails,
	test,
} from "./support";

const instructor = { role: "instructor" };
const TAKEOFF = "/grade-sheet/pre-solo?maneuver=normal-takeoff";

const field = (page) =>
	page.getByRole("textbox", { name: "Your recitation" }).filter({ visible: true });
const spoken = (page) => page.getByRole("radio", { name: "Spoken" });
const recordings = (page) =>
	page.evaluate(async () => (await (await caches.open("kept-files")).keys()).length);

async function mark(page, verdict) {
	await button(page, "Reveal reference steps").click();
	await button(page, `Mark ${verdict}`).click();
	await expect(button(page, "Reveal reference steps")).toBeVisible();
}

async function recordTwoSeconds(page) {
	await spoken(page).click();
	await button(page, /Record$/).click();
	await expect(shown(page, /^Recording 0:0[2-9]/)).toBeVisible();
}

test("acceptance 12: a student sees no Stan/Eval, by address either", async ({ page }) => {
	await openApp(page, "/study");
	await expect(button(page, /Knowledge Check/)).toBeVisible();
	await expect(page.getByText("Stan/Eval")).toHaveCount(0);
	for (const path of ["/stan-eval", "/grade-sheet/pre-solo", TAKEOFF, "/scenario/fading-power"]) {
		await page.goto(path);
		await expect(shown(page, "There is nothing at this address")).toBeVisible();
		await expect(page.getByText(/Stan\/Eval|Grade sheet|Scenario|Pre-solo/)).toHaveCount(0);
	}
});

test("a typed recitation is compared, marked and counted for its airplane @phone", async ({
	page,
}) => {
	await openApp(page, "/study", instructor);
	await button(page, /Stan\/Eval/).click();
	await expect(shown(page, "0 of 26 complete").first()).toBeVisible();
	await expectAccessible(page);
	await button(page, /Pre-solo check/).click();
	await button(page, /^Normal takeoff/).click();
	await field(page).fill("Full power, <b>rotate</b> at 55.");
	await expect(shown(page, "55 KIAS")).toHaveCount(0);
	await button(page, "Reveal reference steps").click();
	await expect(shown(page, "55 KIAS").first()).toBeVisible();
	await expectAccessible(page);
	await button(page, "Mark complete").click();
	await expect(field(page)).toHaveValue("");
	await expect(shown(page, "Full power, <b>rotate</b> at 55.")).toBeVisible();

	await page.goto("/grade-sheet/pre-solo");
	await expect(shown(page, "1 of 26 complete")).toBeVisible();
	await switchAirplane(page, "PA-28R-201");
	await expect(shown(page, "0 of 26 complete")).toBeVisible();
	await button(page, /^Normal takeoff/).click();
	await button(page, "Reveal reference steps").click();
	await expect(shown(page, "65–75 KIAS").first()).toBeVisible();
	await expect(button(page, "Mark complete")).toBeDisabled();
});

test("typed text outlives another maneuver and a restart", async ({ page }) => {
	await openApp(page, "/grade-sheet/pre-solo", instructor);
	await button(page, /^Normal takeoff/).click();
	await field(page).fill("Lights, camera");
	await button(page, /^Steep turns/).click();
	await expect(field(page)).toHaveValue("");
	await page.goto(TAKEOFF);
	await expect(field(page)).toHaveValue("Lights, camera");
});

test.describe("with the microphone allowed", () => {
	test.use({ permissions: ["microphone"] });

	test("a recording plays after a reload, and is deleted with its recitation", async ({ page }) => {
		await openApp(page, TAKEOFF, instructor);
		await recordTwoSeconds(page);
		await button(page, "Stop recording").click();
		await mark(page, "incomplete");

		await page.reload();
		await button(page, /Play recording/).click();
		await expect(button(page, /Stop playing \(0:01\)/)).toBeVisible();
		await expect(button(page, /Play recording/)).toBeVisible();

		await button(page, "Delete recitation").click();
		await button(page, "Cancel").click();
		expect(await recordings(page)).toBe(1);
		await button(page, "Delete recitation").click();
		await button(page, /^Delete$/).click();
		await expect(shown(page, "Not recited")).toBeVisible();
		await expect.poll(() => recordings(page)).toBe(0);
	});

	test("leaving in mid-recording keeps what was said, until it is discarded", async ({ page }) => {
		await openApp(page, "/grade-sheet/pre-solo", instructor);
		await button(page, /^Normal takeoff/).click();
		await recordTwoSeconds(page);
		await button(page, /^Steep turns/).click();
		await expect.poll(() => recordings(page)).toBe(1);
		await expect(button(page, /Play recording/)).toHaveCount(0);

		// A file that belongs to no recitation or draft is swept away; the draft's is not.
		await page.evaluate(async () =>
			(await caches.open("kept-files")).put("/kept-files/recordings/gone.m4a", new Response("x")),
		);
		await page.goto(TAKEOFF);
		await expect.poll(() => recordings(page)).toBe(1);
		await button(page, /Play recording/).click();
		await expect(button(page, /Stop playing \(0:01\)/)).toBeVisible();
		await button(page, "Discard recording").click();
		await button(page, "Discard recording").last().click();
		await expect.poll(() => recordings(page)).toBe(0);
	});

	test("a device with the record but not the file says where the recording is", async ({
		page,
	}) => {
		await openApp(page, TAKEOFF, instructor);
		await recordTwoSeconds(page);
		await button(page, "Stop recording").click();
		await mark(page, "complete");
		await page.evaluate(() => caches.delete("kept-files"));
		await page.reload();
		await expect(shown(page, "The recording is only on the device that made it.")).toBeVisible();
		await expect(button(page, /Play recording/)).toHaveCount(0);
	});
});

test("with the microphone denied, spoken is disabled and typing works", async ({ page }) => {
	// Granting some permissions denies the rest.
	await page.context().grantPermissions([]);
	await openApp(page, TAKEOFF, instructor);
	await expect(shown(page, /spoken recitation is off/)).toBeVisible();
	await expect(spoken(page)).toBeDisabled();
	await field(page).fill("Rotate at 55.");
	await mark(page, "complete");
	await expect(shown(page, "Rotate at 55.")).toBeVisible();
	await expectAccessible(page);

	await page.context().grantPermissions(["microphone"]);
	await button(page, "Check again").click();
	await expect(spoken(page)).toBeEnabled();
});

test("refusing the microphone at the prompt falls back to typing", async ({ page }) => {
	await openApp(page, TAKEOFF, instructor);
	await spoken(page).click();
	await page.context().grantPermissions([]);
	await button(page, /Record$/).click();
	await expect(spoken(page)).toBeDisabled();
	await expect(field(page)).toBeVisible();
});

test("a scenario's points follow the airplane, and a course not flown in it is closed", async ({
	page,
}) => {
	await openApp(page, "/scenario/fading-power", { ...instructor, tail: tails.C152 });
	await button(page, "Show discussion points").click();
	await expect(shown(page, /full carburetor heat/)).toBeVisible();
	await expectAccessible(page);
	await switchAirplane(page, "C172S");
	await expect(shown(page, /fuel-injected/)).toBeVisible();
	await expect(shown(page, /carburetor heat/)).toHaveCount(0);
	await switchAirplane(page, "PA-28-181");
	await page.goto("/grade-sheet/approaches");
	await expect(shown(page, "Not flown in the PA-28-181")).toBeVisible();
});
