import {
	dueAt,
	elapsedMs,
	formatElapsed,
	initialTimers,
	pause,
	readCountdown,
	reset,
	start,
	switchTank,
	timeOnTank,
} from "./timers";

const MINUTE = 60_000;
const restarted = (timer) => JSON.parse(JSON.stringify(timer));

test("a stopwatch counts the time for which the app was closed, and not its pauses", () => {
	const paused = restarted(pause(restarted(start(initialTimers.up, 0)), 61 * MINUTE));
	expect(formatElapsed(elapsedMs(paused, 500 * MINUTE))).toBe("1:01:00");
	const resumed = start(paused, 500 * MINUTE);
	expect(formatElapsed(elapsedMs(resumed, 500 * MINUTE + 5999))).toBe("1:01:05");
});

test("a second tap on Start loses no time, and a clock set back shows no negative time", () => {
	const running = start(start(initialTimers.up, 10_000), 15_000);
	expect(elapsedMs(running, 20_000)).toBe(10_000);
	expect(elapsedMs(running, 0)).toBe(0);
});

test.each([
	[0, "1:00", false],
	[59_999, "0:01", false],
	[MINUTE, "+0:00", true],
	[3 * MINUTE + 500, "+2:00", true],
])("a one-minute countdown after %i ms reads %s", (now, clock, due) => {
	expect(readCountdown(start(initialTimers.down, 0), now)).toEqual({ clock, due });
});

test("a pause puts off the alert by its length", () => {
	const paused = pause(start(initialTimers.down, 0), 20_000);
	expect(dueAt(paused)).toBeUndefined();
	expect(dueAt(start(paused, 50_000))).toBe(90_000);
});

test("a late switch counts against the tank that was feeding", () => {
	const running = start(initialTimers.fuel, 0);
	expect(readCountdown(running, 70 * MINUTE)).toEqual({ clock: "+40:00", due: true });
	const switched = restarted(switchTank(running, 70 * MINUTE));
	expect(switched.tank).toBe("right");
	expect(dueAt(switched)).toBe(100 * MINUTE);
	const totals = (timer) => ["left", "right"].map((tank) => timeOnTank(timer, tank, 80 * MINUTE));
	expect(totals(switched)).toEqual([70 * MINUTE, 10 * MINUTE]);
	expect(totals(reset(switched))).toEqual([0, 0]);
});
