import { sum } from "@/domain/arithmetic";
import type { Airplane } from "@/domain/fleet/types";
import { formatDegrees, type Wind } from "@/domain/flight/windTriangle";
import { formatNumber } from "@/domain/numbers";
import { routePlanText as text } from "@/i18n/routePlan";
import { type Encounter, encountersBetween } from "./airspace";
import { formatNm } from "./credit";
import { type FuelPolicy, type FuelSpan, LEGAL_RESERVE, planFuel } from "./fuel";
import { type Leg, planLegs } from "./legs";
import { type Performance, performanceOf } from "./performance";
import type { Flight, RouteBook } from "./types";
import { readWind, type WindInput } from "./windInput";

/** A flight worked out for one airplane: what both the page and the printed sheet show. */
export type Plan = {
	flight: Flight;
	legs: (Leg & { encounters: Encounter[] })[];
	fuel: FuelSpan[];
	fuelPolicy: FuelPolicy;
	performance?: Performance;
	wind?: Wind;
	/** Why there are no times or fuel. */
	obstacle?: "figures" | "windInput" | "wind";
};

export function planFlight(
	flight: Flight,
	book: RouteBook,
	airplane: Airplane,
	windInput: WindInput,
	day: Date,
): Plan {
	const { wind, errors } = readWind(windInput);
	const performance = performanceOf(airplane);
	const fuelPolicy = book.policy ?? LEGAL_RESERVE;
	const legs = planLegs(flight, day, errors ? undefined : performance, wind).map((leg) => ({
		...leg,
		encounters: encountersBetween(leg.from, leg.to, book.areas),
	}));
	const fuel = performance ? planFuel(legs, flight.fuelStops, performance, fuelPolicy) : [];
	const plan = { flight, legs, fuel, fuelPolicy, performance, wind };
	if (!performance) return { ...plan, obstacle: "figures" };
	return fuel.length > 0 ? plan : { ...plan, obstacle: errors ? "windInput" : "wind" };
}

function formatMinutes(minutes: number): string {
	const whole = Math.round(minutes);
	return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

/** The labelled figures of a leg. Heading and ground speed come with a wind. */
export function legFigures(leg: Leg, { wind }: Plan): { label: string; value: string }[] {
	const { flown } = leg;
	const withWind = {
		heading: flown && formatDegrees(flown.magneticHeadingDeg),
		groundSpeed: flown && formatNumber(flown.groundSpeedKt),
	};
	const values = {
		distance: formatNm(leg.nm),
		trueCourse: formatDegrees(leg.trueCourseDeg),
		magneticCourse: formatDegrees(leg.magneticCourseDeg),
		...(wind && withWind),
		time: flown && formatMinutes(flown.minutes),
		fuel: flown && formatNumber(flown.gallons, 1),
	};
	return Object.entries(values).map(([key, value]) => ({
		label: text.columns[key as keyof typeof text.columns],
		value: value ?? text.noValue,
	}));
}

export function altitudeLine({ thousands, suggestedFt }: Leg, { flight }: Plan): string {
	const rule = flight.flightRules === "IFR" ? text.assignedByAtc : text.cruising[thousands];
	return suggestedFt ? `${rule} · ${text.suggested(formatNumber(suggestedFt))}` : rule;
}

export function totalLine({ legs, obstacle }: Plan): string {
	const nm = formatNm(sum(legs.map((leg) => leg.nm)));
	const minutes = sum(legs.map(({ flown }) => flown?.minutes ?? 0));
	return text.asFlown(nm, obstacle ? undefined : formatMinutes(minutes));
}

export function basisLine({ performance, wind, obstacle }: Plan, airplane: Airplane): string {
	if (obstacle || !performance) return text.obstacles[obstacle ?? "figures"];
	const air = wind ? text.inWind(formatDegrees(wind.fromDeg), wind.speedKt) : text.inCalm;
	const name = `${airplane.model} ${airplane.tail}`;
	return text.basis(name, formatNumber(performance.cruiseKt), performance.burnGph, air);
}

export function fuelLines(span: FuelSpan, { fuelPolicy }: Plan): { verdict: string; sum: string } {
	const gal = (value: number) => formatNumber(value, 1);
	return {
		verdict: text.fuelNeeded(gal(span.neededGal), gal(span.usableGal)),
		sum: text.fuelSum(
			gal(span.tripGal),
			gal(span.allowanceGal),
			gal(span.reserveGal),
			fuelPolicy.fuelReserveMinutes,
		),
	};
}
