import { formatNumber, parseNumber } from "@/domain/numbers";
import { paperworkText as text } from "@/i18n/paperwork";
import { groupsOf } from "./checklists";
import type { Requirement } from "./requirement";
import { isForCourse, type Sheet } from "./sheet";

const MOST = 50_000;
const TOTALS = ["total", "courseFlight"];

export type Standing = { met: boolean; status: string; value?: number; error?: string };

/** Where a sheet keeps a line's tick or entry. What was entered for one course never counts for another. */
export function keyOf(sheet: Sheet, id: string): string {
	return isForCourse(sheet) ? `${sheet.certificate}.${id}` : id;
}

export function formatAmount(amount: number | string, { minimum }: Requirement): string {
	return minimum?.unit === "hours" ? text.hours(amount) : String(amount);
}

function faultOf(sheet: Sheet, { id, minimum }: Requirement, value: number): string | undefined {
	if (value < 0 || value > MOST) return text.faults.number;
	if (minimum?.unit === "count") return Number.isInteger(value) ? undefined : text.faults.whole;
	const whole = requirementsOf(sheet).find((other) => TOTALS.includes(other.id));
	const total = whole && parseNumber(sheet.entries[keyOf(sheet, whole.id)] ?? "");
	const over = id !== "groundTraining" && total !== undefined && value > total;
	return over ? text.faults.overTotal : undefined;
}

export function standingOf(sheet: Sheet, requirement: Requirement): Standing {
	const { id, minimum } = requirement;
	if (!minimum) {
		const met = sheet.ticks.includes(keyOf(sheet, id));
		return { met, status: met ? text.met : text.open };
	}
	const typed = sheet.entries[keyOf(sheet, id)]?.trim();
	if (!typed) return { met: false, status: text.notEntered };
	const value = parseNumber(typed);
	const error = value === undefined ? text.faults.number : faultOf(sheet, requirement, value);
	if (value === undefined || error) return { met: false, status: text.invalid, error };
	if (value >= minimum.least) return { met: true, status: text.met, value };
	// Rounded up, so that flying the shortfall is enough; 40 - 39.9 is a hair over 0.1 in binary.
	const tenths = Math.max(1, Math.ceil((minimum.least - value) * 10 - 1e-6));
	const short = formatNumber(tenths / 10, minimum.unit === "hours" ? 1 : 0);
	return { met: false, status: text.short(formatAmount(short, requirement)), value };
}

export function requirementsOf(sheet: Sheet): Requirement[] {
	return groupsOf(sheet).flatMap(({ requirements }) => requirements);
}

export function progressOf(sheet: Sheet): { done: number; total: number } {
	const all = requirementsOf(sheet);
	return { done: all.filter((one) => standingOf(sheet, one).met).length, total: all.length };
}
