import type { Wind } from "@/domain/flight/windTriangle";
import { parseNumber } from "@/domain/numbers";
import { routePlanText } from "@/i18n/routePlan";

const LIMITS = { from: 360, speed: 200 };

export type WindInput = { from: string; speed: string };

/** Both fields empty is calm air. A half-typed wind is an error, never a calm. */
export function readWind(input: WindInput): { wind?: Wind; errors?: Partial<WindInput> } {
	if (`${input.from}${input.speed}`.trim() === "") return {};
	const read = (field: keyof WindInput) => {
		const value = parseNumber(input[field]);
		return value !== undefined && value >= 0 && value <= LIMITS[field] ? value : undefined;
	};
	const [fromDeg, speedKt] = [read("from"), read("speed")];
	if (fromDeg !== undefined && speedKt !== undefined) return { wind: { fromDeg, speedKt } };
	const errors = {
		from: fromDeg === undefined ? routePlanText.enterUpTo(LIMITS.from) : undefined,
		speed: speedKt === undefined ? routePlanText.enterUpTo(LIMITS.speed) : undefined,
	};
	return { errors };
}
