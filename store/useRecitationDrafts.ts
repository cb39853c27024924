import type { Subject } from "@/domain/stanEval/types";
import { persisted, storedSettingsLoaded } from "./persisted";
import { parkedSettings } from "./personalSettings";

/** What has been typed or recorded and not yet marked. A recording's id becomes its recitation's. */
export type Draft = { text?: string; recording?: { id: string; seconds: number } };

type Drafts = Record<string, Draft>;

const NAME = "recitation-drafts";
const useRecitationDrafts = persisted<Drafts>(NAME, {});

const keyOf = ({ sheetId, maneuverId, airplane }: Subject) =>
	`${sheetId}/${maneuverId}/${airplane}`;

export function useDraft(subject: Subject): Draft {
	return useRecitationDrafts((drafts) => drafts[keyOf(subject)]) ?? {};
}

const recordingsOf = (drafts: Drafts) =>
	Object.values(drafts).flatMap(({ recording }) => recording?.id ?? []);

/** The recordings of the drafts in use. */
export async function ownDraftRecordings(): Promise<string[]> {
	await storedSettingsLoaded();
	return recordingsOf(useRecitationDrafts.getState());
}

/** Those too that are put away for other accounts. */
export async function allDraftRecordings(): Promise<string[]> {
	const parked = await parkedSettings<Drafts>(NAME);
	return [...parked.flatMap(recordingsOf), ...(await ownDraftRecordings())];
}

export function changeDraft(subject: Subject, change: Draft): void {
	const key = keyOf(subject);
	useRecitationDrafts.setState((drafts) => ({ [key]: { ...drafts[key], ...change } }));
}

/** Takes out what has been saved, and leaves whatever was typed or recorded since. */
export function dropFromDraft(subject: Subject, saved: Draft): void {
	const { text, recording } = useRecitationDrafts.getState()[keyOf(subject)] ?? {};
	changeDraft(subject, {
		text: text === saved.text ? undefined : text,
		recording: recording?.id === saved.recording?.id ? undefined : recording,
	});
}
