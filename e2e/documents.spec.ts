import { readFileSync } from "node:fs";
import { PDFDocument, PDFName, PDFString } from "pdf-lib";
import { numberedChapter, stockDocuments } from "../testing/documents";
import { makeAccount } from "./accounts";
import { startDocumentServer } from "./documentServer";
import { agreeTo, inSettings, openToolSignedIn } from "./signIn";
import {
	test as base,
	button,
	expect,
	expectAccessible,
	front,
	goOffline,
	openApp,
	shown,
} from "./support";

/** Two unnumbered pages of front matter, then 10-1 to 10-12, as a whole handbook declares them. */
async function wholeBook() {
	const pdf = await PDFDocument.load(await numberedChapter(10));
	pdf.insertPage(0);
	pdf.insertPage(0);
	const Nums = [0, { S: "r" }, 2, { S: "D", P: PDFString.of("10-") }];
	pdf.catalog.set(PDFName.of("PageLabels"), pdf.context.obj({ Nums }));
	return pdf.save();
}

const test = base.extend({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from it
	server: async ({}, use, info) => {
		const folder = info.outputPath("documents");
		const chapter = await numberedChapter(6, 12, 2e6);
		stockDocuments(folder, { "afh-6": chapter, ifh: await wholeBook() });
		const server = await startDocumentServer(folder);
		await use({ ...server, folder, chapter });
		server.stop();
	},
	baseURL: ({ server }, use) => use(server.origin),
});

const row = (page, id = "afh-6") => page.getByTestId(`document-${id}`).filter({ visible: true });
const link = (page, name) => front(page, "link", name);
const sheet = (page) => page.locator("section:has(canvas)").filter({ visible: true });
const expectPage = (page, printed) => expect(sheet(page)).toHaveText(`Printed page ${printed}`);
const download = (page) => button(row(page), /^Download /).click();

test.describe(() => {
	test.use({ serviceWorkers: "allow" });

	test("a handbook link downloads its chapter, and opens at its page offline @phone", async ({
		page,
	}) => {
		await openApp(page, "/procedure/normal-takeoff");
		await link(page, /page 6-3 · Download to read/).click();
		await download(page);
		await expectPage(page, "6-3");
		await button(page, "Back").click();

		await goOffline(page);
		await link(page, /page 6-10$/).click();
		await expectPage(page, "6-10");
		const canvas = sheet(page).locator("canvas");
		const inked = await canvas.evaluate((drawn) =>
			drawn.getContext("2d").getImageData(0, 0, drawn.width, drawn.height).data.includes(0),
		);
		expect(inked).toBe(true);
		await expectAccessible(page);

		await button(page, "Next page").click();
		await expectPage(page, "6-11");
		await page.getByLabel("Go to page").fill("6-40");
		await page.keyboard.press("Enter");
		await expect(shown(page, "Page 6-40 was not found in this copy.")).toBeVisible();
		await page.getByLabel("Go to page").fill("2");
		await page.keyboard.press("Enter");
		await button(page, "Previous page").click();
		await expectPage(page, "6-1");
		const { width } = await canvas.boundingBox();
		await button(page, "Zoom in").click();
		await expect.poll(async () => (await canvas.boundingBox())?.width).toBeCloseTo(width * 1.5);

		await page.goto("/tool/documents");
		await expect(shown(page, "Downloads need a connection")).toBeVisible();
		await expect(row(page)).toContainText("Takeoffs and Departure Climbs");
		await page.goto("/document/afh-9?page=9-2");
		await expect(shown(page, "Airplane Flying Handbook, chapter 9")).toBeVisible();
		await expect(shown(page, "Downloads need a connection")).toBeVisible();
	});
});

test("a whole handbook opens by its page labels, and a lacking chapter says so", async ({
	page,
}) => {
	await openApp(page, "/procedure/holding");
	await link(page, /page 10-11/).click();
	await button(row(page, "ifh"), /^Download /).click();
	await expectPage(page, "10-11");
	await expect(page.getByLabel("Go to page")).toHaveValue("13");
	await page.goto("/document/afh-9?page=9-2");
	await expect(shown(page, "Not on the school's server")).toBeVisible();
});

test("a download cut off midway fails, a damaged one too, and Retry succeeds", async ({
	page,
	server,
}) => {
	await openApp(page, "/tool/documents");
	let cut: () => void;
	server.spoilNextDownload((bytes, response) => {
		response.write(bytes.subarray(0, 1e6));
		cut = () => response.destroy();
	});
	await download(page);
	await expect(row(page).getByRole("progressbar")).toHaveAttribute("aria-valuenow", "1000000");
	await expectAccessible(page);
	cut();
	await expect(row(page)).toContainText("Failed. The download was interrupted.");

	server.spoilNextDownload((bytes, response) => response.end(bytes.fill(0, 5000, 5100)));
	await button(row(page), /^Retry /).click();
	await expect(row(page)).toContainText("Failed. The file arrived damaged.");
	await expect(row(page).getByRole("link")).toHaveCount(0);

	await button(row(page), /^Retry /).click();
	await link(row(page), /Downloaded · 2.0 MB/).click();
	await expectPage(page, "6-1");
	const saving = page.waitForEvent("download");
	await button(page, "Open in another app").click();
	expect(readFileSync(await (await saving).path()).equals(server.chapter)).toBe(true);
});

test("cancelling or closing the app midway keeps nothing", async ({ page, server }) => {
	await openApp(page, "/tool/documents");
	for (const leave of [() => button(row(page), /^Cancel /).click(), () => page.reload()]) {
		server.spoilNextDownload((bytes, response) => response.write(bytes.subarray(0, 1e6)));
		await download(page);
		await expect(row(page)).toContainText("1.0 MB of 2.0 MB");
		await leave();
		await expect(button(row(page), /^Download /)).toBeVisible();
	}
	await page.goto("/settings");
	await expect(link(page, /Storage used 0 documents/)).toBeVisible();
});

test("low storage warns first, Settings counts the download, and deleting confirms", async ({
	page,
}) => {
	await page.addInitScript(() => {
		navigator.storage.estimate = async () => ({ quota: 100e6, usage: 50e6 });
	});
	await openApp(page, "/tool/documents");
	const dialog = page.getByRole("alertdialog").or(page.getByRole("dialog")).last();
	await download(page);
	await expect(dialog).toContainText("This download takes 2.0 MB, and 50.0 MB is free.");
	await button(dialog, "Cancel").click();
	await download(page);
	await button(dialog, "Download anyway").click();
	await expect(row(page)).toContainText("Downloaded");

	await page.goto("/settings");
	await link(page, /Storage used 1 document.* 2.0 MB/).click();
	await button(row(page), /^Delete /).click();
	await button(dialog, "Cancel").click();
	await button(row(page), /^Delete /).click();
	await button(dialog, "Delete").click();
	await expect(button(row(page), /^Download /)).toBeVisible();
	await button(page, "Back").click();
	await expect(link(page, /Storage used 0 documents.* 0 KB/)).toBeVisible();
});

test("a newer copy is offered, and a failed update keeps the old one", async ({ page, server }) => {
	await openApp(page, "/tool/documents");
	await download(page);
	await expect(row(page)).toContainText("Downloaded");
	stockDocuments(server.folder, { "afh-6": await numberedChapter(6, 20) });
	await page.reload();
	server.spoilNextDownload((bytes, response) => response.end(bytes.fill(0, 500, 600)));
	await button(row(page), /^Update /).click();
	await expect(row(page)).toContainText("Failed.");
	await link(row(page), /A newer copy/).click();
	await expect(shown(page, "of 12")).toBeVisible();
	await button(page, "Go to Documents").click();
	await button(row(page), /^Retry /).click();
	await link(row(page), /Downloaded/).click();
	await expect(shown(page, "of 20")).toBeVisible();
});

test("an open document turns into the newer copy when that arrives", async ({ page, server }) => {
	await openApp(page, "/tool/documents");
	await download(page);
	await expect(row(page)).toContainText("Downloaded");
	stockDocuments(server.folder, { "afh-6": await numberedChapter(6, 20) });
	await page.reload();
	const held = new Promise((resolve) =>
		server.spoilNextDownload((bytes, response) => resolve(() => response.end(bytes))),
	);
	await button(row(page), /^Update /).click();
	await front(row(page), "link", /./).click();
	await expect(shown(page, "of 12")).toBeVisible();
	(await held)();
	await expect(shown(page, "of 20")).toBeVisible();
});

test("a PDF from the device opens, and a file that is none says so", async ({ page }) => {
	await openApp(page, "/tool/documents");
	const pick = async (buffer) => {
		const choosing = page.waitForEvent("filechooser");
		await button(page, "Open a PDF").click();
		await (await choosing).setFiles({ name: "My notes.pdf", mimeType: "application/pdf", buffer });
	};
	await pick(await numberedChapter(3));
	await expectPage(page, "3-1");
	await expect(shown(page, "My notes")).toBeVisible();
	for (const content of ["Not a PDF", ""]) {
		await button(page, "Back").click();
		await pick(Buffer.from(content));
		await expect(shown(page, "This file cannot be shown here")).toBeVisible();
	}
});

test("the school's own documents need sign-in, outlast a reload, and leave with their reader", async ({
	page,
}) => {
	const { email, password } = await makeAccount("student");
	const welcome = row(page, "school-student-welcome");
	await openApp(page, "/tool/documents");
	await button(page, "Sign in").click();
	await expect(page.getByTestId("document-school-student-welcome")).toHaveCount(0);
	await button(page, /^Sign in/).click();
	await page.getByLabel("Email").fill(email);
	await page.getByLabel("Password", { exact: true }).fill(password);
	await page.keyboard.press("Enter");
	await expect(shown(page, email)).toBeVisible();
	await button(page, "Close").click();
	await button(welcome, /^Download /).click();
	await expect(welcome).toContainText("Downloaded");
	await page.reload();
	await link(welcome, /Welcome to new students/).click();
	await expect(sheet(page)).toContainText("Before your first lesson");

	await openToolSignedIn(page, /^Documents$/, { email, password });
	await expect(welcome).toContainText("Downloaded");
	await download(page);
	await expect(row(page)).toContainText("Downloaded");

	await openToolSignedIn(page, /^Documents$/, await makeAccount("student"));
	await button(welcome, /^Download /).click();
	await expect(welcome).toContainText("Downloaded");
	await button(page, "Back").click();
	await inSettings(page, async () => {
		await agreeTo(page, "Sign out");
		await expect(shown(page, /^1 document/)).toBeVisible();
	});
	await shown(page, /^Documents$/).click();
	await expect(welcome).toHaveCount(0);
	await expect(row(page)).toContainText("Downloaded");
});
