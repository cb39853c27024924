import { z } from "zod";
import { MAX_BODY_BYTES, MAX_RECORD_LENGTH, MAX_SYNC_CHANGES } from "./limits";
import type { Change } from "./merge";

const DEEPEST_RECORD = 32;

/** A character is at most 3 bytes of UTF-8, so a batch of this length fits in a request. */
const BATCH_LENGTH = MAX_BODY_BYTES / 4;

/** Databases refuse or alter control characters and halves of a surrogate pair. */
function isStorable(text: string): boolean {
	return Array.from(text).every(
		(letter) => letter >= " " && (letter.length === 2 || letter < "\ud800" || letter > "\udfff"),
	);
}

function nestsWithin(value: unknown, levels: number): boolean {
	if (typeof value !== "object" || value === null) return true;
	return levels > 0 && Object.values(value).every((inner) => nestsWithin(inner, levels - 1));
}

const key = (longest: number) =>
	z.string().min(1).max(longest).refine(isStorable, "Holds a character that cannot be stored");

export const changeSchema: z.ZodType<Change, Change> = z
	.object({
		kind: key(64),
		id: key(500),
		data: z
			.record(z.string(), z.unknown())
			.refine((data) => nestsWithin(data, DEEPEST_RECORD), {
				error: `Nested more than ${DEEPEST_RECORD} deep`,
				abort: true,
			})
			.refine(
				(data) => JSON.stringify(data).length <= MAX_RECORD_LENGTH,
				`Longer than ${MAX_RECORD_LENGTH} characters`,
			)
			.nullable(),
		updatedAt: z.int().min(0),
		deleted: z.boolean(),
	})
	.refine(({ data, deleted }) => deleted === (data === null), {
		path: ["data"],
		error: "Must be null exactly when the record is deleted",
	});

const exampleChange: Change = {
	kind: "highlight",
	id: "normal-takeoff",
	data: { createdAt: 1772445600000 },
	updatedAt: 1772445600000,
	deleted: false,
};

/** `POST /sync`. Sending a change twice does no harm. */
export const syncRequestSchema = z
	.object({
		since: z.int().min(0).meta({ description: "The last reply's `cursor`, or 0 at first." }),
		changes: z.array(changeSchema).max(MAX_SYNC_CHANGES),
	})
	.meta({ example: { since: 0, changes: [exampleChange] } });

export const syncReplySchema = z.object({
	cursor: z.int().meta({ description: "Rises with each change, in steps of any size." }),
	changes: z.array(changeSchema),
	more: z.boolean().meta({ description: "Ask again at once, from `cursor`." }),
	resend: z.boolean().meta({
		description:
			"The server does not know `since`, as after a restore from backup. It stored the request's changes and answered from 0; the device must send all of its records again.",
	}),
});

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;

/** As many of the first changes as fit in one request or reply; never none of some. */
export function firstBatch<Item extends Change>(changes: Item[]): Item[] {
	let length = 0;
	return changes.slice(0, MAX_SYNC_CHANGES).filter((change, index) => {
		length += JSON.stringify(change).length;
		return index === 0 || length <= BATCH_LENGTH;
	});
}
