import { create } from "zustand";
import { keepSecret, readSecret } from "@/device/secretStorage";
import type { Role } from "@/domain/school";

export type Session = {
	token: string;
	user: { id: string; email: string; role: Role; instructorCode?: string | null };
};

const SECRET = "session";

/** `session` is null while signed out. `loaded` turns true once the device's keychain has been read. */
export const useSessionStore = create<{ session: Session | null; loaded: boolean }>(() => ({
	session: null,
	loaded: false,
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

export async function keepSession(session: Session | null): Promise<void> {
	await restored;
	await keepSecret(SECRET, session && JSON.stringify(session));
	useSessionStore.setState({ session });
}
