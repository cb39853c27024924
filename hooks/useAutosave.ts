import { useState } from "react";
import { deleteRecord, saveRecord } from "@/db/records";
import type { RecordKind } from "@/domain/records";
import { changeRecords } from "./useRecords";

export type SaveState = "untouched" | "saving" | "saved" | "failed";

export type Autosaved<Data> = {
	data: Data;
	state: SaveState;
	change: (data: Data) => void;
	retry: () => void;
	remove: () => Promise<boolean>;
};

/** Every write, a late Retry too, stores the latest data. After a failure it waits for `retry`, so that each keystroke does not raise a notice. */
function createWriter<Data>(
	kind: RecordKind<Data>,
	id: string,
	first: Data,
	report: (state: SaveState) => void,
) {
	let latest = first;
	let [busy, failed, removed] = [false, false, false];
	const flush = async (): Promise<void> => {
		busy = true;
		report("saving");
		const sent = latest;
		failed = !(await changeRecords([kind], async (sql) => {
			if (!removed) await saveRecord(sql, kind, id, latest);
		}));
		busy = false;
		if (!failed && sent !== latest) return flush();
		report(failed ? "failed" : "saved");
	};
	return {
		retry: flush,
		write: (data: Data) => {
			latest = data;
			if (!busy && !failed) flush();
		},
		remove: async () => {
			removed = true;
			removed = await changeRecords([kind], (sql) => deleteRecord(sql, kind, id));
			return removed;
		},
	};
}

/** A form's record, stored from its first change on. Key the form by the record's id. */
export function useAutosave<Data>(
	kind: RecordKind<Data>,
	id: string,
	first: Data,
	stored: boolean,
): Autosaved<Data> {
	const [data, setData] = useState(first);
	const [state, setState] = useState<SaveState>(stored ? "saved" : "untouched");
	const [{ write, retry, remove }] = useState(() => createWriter(kind, id, first, setState));
	const change = (next: Data) => {
		setData(next);
		write(next);
	};
	return { data, state, change, retry, remove };
}
