import type { Field } from "@/domain/calculators/form";

/** Holds moments, not a count of ticks, so it stays right while the app is asleep or closed. */
export type Stopwatch = { bankedMs: number; runningSince?: number };

export type Countdown = Stopwatch & { lengthMs: number };

export const tanks = ["left", "right"] as const;

export type Tank = (typeof tanks)[number];

/** Counts down the time on the present tank. `earlierMs` is each tank's time before that. */
export type TankTimer = Countdown & { tank: Tank; earlierMs: Record<Tank, number> };

export type Timers = { up: Stopwatch; down: Countdown; fuel: TankTimer };

const MINUTE_MS = 60_000;

export const initialTimers: Timers = {
	up: { bankedMs: 0 },
	down: { bankedMs: 0, lengthMs: MINUTE_MS },
	fuel: { bankedMs: 0, lengthMs: 30 * MINUTE_MS, tank: "left", earlierMs: { left: 0, right: 0 } },
};

export const countdownFields = {
	minutes: { unit: "min", min: 0, max: 600, whole: true, optional: true },
	seconds: { unit: "s", min: 0, max: 59, whole: true, optional: true },
} satisfies Record<string, Field>;

export const tankFields = {
	interval: { unit: "min", min: 1, max: 120, whole: true },
} satisfies Record<string, Field>;

export function isRunning({ runningSince }: Stopwatch): boolean {
	return runningSince !== undefined;
}

export function isStarted(timer: Stopwatch): boolean {
	return isRunning(timer) || timer.bankedMs > 0;
}

export function elapsedMs({ bankedMs, runningSince }: Stopwatch, now: number): number {
	return bankedMs + (runningSince === undefined ? 0 : Math.max(0, now - runningSince));
}

export function start<Timer extends Stopwatch>(timer: Timer, now: number): Timer {
	return { ...timer, runningSince: timer.runningSince ?? now };
}

export function pause<Timer extends Stopwatch>(timer: Timer, now: number): Timer {
	return { ...timer, bankedMs: elapsedMs(timer, now), runningSince: undefined };
}

/** Keeps the length and the tank that were chosen. */
export function reset<Timer extends Stopwatch>(timer: Timer): Timer {
	const totals = "earlierMs" in timer && { earlierMs: initialTimers.fuel.earlierMs };
	return { ...timer, ...totals, bankedMs: 0, runningSince: undefined };
}

/** When a running countdown reaches zero. */
export function dueAt({ runningSince, bankedMs, lengthMs }: Countdown): number | undefined {
	return runningSince === undefined ? undefined : runningSince + lengthMs - bankedMs;
}

export function otherTank(tank: Tank): Tank {
	return tank === "left" ? "right" : "left";
}

export function timeOnTank(timer: TankTimer, tank: Tank, now: number): number {
	return timer.earlierMs[tank] + (tank === timer.tank ? elapsedMs(timer, now) : 0);
}

/** Only the pilot switches: until then the time, overdue or not, counts against the present tank. */
export function switchTank(timer: TankTimer, now: number): TankTimer {
	return {
		...timer,
		tank: otherTank(timer.tank),
		earlierMs: { ...timer.earlierMs, [timer.tank]: timeOnTank(timer, timer.tank, now) },
		bankedMs: 0,
		runningSince: now,
	};
}

/** "4:05", or "1:04:05" from an hour on. */
export function formatClock(seconds: number): string {
	const wholeSeconds = Math.floor(seconds);
	const two = (part: number) => String(part).padStart(2, "0");
	const [hours, minutes] = [Math.floor(wholeSeconds / 3600), Math.floor(wholeSeconds / 60) % 60];
	return `${hours > 0 ? `${hours}:${two(minutes)}` : minutes}:${two(wholeSeconds % 60)}`;
}

export function formatElapsed(ms: number): string {
	return formatClock(ms / 1000);
}

/** Once the time is up, it counts how late it is: "+0:12". */
export function readCountdown(timer: Countdown, now: number): { clock: string; due: boolean } {
	const leftMs = timer.lengthMs - elapsedMs(timer, now);
	return leftMs > 0
		? { clock: formatClock(Math.ceil(leftMs / 1000)), due: false }
		: { clock: `+${formatElapsed(Math.abs(leftMs))}`, due: true };
}
