import type { Airplane, Quantity } from "@/domain/fleet/types";

const KNOTS_PER_MPH = 0.868976;

export type Performance = { cruiseKt: number; burnGph: number; usableGal: number };

function figureIn(airplane: Airplane, key: string, unit: RegExp): Quantity | undefined {
	const quantity = airplane.figures[key]?.quantity;
	return quantity && quantity.low > 0 && unit.test(quantity.unit) ? quantity : undefined;
}

/** The cautious end of each range. Undefined when a figure is missing or in another unit. */
export function performanceOf(airplane: Airplane): Performance | undefined {
	const cruise = figureIn(airplane, "cruiseSpeed", /^(ktas|kts?|knots|mph)$/i);
	const burn = figureIn(airplane, "fuelBurn", /^(gal\/hr?|gph)$/i);
	const usable = figureIn(airplane, "usableFuel", /^gal(lons)?$/i);
	if (!cruise || !burn || !usable) return undefined;
	const cruiseKt = cruise.low * (/mph/i.test(cruise.unit) ? KNOTS_PER_MPH : 1);
	return { cruiseKt, burnGph: burn.high, usableGal: usable.low };
}
