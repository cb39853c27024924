import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { dueAt, isRunning, otherTank } from "@/domain/timers/timers";
import { timerText as text } from "@/i18n/timers";
import { dismissNotice, type Notice, showNotice } from "@/store/useNoticeStore";
import { useTimerStore } from "@/store/useTimerStore";

const AWAKE_TAG = "flight-timers";

function onAppStateChange(listener: () => void): () => void {
	const subscription = AppState.addEventListener("change", listener);
	return () => subscription?.remove();
}

/** Shows the message from that moment until it is dismissed or the timer is dealt with. */
function useAlertAt(moment: number | undefined, message: string): void {
	useEffect(() => {
		if (moment === undefined) return;
		const notice: Notice = {
			message,
			tone: "danger",
			action: { label: text.open, run: () => router.navigate("/tool/timers") },
		};
		const wait = setTimeout(() => showNotice(notice), Math.max(0, moment - Date.now()));
		return () => {
			clearTimeout(wait);
			dismissNotice(notice);
		};
	}, [moment, message]);
}

export default function TimerAlerts() {
	const { up, down, fuel } = useTimerStore();
	// In the background a timeout stalls and a browser drops its wake lock, so both begin again on return.
	const inFront = useSyncExternalStore(
		onAppStateChange,
		() => AppState.currentState !== "background",
	);
	const keepAwake = inFront && [up, down, fuel].some(isRunning);

	useAlertAt(inFront ? dueAt(down) : undefined, text.countdownEnded);
	useAlertAt(inFront ? dueAt(fuel) : undefined, text.switchNow(otherTank(fuel.tank)));

	useEffect(() => {
		if (!keepAwake) return;
		// A browser may refuse the lock; the timers are right without it.
		const held = activateKeepAwakeAsync(AWAKE_TAG);
		held.catch(() => {});
		return () => {
			held.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(() => {});
		};
	}, [keepAwake]);

	return null;
}
