import { deleteRecord, saveRecord } from "@/db/records";
import { highlightRecord } from "@/domain/procedures/highlights";
import type { Procedure } from "@/domain/procedures/types";
import { procedureText } from "@/i18n/procedures";
import { askToConfirm } from "@/store/useConfirmStore";
import { changeRecords, useRecords } from "./useRecords";

export function useHighlights(): { ids: ReadonlySet<string>; loaded: boolean } {
	const { records, loaded } = useRecords(highlightRecord);
	return { ids: new Set(records.map(({ id }) => id)), loaded };
}

/** Adding is immediate; removing asks first. */
export async function toggleHighlight(
	{ id, title }: Procedure,
	highlighted: boolean,
): Promise<void> {
	if (!highlighted)
		await changeRecords([highlightRecord], (sql) =>
			saveRecord(sql, highlightRecord, id, { createdAt: Date.now() }),
		);
	else if (
		await askToConfirm({
			title: `${procedureText.removeHighlight(title)}?`,
			confirmLabel: procedureText.remove,
			destructive: true,
		})
	) {
		await changeRecords([highlightRecord], (sql) => deleteRecord(sql, highlightRecord, id));
	}
}
