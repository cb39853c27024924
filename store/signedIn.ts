import { ApiFailure } from "@/api/client";
import { statusOf } from "@/api/failures";
import { queryClient } from "./queryClient";
import { currentSession, keepSession, type Session } from "./useSessionStore";

/** Starts the key of every query whose answer is for the signed-in account's eyes only. */
export const ACCOUNT_KEY = "account";

/** `lapsed` says that the server ended the session, where the user did not. */
export async function endSession(lapsed = false): Promise<void> {
	await keepSession(null, lapsed);
	queryClient.removeQueries({ queryKey: [ACCOUNT_KEY] });
}

/**
 * Makes a call with the session's token. If the server no longer knows it, the app signs out.
 * With `only`, the call is made as that session or not at all.
 */
export async function withToken<Reply>(
	call: (token: string) => Promise<Reply>,
	only?: Session,
): Promise<Reply> {
	const session = await currentSession();
	if (!session || (only && only !== session)) throw new ApiFailure("refused", 401);
	try {
		return await call(session.token);
	} catch (error) {
		if (statusOf(error as Error) === 401 && session === (await currentSession())) {
			await endSession(true);
		}
		throw error;
	}
}
