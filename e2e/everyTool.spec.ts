import { existsSync, readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { toolsFor } from "@/tools/registry";
import { expect, expectAccessible, goOffline, openApp, test } from "./support";

const USES = join(__dirname, "toolUses");
const tools = toolsFor("instructor");

test.use({ serviceWorkers: "allow" });

for (const { id, title, group } of tools) {
	// The calculators share one form, which acceptance 8 tries at phone size.
	const sizes = group === "calculators" ? "" : " @phone";
	test(`${title} opens from the Tools list and works offline${sizes}`, async ({ page }) => {
		const file = join(USES, `${id}.ts`);
		expect(existsSync(file), `${title} needs a use in e2e/toolUses/${id}.ts`).toBe(true);

		await openApp(page, "/tools", { role: "instructor" });
		await goOffline(page);
		await page
			.getByRole("button")
			.filter({ has: page.getByText(title, { exact: true }) })
			.click();
		await expect(page).toHaveURL(new RegExp(`/tool/${id}$`));
		await expect(page.getByRole("heading", { name: title, exact: true }).first()).toBeVisible();
		await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
		await expectAccessible(page);

		await require(file).default(page);
		await expectAccessible(page);
	});
}

test("every use belongs to a listed tool", () => {
	const uses = readdirSync(USES).map((file) => basename(file, ".ts"));
	expect(uses.filter((use) => !tools.some(({ id }) => id === use))).toEqual([]);
});
