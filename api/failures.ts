import { ApiFailure } from "./client";

/** A screen's own words for no connection, and for refusals by their HTTP status. */
export type Wording = { unreachable?: string; [status: number]: string };

export function statusOf(error: Error | null): number | undefined {
	return error instanceof ApiFailure ? error.status : undefined;
}

export function describeFailure(error: Error, wording: Wording): string {
	if (!(error instanceof ApiFailure)) return error.message;
	const own = error.kind === "unreachable" ? wording.unreachable : wording[error.status ?? 0];
	return own ?? error.message;
}

/** False for a refusal that the same request would only meet again. */
export function isWorthRetrying(error: Error): boolean {
	const status = statusOf(error);
	return status === undefined || status === 429 || status >= 500;
}
