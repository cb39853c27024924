import { useQuery } from "@tanstack/react-query";
import { deleteRecord, listRecordIds, saveRecord } from "@/db/records";
import { userDatabase } from "@/db/userDatabase";
import { HIGHLIGHT_KIND, type Procedure } from "@/domain/procedures/types";
import { procedureText } from "@/i18n/procedures";
import { askToConfirm } from "@/store/useConfirmStore";
import { changeRecords, recordsKey } from "./useRecords";

export function useHighlights(): { ids: ReadonlySet<string>; loaded: boolean } {
	const { data, isPending } = useQuery({
		queryKey: recordsKey(HIGHLIGHT_KIND),
		queryFn: async () => (await userDatabase()).read((sql) => listRecordIds(sql, HIGHLIGHT_KIND)),
	});
	return { ids: new Set(data), loaded: !isPending };
}

/** Adding is immediate; removing asks first. */
export async function toggleHighlight(
	{ id, title }: Procedure,
	highlighted: boolean,
): Promise<void> {
	const question = {
		title: `${procedureText.removeHighlight(title)}?`,
		confirmLabel: procedureText.remove,
		destructive: true,
	};
	if (highlighted && !(await askToConfirm(question))) return;
	await changeRecords([HIGHLIGHT_KIND], async (sql) => {
		// Loaded here, which keeps zod out of the first screen's script.
		const { highlightRecord } = await import("@/domain/procedures/highlights");
		await (highlighted
			? deleteRecord(sql, highlightRecord, id)
			: saveRecord(sql, highlightRecord, id, { createdAt: Date.now() }));
	});
}
