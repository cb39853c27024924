import { makeAccount } from "./accounts";
import { expect, openApp, test } from "./support";

test.use({ serviceWorkers: "allow" });

test("the service worker leaves the API's addresses to the server", async ({ page, request }) => {
	const account = await makeAccount("instructor");
	const session = await (await request.post("/auth/session", { data: account })).json();
	expect(session.instructorCode).toBe(account.instructorCode);

	await openApp(page, "/inbox", { role: "instructor" });
	await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
	for (const [path, body] of [
		["/health", { status: "ok" }],
		["/reports?inbox=me", { code: "signed_out" }],
		["/documents/none", { code: "not_found" }],
	]) {
		expect(await (await page.goto(path)).json()).toMatchObject(body);
	}
});
