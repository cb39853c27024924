import { formatDay } from "@/domain/dateText";
import { sharingText } from "@/i18n/sharing";
import { studyText } from "@/i18n/study";

export function reportDates(range: { rangeFrom: string; rangeTo: string }): string {
	return studyText.report.between(formatDay(range.rangeFrom), formatDay(range.rangeTo));
}

export function shareDates(share: { createdAt: string; expiresAt: string }): string {
	return sharingText.inbox.dates(formatDay(share.createdAt), formatDay(share.expiresAt));
}
