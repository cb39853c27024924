import type { ZodType } from "zod";
import { ownOrigin } from "@/device/ownOrigin";
import { apiText } from "@/i18n/api";

const TIMEOUT_MS = 20_000;
/** What a proxy answers when the server behind it is down. */
const GATEWAY_FAULTS = [502, 503, 504];
/** What a plain file server answers, with a page of its own, where the API would be. */
const NO_API = [404, 405, 501];
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/;

/** `refused` has the server's `status`. `unexpected` is an answer that is not this API's. */
type FailureKind = "noServer" | "insecure" | "unreachable" | "slow" | "refused" | "unexpected";

/** Its message is fit to show, where a screen has no wording of its own. */
export class ApiFailure extends Error {
	constructor(
		readonly kind: FailureKind,
		readonly status?: number,
	) {
		super(kind === "refused" ? apiText.refused(status) : apiText[kind]);
	}
}

/** The full address of a route, such as `/documents/phak`. */
export function serverUrl(path: string): string {
	const address = process.env.EXPO_PUBLIC_SERVER_URL || ownOrigin();
	if (!address) throw new ApiFailure("noServer");
	const safe = address.startsWith("https://") || LOOPBACK.test(address);
	if (!safe && process.env.NODE_ENV === "production") throw new ApiFailure("insecure");
	return address.replace(/\/$/, "") + path;
}

export function authorization(token: string | undefined): Record<string, string> {
	return token ? { Authorization: `Bearer ${token}` } : {};
}

type Call<Reply> = {
	method?: "GET" | "POST" | "PUT" | "DELETE";
	token?: string;
	body?: unknown;
	/** Absent for a route that answers 204. */
	reply?: ZodType<Reply>;
};

/** One JSON call. It throws only `ApiFailure`. */
export async function callServer<Reply = void>(
	path: string,
	{ method = "GET", token, body, reply }: Call<Reply> = {},
): Promise<Reply> {
	const url = serverUrl(path);
	const timeout = new AbortController();
	const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
	let response: Response;
	let text: string;
	try {
		response = await fetch(url, {
			method,
			headers: {
				...authorization(token),
				...(body === undefined ? {} : { "Content-Type": "application/json" }),
			},
			body: JSON.stringify(body),
			signal: timeout.signal,
		});
		text = await response.text();
	} catch {
		throw new ApiFailure(timeout.signal.aborted ? "slow" : "unreachable");
	} finally {
		clearTimeout(timer);
	}
	const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
	if (GATEWAY_FAULTS.includes(response.status) || (NO_API.includes(response.status) && !isJson)) {
		throw new ApiFailure("unreachable");
	}
	if (!response.ok) throw new ApiFailure("refused", response.status);
	if (!reply && response.status !== 204) throw new ApiFailure("unexpected");
	try {
		return reply?.parse(JSON.parse(text)) as Reply;
	} catch {
		throw new ApiFailure("unexpected");
	}
}
