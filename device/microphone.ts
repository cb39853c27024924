import {
	AudioModule,
	type AudioRecorder,
	getRecordingPermissionsAsync,
	type RecordingOptions,
} from "expo-audio";
import { Platform } from "react-native";

/** Never asks the user. */
export async function isMicrophoneDenied(): Promise<boolean> {
	return (await getRecordingPermissionsAsync()).status === "denied";
}

/** Not `useAudioRecorder`, which releases its recorder on unmount, before a recording could be kept. */
export function createRecorder({
	ios,
	android,
	web: _,
	...common
}: RecordingOptions): AudioRecorder {
	return new AudioModule.AudioRecorder({ ...common, ...(Platform.OS === "ios" ? ios : android) });
}
