import { formatDay } from "@/domain/dateText";
import { citation } from "@/domain/routes/describe";
import { commonText } from "@/i18n/common";
import { paperworkText as text } from "@/i18n/paperwork";
import { flightReviewDue, instrumentDates, isDate } from "./dates";
import type { Requirement } from "./requirement";
import { isForCourse, type Sheet } from "./sheet";

export type DateLine = { label: string; hint?: string; value: string };

export function sourceOf({ id, rule }: Requirement): string {
	return rule ? citation(rule) : id;
}

/** "Private · Part 61 · Mar 9, 2027". */
export function summaryOf(sheet: Sheet): string {
	const course = [commonText.certificates[sheet.certificate], text.partName(sheet.part)];
	return [
		...(isForCourse(sheet) ? course : []),
		...(sheet.form === "ipc" ? [sheet.multiengine ? text.multi : text.single] : []),
		...(isDate(sheet.date) ? [formatDay(sheet.date)] : []),
	].join(" · ");
}

export function noteOf({ form, part }: Sheet): string {
	return text.notes[form === "stageCheck" ? part : form];
}

export function currencyLines(since: string): DateLine[] {
	if (!isDate(since)) return [];
	const { currentThrough, graceThrough, ipcFrom } = instrumentDates(since);
	return [
		{ label: text.currentThrough, value: formatDay(currentThrough) },
		{ label: text.graceThrough, hint: text.graceHint, value: formatDay(graceThrough) },
		{ label: text.ipcFrom, hint: text.ipcFromHint, value: formatDay(ipcFrom) },
	];
}

/** The dates that follow from passing a review or check on the sheet's date. */
export function dateLines({ form, date }: Sheet): DateLine[] {
	if (form === "ipc") return currencyLines(date);
	if (form !== "flightReview" || !isDate(date)) return [];
	return [{ label: text.reviewDue, value: formatDay(flightReviewDue(date)) }];
}
