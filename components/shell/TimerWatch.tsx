import { useAfterStartup } from "@/hooks/useAfterStartup";
import TimerAlerts from "./TimerAlerts";

/** Looks after the flight timers on every screen, once the first has been painted. */
export default function TimerWatch() {
	return useAfterStartup() ? <TimerAlerts /> : null;
}
