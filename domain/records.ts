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
