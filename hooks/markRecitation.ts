import { randomUUID } from "expo-crypto";
import { saveRecord } from "@/db/records";
import { userDatabase } from "@/db/userDatabase";
import { recitationKind } from "@/domain/stanEval/recitationRecord";
import type { Recited, Subject } from "@/domain/stanEval/types";
import { commonText } from "@/i18n/common";
import { queryClient } from "@/store/queryClient";
import { type Draft, dropFromDraft } from "@/store/useRecitationDrafts";
import { attempt } from "./attempt";
import { recordsKey } from "./useRecords";

/**
 * Turns the recording, or else the text, into a recitation. Not `changeRecords`: a Retry must also
 * empty the draft, or discarding the draft would delete the saved recitation's recording.
 */
export function markRecitation(subject: Subject, used: Draft, complete: boolean): Promise<boolean> {
	const id = used.recording?.id ?? randomUUID();
	const recited: Recited = used.recording
		? { mode: "spoken", seconds: used.recording.seconds }
		: { mode: "typed", text: used.text?.trim() ?? "" };
	const recitation = { ...subject, ...recited, complete, at: Date.now() };
	return attempt(async () => {
		await (await userDatabase()).write((sql) => saveRecord(sql, recitationKind, id, recitation));
		await queryClient.invalidateQueries({ queryKey: recordsKey(recitationKind) });
		dropFromDraft(subject, used);
	}, commonText.notSaved);
}
