import { type ByField, type Field, readFields } from "@/domain/calculators/form";
import type { Equipment } from "@/domain/fleet/equipment";
import { icingText as text } from "@/i18n/icing";

/** Pilot's Handbook of Aeronautical Knowledge, figure 7-12: 70 °F and 100 °F. */
const LIKELY = { celsius: 21.2, humidity: 80 };
const POSSIBLE = { celsius: 38, humidity: 50 };

/** The handbook says only "approaches 0 °C". The margin is ours. */
const IMPACT_ICE_CELSIUS = 10;

/** None of these means "no risk", since the handbook allows that ice forms outside its chart. */
export type IcingFinding = keyof typeof text.findings;

/** Over water, by the Magnus formula. Whole percent, so that the band agrees with the figure shown. */
export function relativeHumidity(celsius: number, dewPoint: number): number {
	const exponent = (at: number) => (17.625 * at) / (243.04 + at);
	return Math.round(100 * Math.exp(exponent(dewPoint) - exponent(celsius)));
}

function carburetorFinding(celsius: number, dewPoint: number): IcingFinding {
	const humidity = relativeHumidity(celsius, dewPoint);
	const within = (band: typeof LIKELY) => celsius <= band.celsius && humidity >= band.humidity;
	if (within(LIKELY)) return "carburetorLikely";
	return within(POSSIBLE) ? "carburetorPossible" : "carburetorOffChart";
}

/** Any intake can be blocked from outside; only a carburetor makes its own ice. */
export function icingFindings(
	induction: Equipment["induction"],
	celsius: number,
	dewPoint: number,
): IcingFinding[] {
	const cold = celsius <= IMPACT_ICE_CELSIUS;
	if (induction === "injected") return [cold ? "impactPossible" : "impactAloft"];
	const carburetor = carburetorFinding(celsius, dewPoint);
	return cold ? [carburetor, "impactPossible"] : [carburetor];
}

const degrees: Field = { unit: "°C", min: -60, max: 50 };
export const airFields = { temperature: degrees, dewPoint: degrees };
export type TypedAir = ByField<keyof typeof airFields, string>;

export function readAir(typed: TypedAir): ReturnType<typeof readFields<keyof TypedAir>> {
	const read = readFields(airFields, typed);
	const impossible = read.values && read.values.dewPoint > read.values.temperature;
	return impossible ? { errors: { dewPoint: text.dewPointTooHigh } } : read;
}
