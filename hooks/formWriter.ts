import type { SqlReader } from "@/db/connection";
import { deleteRecord, readRecord, saveRecord } from "@/db/records";
import { userDatabase } from "@/db/userDatabase";
import { mergeEdits } from "@/domain/mergeEdits";
import type { RecordKind } from "@/domain/records";
import { changeRecords } from "./useRecords";

export type SaveState = "untouched" | "saving" | "saved" | "failed";

type Form<Data> = { show: (data: Data) => void; report: (state: SaveState) => void };

/**
 * Every write, a late Retry too, lays the form's edits over the record as it is then stored, which
 * a sync may have changed. After a failure it waits for `retry`, so that each keystroke does not
 * raise a notice.
 */
export function createFormWriter<Data>(
	kind: RecordKind<Data>,
	id: string,
	first: Data,
	{ show, report }: Form<Data>,
) {
	// `latest` differs from `base` by exactly the edits that are not stored yet.
	let [base, latest, sent] = [first, first, first];
	let [busy, failed, removed] = [false, false, false];

	const takeInStored = async (sql: SqlReader) => {
		const stored = (await readRecord(sql, kind, id))?.data ?? base;
		latest = mergeEdits(base, latest, stored);
		base = stored;
		show(latest);
	};
	const flush = async (): Promise<void> => {
		busy = true;
		report("saving");
		failed = false;
		failed = !(await changeRecords(
			[kind],
			async (sql) => {
				await takeInStored(sql);
				sent = latest;
				if (!removed) await saveRecord(sql, kind, id, sent);
			},
			() => {
				base = sent;
				// The notice's own Retry has stored it, so the form goes on saving.
				if (failed) flush();
			},
		));
		busy = false;
		if (!failed && sent !== latest) return flush();
		report(failed ? "failed" : "saved");
	};
	return {
		retry: flush,
		refresh: async () => (await userDatabase()).read(takeInStored),
		/** `from` is what the form showed when the user changed it. */
		write: (from: Data, to: Data) => {
			latest = mergeEdits(from, to, latest);
			show(latest);
			if (!busy && !failed) flush();
		},
		remove: async () => {
			removed = true;
			removed = await changeRecords([kind], (sql) => deleteRecord(sql, kind, id));
			return removed;
		},
	};
}
