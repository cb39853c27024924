import { formatDegrees, solveWindTriangle, windComponents } from "@/domain/flight/windTriangle";
import { formatNumber } from "@/domain/numbers";
import { calculatorText as text } from "@/i18n/calculators";
import { densityAltitude, pressureAltitude, standardTemperature, trueAirspeed } from "./atmosphere";
import type { Answer, Calculator, Field } from "./form";

export type CalculatorId = keyof typeof text.tools;

const labels = text.answers;
const direction: Field = { unit: "°", min: 0, max: 360 };
const wind: Field = { unit: "kt", min: 0, max: 200 };
const speed: Field = { unit: "kt", min: 1, max: 400 };
const altitude: Field = { unit: "ft", min: -2000, max: 30_000 };
const height: Field = { unit: "ft", min: 0, max: 30_000 };
const temperature: Field = { unit: "°C", min: -70, max: 60 };
const gallons: Field = { unit: "gal", min: 0, max: 500 };
const optional = (field: Field): Field => ({ ...field, optional: true });

/** Each pair, and how many of the second make one of the first. */
const CONVERSIONS = [
	["NM", "SM", 1852 / 1609.344],
	["NM", "km", 1.852],
	["kt", "mph", 1852 / 1609.344],
	["ft", "m", 0.3048],
	["gal", "L", 3.785411784],
	["gal of avgas", "lb", 6],
	["lb", "kg", 0.45359237],
	["inHg", "hPa", 33.8639],
] as const;

function amount(label: string, value: number, unit: string, decimals = 0): Answer {
	return { label, value: `${formatNumber(value, decimals)} ${unit}` };
}

function components(
	courseDeg: number,
	fromDeg: number,
	speedKt: number,
	prefix: (label: string) => string = String,
): Answer[] {
	const { headwindKt, crosswindKt } = windComponents(courseDeg, { fromDeg, speedKt });
	const side =
		crosswindKt === 0 ? labels.crosswind : crosswindKt < 0 ? labels.fromLeft : labels.fromRight;
	return [
		{
			...amount(
				prefix(headwindKt < 0 ? labels.tailwind : labels.headwind),
				Math.abs(headwindKt),
				"kt",
				1,
			),
			warning: headwindKt < 0,
		},
		amount(prefix(side), Math.abs(crosswindKt), "kt", 1),
	];
}

export const calculators: Record<CalculatorId, Calculator> = {
	"wind-triangle": {
		fields: {
			course: direction,
			trueAirspeed: { ...speed, figure: { key: "cruiseSpeed", unit: "KTAS" } },
			windFrom: direction,
			windSpeed: wind,
		},
		solve: ({ course, trueAirspeed: airspeed, windFrom, windSpeed }) => {
			const solution = solveWindTriangle(course, airspeed, {
				fromDeg: windFrom,
				speedKt: windSpeed,
			});
			if (!solution) return text.windTooStrong;
			return [
				{ label: labels.heading, value: formatDegrees(solution.headingDeg) },
				amount(labels.groundSpeed, solution.groundSpeedKt, "kt"),
			];
		},
	},
	"wind-components": {
		fields: {
			runwayHeading: direction,
			windFrom: direction,
			windSpeed: wind,
			gust: optional(wind),
		},
		solve: ({ runwayHeading, windFrom, windSpeed, gust }) => {
			if (gust < windSpeed) return text.gustTooLow;
			const inGusts = Number.isNaN(gust)
				? []
				: components(runwayHeading, windFrom, gust, text.inGusts);
			return [...components(runwayHeading, windFrom, windSpeed), ...inGusts];
		},
	},
	fuel: {
		fields: {
			burn: { unit: "gal/h", min: 1, max: 100, figure: { key: "fuelBurn", unit: "gal/h" } },
			hours: { unit: "h", min: 0, max: 12 },
			reserve: { unit: "min", min: 0, max: 240 },
			taxiFuel: optional(gallons),
			usableFuel: { ...optional(gallons), figure: { key: "usableFuel", unit: "gal" } },
		},
		solve: ({ burn, hours, reserve, taxiFuel, usableFuel }) => {
			// Rounded up, so that a shortfall never reads as enough.
			const needed = Math.ceil(10 * (burn * (hours + reserve / 60) + (taxiFuel || 0)) - 1e-9) / 10;
			const spare = usableFuel - needed;
			const balance = {
				...amount(spare < 0 ? labels.short : labels.spare, Math.abs(spare), "gal", 1),
				warning: spare < 0,
			};
			return [
				amount(labels.fuelNeeded, needed, "gal", 1),
				...(Number.isNaN(spare) ? [] : [balance]),
			];
		},
	},
	"density-altitude": {
		fields: { altitude, altimeter: optional({ unit: "inHg", min: 26, max: 32 }), temperature },
		solve: ({ altitude: feet, altimeter, temperature: celsius }) => {
			const pressure = Number.isNaN(altimeter) ? feet : pressureAltitude(feet, altimeter);
			return [
				amount(labels.densityAltitude, densityAltitude(pressure, celsius), "ft"),
				amount(labels.pressureAltitude, pressure, "ft"),
				amount(labels.standardTemperature, standardTemperature(pressure), "°C", 1),
			];
		},
	},
	"true-airspeed": {
		fields: { calibratedAirspeed: { ...speed, max: 250 }, pressureAltitude: altitude, temperature },
		solve: (values) => [
			amount(
				labels.trueAirspeed,
				trueAirspeed(values.calibratedAirspeed, values.pressureAltitude, values.temperature),
				"kt",
			),
		],
	},
	descent: {
		fields: {
			heightToLose: height,
			descentRate: { unit: "ft/min", min: 50, max: 5000 },
			groundSpeed: speed,
		},
		solve: ({ heightToLose, descentRate, groundSpeed }) => {
			const minutes = heightToLose / descentRate;
			return [
				amount(labels.startDown, (minutes * groundSpeed) / 60, "NM", 1),
				amount(labels.time, minutes, "min", 1),
			];
		},
	},
	glide: {
		fields: {
			heightAboveGround: height,
			glideRate: {
				unit: "NM per 1,000 ft",
				min: 0.5,
				max: 10,
				figure: { key: "glideRange", unit: "NM per 1,000 ft" },
			},
		},
		solve: ({ heightAboveGround, glideRate }) => [
			amount(
				labels.glideRange,
				Math.floor((heightAboveGround * glideRate) / 100 + 1e-9) / 10,
				"NM",
				1,
			),
		],
	},
	"time-speed-distance": {
		fields: {
			minutes: optional({ unit: "min", min: 0.1, max: 1440 }),
			groundSpeed: optional(speed),
			distance: optional({ unit: "NM", min: 0.1, max: 5000 }),
		},
		solve: ({ minutes, groundSpeed, distance }) => {
			if ([minutes, groundSpeed, distance].filter(Number.isNaN).length !== 1) return text.fillTwo;
			if (Number.isNaN(minutes))
				return [amount(labels.time, (60 * distance) / groundSpeed, "min", 1)];
			if (Number.isNaN(distance))
				return [amount(labels.distance, (groundSpeed * minutes) / 60, "NM", 1)];
			return [amount(labels.groundSpeed, (60 * distance) / minutes, "kt")];
		},
	},
	"pivotal-altitude": {
		fields: { groundSpeed: speed, elevation: optional(altitude) },
		solve: ({ groundSpeed, elevation }) => {
			const aboveGround = groundSpeed ** 2 / 11.3;
			const indicated = Number.isNaN(elevation)
				? []
				: [amount(labels.onAltimeter, aboveGround + elevation, "ft MSL")];
			return [amount(labels.pivotalAltitude, aboveGround, "ft AGL"), ...indicated];
		},
	},
	conversions: {
		fields: { quantity: { unit: "", min: -1000, max: 1_000_000 } },
		solve: ({ quantity }) => [
			amount(text.convert("°C", "°F"), quantity * 1.8 + 32, "°F", 1),
			amount(text.convert("°F", "°C"), (quantity - 32) / 1.8, "°C", 1),
			...CONVERSIONS.flatMap(([from, to, factor]) => [
				amount(text.convert(from, to), quantity * factor, to, 2),
				amount(text.convert(to, from), quantity / factor, from, 2),
			]),
		],
	},
};
