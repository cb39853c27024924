import { AudioModule, type AudioRecorder, type RecordingOptions } from "expo-audio";

type WebModule = { AudioRecorderWeb: new (options: RecordingOptions["web"]) => AudioRecorder };

/** expo-audio's own check prompts for the microphone in a browser. */
export async function isMicrophoneDenied(): Promise<boolean> {
	return (await navigator.permissions.query({ name: "microphone" })).state === "denied";
}

export function createRecorder({ web }: RecordingOptions): AudioRecorder {
	return new (AudioModule as unknown as WebModule).AudioRecorderWeb(web);
}
