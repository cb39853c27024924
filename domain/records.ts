import type { ZodType } from "zod";

/** One kind of user record. `name` is stored with each record, so it never changes. */
export type RecordKind<Data> = { name: string; schema: () => ZodType<Data> };

export type UserRecord<Data> = { id: string; data: Data; updatedAt: number };

/** The schema is built on first use, which keeps zod out of start-up. */
export function defineRecord<Data>(name: string, build: () => ZodType<Data>): RecordKind<Data> {
	let schema: ZodType<Data> | undefined;
	return {
		name,
		schema: () => {
			schema ??= build();
			return schema;
		},
	};
}

/** Starts the name of each kind that never leaves the device. */
export const LOCAL_PREFIX = "local:";

/**
 * A kind that describes this device, such as a download or a recording's file. It is never synced
 * or backed up, and it stays in place when another account signs in, while the others are put away.
 */
export function defineLocalRecord<Data>(
	name: string,
	build: () => ZodType<Data>,
): RecordKind<Data> {
	return defineRecord(LOCAL_PREFIX + name, build);
}
