import { useEffect, useState } from "react";
import type { RecordKind } from "@/domain/records";
import { createFormWriter, type SaveState } from "./formWriter";
import { useRecords } from "./useRecords";

export type Autosaved<Data> = {
	data: Data;
	state: SaveState;
	change: (data: Data) => void;
	retry: () => void;
	remove: () => Promise<boolean>;
};

/** A form's record, stored from its first change on and kept in step with sync. Key the form by the record's id. */
export function useAutosave<Data>(
	kind: RecordKind<Data>,
	id: string,
	first: Data,
	stored: boolean,
): Autosaved<Data> {
	const [data, show] = useState(first);
	const [state, report] = useState<SaveState>(stored ? "saved" : "untouched");
	const [{ write, retry, remove, refresh }] = useState(() =>
		createFormWriter(kind, id, first, { show, report }),
	);
	const saved = useRecords(kind).records.find((record) => record.id === id);
	useEffect(() => {
		if (saved) refresh().catch(console.warn);
	}, [saved, refresh]);
	return { data, state, change: (next) => write(data, next), retry, remove };
}
