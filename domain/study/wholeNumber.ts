import { parseNumber } from "@/domain/numbers";

export function parseWholeNumber(typed: string, least: number, most: number): number | undefined {
	const value = parseNumber(typed) ?? Number.NaN;
	return Number.isInteger(value) && value >= least && value <= most ? value : undefined;
}
