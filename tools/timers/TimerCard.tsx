import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import { isRunning, isStarted, pause, reset, start, type Timers } from "@/domain/timers/timers";
import { timerText as text } from "@/i18n/timers";
import { askToConfirm } from "@/store/useConfirmStore";
import { changeTimer, useTimerStore } from "@/store/useTimerStore";

type Props = {
	name: keyof Timers;
	clock: string;
	status?: string;
	due?: boolean;
	/** Its length has been typed wrongly. */
	invalid?: boolean;
	children?: ReactNode;
};

export default function TimerCard({ name, clock, status, due, invalid, children }: Props) {
	const timer = useTimerStore((timers) => timers[name]);
	const [running, started] = [isRunning(timer), isStarted(timer)];
	const title = text.names[name];
	const line = [status, started && !running && text.paused].filter(Boolean).join(" · ");

	// A countdown is reset on every leg; the other two hold a flight's record.
	const askToReset = async () => {
		const agreed =
			name === "down" ||
			(await askToConfirm({
				title: text.confirmReset(title),
				message: text.resetLoses,
				confirmLabel: text.reset,
				destructive: true,
			}));
		if (agreed) changeTimer(name, reset);
	};

	return (
		<Card role="group" aria-label={title} tone={due ? "danger" : undefined}>
			<AppText role="heading" aria-level={2} variant="heading">
				{title}
			</AppText>
			<AppText role="timer" variant="display" style={styles.clock}>
				{invalid ? text.noClock : clock}
			</AppText>
			{line ? (
				<AppText variant="strong" color={due ? "danger" : "muted"}>
					{line}
				</AppText>
			) : null}
			{children}
			<Cluster>
				<Button
					look={running ? "secondary" : "primary"}
					icon={running ? "pause-outline" : "play-outline"}
					label={running ? text.pause : started ? text.resume : text.start}
					disabled={invalid}
					onPress={() => changeTimer(name, running ? pause : start)}
				/>
				<Button label={text.reset} disabled={!started} onPress={askToReset} />
			</Cluster>
		</Card>
	);
}

const styles = StyleSheet.create({ clock: { fontVariant: ["tabular-nums"] } });
