import { create } from "zustand";
import { keepSecret, readSecret } from "@/device/secretStorage";
import type { Account } from "@/domain/api/auth";

export type Session = { token: string; user: Account };

type State = {
	/** Null while signed out. */
	session: Session | null;
	/** True once the device's keychain has been read. */
	loaded: boolean;
	/** The server ended the last session. */
	lapsed: boolean;
};

const SECRET = "session";

export const useSessionStore = create<State>(() => ({
	session: null,
	loaded: false,
	lapsed: false,
}));

const restored = readSecret(SECRET)
	.then((stored) => useSessionStore.setState({ session: JSON.parse(stored ?? "null") }))
	.catch(console.warn)
	.finally(() => useSessionStore.setState({ loaded: true }));

/** For code outside a component. */
export async function currentSession(): Promise<Session | null> {
	await restored;
	return useSessionStore.getState().session;
}

export async function keepSession(session: Session | null, lapsed = false): Promise<void> {
	await restored;
	await keepSecret(SECRET, session && JSON.stringify(session));
	useSessionStore.setState({ session, lapsed });
}
