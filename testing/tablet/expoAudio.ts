// Stands in for expo-audio. As on iOS, a mode that does not allow recording ends a live one.
import { File, Paths } from "expo-file-system";

export const recorders = [];
export const RecordingPresets = { HIGH_QUALITY: {} };

const GRANTED = { status: "granted", granted: true };
export const getRecordingPermissionsAsync = async () => GRANTED;
export const requestRecordingPermissionsAsync = async () => GRANTED;

export async function setAudioModeAsync({ allowsRecording }) {
	if (!allowsRecording) for (const recorder of recorders) recorder.isRecording = false;
}

class AudioRecorder {
	file = new File(Paths.cache, `take-${recorders.push(this)}.m4a`);
	uri = this.file.uri;
	isRecording = false;
	prepareToRecordAsync = async () => this.file.create();
	getStatus = () => ({ durationMillis: 3000 });
	release() {}
	record() {
		this.isRecording = true;
	}
	async stop() {
		this.isRecording = false;
	}
}

export const AudioModule = { AudioRecorder };

export function createAudioPlayer() {
	const nothing = () => {};
	return {
		addListener: () => ({ remove: nothing }),
		play: nothing,
		pause: nothing,
		remove: nothing,
		release: nothing,
	};
}
