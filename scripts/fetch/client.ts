import pRetry, { AbortError } from "p-retry";
import pThrottle from "p-throttle";

export type Pace = { requestsPerSecond: number; firstRetryMs: number };

/** The eCFR allows 8 requests a second, and its 429 does not say how long to wait. */
const POLITE: Pace = { requestsPerSecond: 4, firstRetryMs: 2000 };
const RETRIES = 4;
const REQUEST_TIMEOUT_MS = 180_000;
const PROBE_TIMEOUT_MS = 3000;

export class NotFound extends Error {}

/** Thrown by a reader when the answer is good but the publisher is not ready. */
export class NotYet extends Error {}

export type Client = <Value>(url: string, read: (bytes: Buffer) => Value) => Promise<Value>;

function headers() {
	const contact = process.env.FETCH_CONTACT ? ` (+${process.env.FETCH_CONTACT})` : "";
	return { "User-Agent": `FlightTrainingReference/1.0${contact}`, "Accept-Encoding": "gzip" };
}

async function request(url: string): Promise<Buffer> {
	const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
	const [response, body] = await fetch(url, { headers: headers(), signal })
		.then(async (answer) => [answer, await answer.arrayBuffer()] as const)
		.catch((error: Error) => {
			throw new Error(`${url} could not be downloaded (${error.message})`);
		});
	if (response.ok) return Buffer.from(body);
	const message = `${url} answered ${response.status}`;
	if (response.status === 429 || response.status >= 500) throw new Error(message);
	throw new AbortError(response.status === 404 ? new NotFound(message) : message);
}

export function makeClient(log: (line: string) => void, pace: Pace = POLITE): Client {
	const paced = pThrottle({ limit: 1, interval: 1000 / pace.requestsPerSecond })(request);
	return (url, read) =>
		pRetry(
			async () => {
				const bytes = await paced(url);
				try {
					return read(bytes);
				} catch (error) {
					if (error instanceof NotYet) throw error;
					throw new AbortError(`${url} cannot be read: ${(error as Error).message}`);
				}
			},
			{
				retries: RETRIES,
				minTimeout: pace.firstRetryMs,
				onFailedAttempt: ({ message, retriesLeft }) => {
					if (retriesLeft > 0) log(`  ${message}; trying again`);
				},
			},
		);
}

/** Whether any of these servers answers at all, so that an offline machine does not sit through retries. */
export function anyAnswers(urls: string[]): Promise<boolean> {
	const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
	return Promise.any(
		urls.map((url) => fetch(url, { method: "HEAD", headers: headers(), signal })),
	).then(
		() => true,
		() => false,
	);
}
