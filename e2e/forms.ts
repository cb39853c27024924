import { expect, front, shown } from "./support";

/** Types into the fields whose labels are given. */
export async function fillIn(scope, entries) {
	for (const [name, entry] of Object.entries(entries))
		await front(scope, "textbox", name).fill(entry);
}

/** Each label stands in a row with that value. */
export async function expectRows(page, rows) {
	for (const [label, value] of Object.entries(rows)) {
		// A field may have the same label; results come after the fields.
		const row = shown(page, new RegExp(`^${label}$`))
			.last()
			.locator("../../../..");
		await expect(row.getByText(value, { exact: true })).toBeVisible();
	}
}

export const chip = (page, name) => page.getByRole("checkbox", { name, exact: true });

export const group = (page, name) =>
	page.getByRole("group", { name, exact: true }).filter({ visible: true });
