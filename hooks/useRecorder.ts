import { randomUUID } from "expo-crypto";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { keepRecording, startRecording, type Take } from "@/device/recordings";
import { useSteadyHandler } from "@/device/useSteadyHandler";
import { RECITATION_LIMITS } from "@/domain/stanEval/types";
import { commonText } from "@/i18n/common";
import { stanEvalText } from "@/i18n/stanEval";
import { showNotice } from "@/store/useNoticeStore";
import { attempt } from "./attempt";
import { refreshRecordingsHere } from "./useRecordingsHere";

const TICK_MS = 250;

type Kept = { id: string; seconds: number };

export type Recorder = {
	/** From `start` until the recording has been kept. */
	busy: boolean;
	/** Undefined unless the microphone is live. */
	seconds?: number;
	start: () => void;
	stop: () => void;
};

function report(error: Error): void {
	showNotice({ message: stanEvalText.notRecorded(error.message), tone: "danger" });
}

async function keep(take: Take, onKept: (kept: Kept) => void): Promise<void> {
	const kept = { id: randomUUID(), seconds: take.seconds() };
	const file = await take.stop();
	await attempt(async () => {
		await keepRecording(kept.id, file);
		onKept(kept);
		await refreshRecordingsHere();
	}, commonText.notSaved);
}

/** A recording ends at Stop, at the time limit or on leaving the screen, and is kept in each case. */
export function useRecorder(onKept: (kept: Kept) => void): Recorder {
	const [wanted, setWanted] = useState(false);
	const [busy, setBusy] = useState(false);
	const [seconds, setSeconds] = useState<number>();
	const focused = useIsFocused();
	const handOver = useSteadyHandler(onKept);
	const live = wanted && focused;

	useEffect(() => {
		if (!live) return;
		let take: Take | undefined;
		const starting = startRecording().then(
			(started) => {
				take = started;
			},
			(error) => {
				report(error);
				setWanted(false);
			},
		);
		const timer = setInterval(() => {
			const elapsed = take?.seconds();
			setSeconds(elapsed);
			if ((elapsed ?? 0) >= RECITATION_LIMITS.minutes * 60) setWanted(false);
		}, TICK_MS);
		return () => {
			clearInterval(timer);
			setWanted(false);
			setSeconds(undefined);
			starting
				.then(() => take && keep(take, handOver))
				.catch(report)
				.then(() => setBusy(false));
		};
	}, [live, handOver]);

	return {
		busy,
		seconds,
		start: () => {
			setBusy(true);
			setWanted(true);
		},
		stop: () => setWanted(false),
	};
}
