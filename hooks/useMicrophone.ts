import { requestRecordingPermissionsAsync } from "expo-audio";
import { useEffect, useState } from "react";
import { isMicrophoneDenied } from "@/device/microphone";

/** `ask` prompts if the system still allows it, and resolves to whether recording may start. */
export function useMicrophone(): { denied: boolean; ask: () => Promise<boolean> } {
	const [denied, setDenied] = useState(false);
	useEffect(() => {
		isMicrophoneDenied().then(setDenied, console.warn);
	}, []);
	const ask = async () => {
		const { granted } = await requestRecordingPermissionsAsync();
		setDenied(!granted);
		return granted;
	};
	return { denied, ask };
}
