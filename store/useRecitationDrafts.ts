import type { Subject } from "@/domain/stanEval/types";
import { persisted, storedSettingsLoaded } from "./persisted";

/** What has been typed or recorded and not yet marked. A recording's id becomes its recitation's. */
export type Draft = { text?: string; recording?: { id: string; seconds: number } };

const useRecitationDrafts = persisted<Record<string, Draft>>("recitation-drafts", {});

const keyOf = ({ sheetId, maneuverId, airplane }: Subject) =>
	`${sheetId}/${maneuverId}/${airplane}`;

export function useDraft(subject: Subject): Draft {
	return useRecitationDrafts((drafts) => drafts[keyOf(subject)]) ?? {};
}

export async function draftRecordingIds(): Promise<string[]> {
	await storedSettingsLoaded();
	return Object.values(useRecitationDrafts.getState()).flatMap(
		({ recording }) => recording?.id ?? [],
	);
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

export async function listDraftRecordings(): Promise<string[]> {
	await storedSettingsLoaded();
	return Object.values(useRecitationDrafts.getState()).flatMap(
		({ recording }) => recording?.id ?? [],
	);
}
