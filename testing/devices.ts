import { z } from "zod";
import { sendChanges } from "@/api/account";
import { deleteRecord, listRecords, saveRecord } from "@/db/records";
import { readProgress } from "@/db/study/progress";
import { resetProgress } from "@/db/study/reviews";
import { exchange } from "@/db/sync/exchange";
import { ownerId, takeOver } from "@/db/sync/owners";
import { personalRecords } from "@/db/sync/rows";
import { defineRecord } from "@/domain/records";
import { openUserDatabase } from "./databases";
import { review, studyQuestion } from "./study";

export const note = defineRecord("note", () => z.object({ text: z.string() }));

let resets = 0;

/** Has the app's client call a backend from `startBackend`. */
export function connectTo(backend) {
	process.env.EXPO_PUBLIC_SERVER_URL = "https://school.test";
	globalThis.fetch = backend.fetch;
}

/** A tablet's records, with what a user can do to them. `around` wraps each sync request. */
export async function newDevice() {
	const database = await openUserDatabase();
	const all = (query) => database.read((sql) => sql.getAllAsync(query, []));
	return {
		database,
		grade: (name, rating, when) => review(database, studyQuestion(name), rating, when),
		reset: (when) =>
			database.write((sql) => resetProgress(sql, `reset-${++resets}`, new Date(when).getTime())),
		save: (id, text, kind = note) => database.write((sql) => saveRecord(sql, kind, id, { text })),
		remove: (id) => database.write((sql) => deleteRecord(sql, note, id)),
		async sync(account, around = (send) => send()) {
			await takeOver(database, ownerId(account));
			const send = (request) => around(() => sendChanges(account.token, request), request);
			return exchange(database, { account: ownerId(account), send });
		},
		async notes(kind = note) {
			const records = await database.read((sql) => listRecords(sql, kind));
			return Object.fromEntries(records.map(({ id, data }) => [id, data.text]));
		},
		async reviews() {
			await readProgress(database);
			return (await all("SELECT id FROM study_reviews ORDER BY id")).map(({ id }) => id);
		},
		/** All that two devices in step have in common. */
		async state() {
			const records = await database.read(personalRecords);
			return {
				progress: await readProgress(database),
				totals: await all("SELECT * FROM study_totals"),
				records: new Map(records.map((change) => [`${change.kind} ${change.id}`, change])),
			};
		},
	};
}
