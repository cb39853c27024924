import { sum } from "@/domain/arithmetic";
import type { Leg } from "./legs";
import type { Performance } from "./performance";
import type { RoutePolicy } from "./types";

export type FuelPolicy = Pick<RoutePolicy, "fuelReserveMinutes" | "takeoffAllowanceGal">;

/** The largest reserve of 91.151 and 91.167: the least that a school may set, and the default. */
export const LEGAL_RESERVE: FuelPolicy = { fuelReserveMinutes: 45, takeoffAllowanceGal: 0 };

/** The flying between two fillings of the tanks. Each amount is rounded up to a tenth. */
export type FuelSpan = {
	lastLeg: number;
	from: string;
	to: string;
	tripGal: number;
	allowanceGal: number;
	reserveGal: number;
	neededGal: number;
	usableGal: number;
	enough: boolean;
};

function roundUpGallons(gallons: number): number {
	return Math.ceil(gallons * 10 - 1e-9) / 10;
}

/** Starts with full tanks and fills them at each fuel stop. Empty if a leg cannot be flown. */
export function planFuel(
	legs: Leg[],
	fuelStops: string[],
	{ burnGph, usableGal }: Performance,
	{ fuelReserveMinutes, takeoffAllowanceGal }: FuelPolicy,
): FuelSpan[] {
	if (legs.some(({ flown }) => !flown)) return [];
	const spans: FuelSpan[] = [];
	let start = 0;
	legs.forEach(({ to, number }, index) => {
		const refuels = to.kind === "stop" && fuelStops.includes(to.code);
		if (!refuels && index < legs.length - 1) return;
		const flying = legs.slice(start, index + 1);
		start = index + 1;
		const takeoffs = flying.filter(({ from }) => from.kind === "stop").length;
		const tripGal = roundUpGallons(sum(flying.map(({ flown }) => flown?.gallons ?? 0)));
		const allowanceGal = roundUpGallons(takeoffs * takeoffAllowanceGal);
		const reserveGal = roundUpGallons((burnGph * fuelReserveMinutes) / 60);
		const neededGal = roundUpGallons(tripGal + allowanceGal + reserveGal);
		spans.push({
			lastLeg: number,
			from: flying[0]?.from.code ?? "",
			to: to.code,
			tripGal,
			allowanceGal,
			reserveGal,
			neededGal,
			usableGal,
			enough: neededGal <= usableGal,
		});
	});
	return spans;
}
