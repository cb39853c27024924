import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import Button from "@/components/ui/Button";
import { playRecording } from "@/device/recordings";
import { formatClock } from "@/domain/timers/timers";
import { stanEvalText as text } from "@/i18n/stanEval";
import { showNotice } from "@/store/useNoticeStore";

export default function PlayButton({ id, seconds }: { id: string; seconds: number }) {
	const [wanted, setWanted] = useState(false);
	const [position, setPosition] = useState(0);
	const playing = useIsFocused() && wanted;

	useEffect(() => {
		if (!playing) return;
		const onEnd = (error?: string) => {
			setWanted(false);
			if (error) showNotice({ message: text.notPlayed(error), tone: "danger" });
		};
		const starting = playRecording(id, { onPosition: setPosition, onEnd }).catch((error: Error) =>
			onEnd(error.message),
		);
		return () => void starting.then((stop) => stop?.());
	}, [playing, id]);

	return (
		<Button
			icon={playing ? "stop" : "play-outline"}
			label={playing ? text.stopPlaying(formatClock(position)) : text.play(formatClock(seconds))}
			onPress={() => setWanted(!playing)}
		/>
	);
}
