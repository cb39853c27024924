import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { sendChanges } from "@/api/account";
import { watchWrites } from "@/db/queuedDatabase";
import { exchange, readUnsent } from "@/db/sync/exchange";
import { ownerId, presentOwner, takeOver } from "@/db/sync/owners";
import { userDatabase } from "@/db/userDatabase";
import type { Change } from "@/domain/api/merge";
import { takeOverSettings } from "@/store/personalSettings";
import { queryClient } from "@/store/queryClient";
import { withToken } from "@/store/signedIn";
import { type Session, useSessionStore } from "@/store/useSessionStore";
import { useSyncStore } from "@/store/useSyncStore";
import { recordsKey } from "./useRecords";

const AFTER_CHANGE_MS = 2000;

const isCurrent = (session: Session) => useSessionStore.getState().session === session;

function refresh(changes: Change[]): void {
	for (const name of new Set(changes.map(({ kind }) => kind))) {
		queryClient.invalidateQueries({ queryKey: recordsKey({ name }) });
	}
}

async function syncOnce(session: Session): Promise<void> {
	useSyncStore.setState({ running: true });
	try {
		const database = await userDatabase();
		const account = ownerId(session.user);
		// iOS keeps the keychain when the app is removed, so a session can be older than the database.
		const owner = await database.read(presentOwner);
		if (!isCurrent(session)) return;
		if (!owner) {
			await takeOverSettings(account);
			await takeOver(database, account);
		}
		const oversized = await exchange(database, {
			account,
			send: (request) => withToken((token) => sendChanges(token, request), session),
			onMerged: refresh,
		});
		if (isCurrent(session)) {
			useSyncStore.setState({ syncedAt: Date.now(), error: undefined, oversized });
		}
	} catch (error) {
		if (isCurrent(session)) useSyncStore.setState({ error: error as Error });
	} finally {
		useSyncStore.setState({ running: false });
	}
}

let last: Promise<void> = Promise.resolve();
let waiting: Promise<void> | undefined;

/** Resolves after a sync that began after the call. It never rejects: see `useSyncStore`. */
export function requestSync(): Promise<void> {
	waiting ??= last.then(() => {
		waiting = undefined;
		const { session } = useSessionStore.getState();
		return session ? syncOnce(session) : undefined;
	});
	last = waiting;
	return waiting;
}

/** Syncs now, then shortly after each change and when the app or the network returns, until stopped. */
export function keepSynced(): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;
	const sendIfAny = async () => {
		timer = undefined;
		const { changes } = await (await userDatabase()).read(readUnsent);
		if (changes.length > 0) requestSync();
	};
	const stopWatching = watchWrites(() => {
		timer ??= setTimeout(() => sendIfAny().catch(console.warn), AFTER_CHANGE_MS);
	});
	const subscriptions = [
		AppState.addEventListener("change", (state) => state !== "inactive" && requestSync()),
		addNetworkStateListener(({ isConnected }) => isConnected && requestSync()),
	];
	requestSync();
	return () => {
		clearTimeout(timer);
		stopWatching();
		for (const subscription of subscriptions) subscription.remove();
	};
}
