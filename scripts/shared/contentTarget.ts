import type { Problems } from "./problems";

/** One built file, rebuilt when any of its inputs has changed. */
export type ContentTarget = {
	/** Its name in the generated folder. */
	file: string;
	inputs: () => (string | undefined)[];
	/** Writes `file` unless it reports an error. Loads its parsers itself, so a fresh file costs nothing. */
	build: (file: string, problems: Problems) => Promise<void>;
};
