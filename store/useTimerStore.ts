import { initialTimers, type Timers } from "@/domain/timers/timers";
import { persisted } from "./persisted";

export const useTimerStore = persisted("timers", initialTimers);

export function changeTimer<Name extends keyof Timers>(
	name: Name,
	change: (timer: Timers[Name], now: number) => Timers[Name],
): void {
	useTimerStore.setState((timers) => ({ [name]: change(timers[name], Date.now()) }));
}
