import Banner from "@/components/ui/Banner";
import Page from "@/components/ui/Page";
import { elapsedMs, formatElapsed, isRunning } from "@/domain/timers/timers";
import { useNow } from "@/hooks/useNow";
import { timerText as text } from "@/i18n/timers";
import { useTimerStore } from "@/store/useTimerStore";
import CountdownCard from "./CountdownCard";
import TankCard from "./TankCard";
import TimerCard from "./TimerCard";

const TICK_MS = 200;

export default function FlightTimers() {
	const { up, down, fuel } = useTimerStore();
	const now = useNow([up, down, fuel].some(isRunning) ? TICK_MS : undefined);
	return (
		<Page>
			<Banner message={text.background} />
			<TimerCard name="up" clock={formatElapsed(elapsedMs(up, now))} />
			<CountdownCard now={now} />
			<TankCard now={now} />
		</Page>
	);
}
