import { inboxSchema, sharedReportSchema, shareReceiptSchema } from "@/domain/api/reports";
import type { PracticeReport } from "@/domain/study/report";
import { callServer } from "./client";

export function sendReport(token: string, instructorCode: string, payload: PracticeReport) {
	const body = { instructorCode, rangeFrom: payload.from, rangeTo: payload.to, payload };
	return callServer("/reports", { method: "POST", token, body, reply: shareReceiptSchema });
}

export function fetchInbox(token: string, before?: string) {
	const page = before ? `&before=${encodeURIComponent(before)}` : "";
	return callServer(`/reports?inbox=me${page}`, { token, reply: inboxSchema });
}

export function fetchSharedReport(token: string, id: string) {
	return callServer(`/reports/${encodeURIComponent(id)}`, { token, reply: sharedReportSchema });
}
