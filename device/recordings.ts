import { createAudioPlayer, RecordingPresets, setAudioModeAsync } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { keepFile, listFiles, openFile, removeFile } from "./fileStore";
import { createRecorder } from "./microphone";

const AWAKE_TAG = "recording";
const FOLDER = "recordings";
// iOS chooses its decoder by the extension. A browser goes by the content, which is WebM there.
const EXTENSION = ".m4a";
const nameOf = (id: string) => `${FOLDER}/${id}${EXTENSION}`;

export type Take = {
	seconds: () => number;
	/** Resolves to the temporary file. */
	stop: () => Promise<string>;
};

let stopPlaying: (() => void) | undefined;
let liveTakes = 0;

export async function startRecording(): Promise<Take> {
	stopPlaying?.();
	await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
	const recorder = createRecorder(RecordingPresets.HIGH_QUALITY);
	await recorder.prepareToRecordAsync();
	recorder.record();
	liveTakes++;
	// A tablet pauses the recorder when its screen locks. A browser may refuse the lock.
	const awake = activateKeepAwakeAsync(AWAKE_TAG);
	awake.catch(() => {});
	return {
		seconds: () => recorder.getStatus().durationMillis / 1000,
		stop: async () => {
			liveTakes--;
			awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(() => {});
			await recorder.stop();
			const { uri } = recorder;
			recorder.release();
			if (!uri) throw new Error("The recorder made no file.");
			return uri;
		},
	};
}

export function keepRecording(id: string, temporaryFile: string): Promise<void> {
	return keepFile(nameOf(id), temporaryFile);
}

export function removeRecording(id: string): Promise<void> {
	return removeFile(nameOf(id));
}

/** The ids of the recordings on this device. */
export async function listRecordings(): Promise<string[]> {
	const files = await listFiles(FOLDER);
	return files.map(({ name }) => name.slice(FOLDER.length + 1, -EXTENSION.length));
}

type Listener = { onPosition: (seconds: number) => void; onEnd: (error?: string) => void };

/** Plays one recording at a time. Resolves to the function that stops it. */
export async function playRecording(
	id: string,
	{ onPosition, onEnd }: Listener,
): Promise<() => void> {
	// iOS ends a live recording, and tells nobody, when the mode stops allowing it.
	await setAudioModeAsync({ allowsRecording: liveTakes > 0, playsInSilentMode: true });
	const file = await openFile(nameOf(id));
	if (!file) throw new Error("Its file is gone.");
	stopPlaying?.();
	const player = createAudioPlayer(file.uri);
	const stop = (error?: string) => {
		if (stopPlaying !== stop) return;
		stopPlaying = undefined;
		updates.remove();
		player.pause();
		player.remove();
		player.release();
		file.release();
		onEnd(error);
	};
	const updates = player.addListener("playbackStatusUpdate", (status) => {
		if (status.didJustFinish || status.error) stop(status.error ?? undefined);
		else onPosition(status.currentTime);
	});
	stopPlaying = stop;
	onPosition(0);
	player.play();
	return () => stop();
}
