import {
	type Credentials,
	closeSession,
	openSession,
	removeAccount,
	replacePassword,
} from "@/api/account";
import { eraseOwner, ownerId, presentOwner, takeOver } from "@/db/sync/owners";
import { userDatabase } from "@/db/userDatabase";
import { removeFileCopies } from "@/device/fileCopies";
import { accountText } from "@/i18n/account";
import { erasePersonalSettings, takeOverSettings } from "@/store/personalSettings";
import { queryClient } from "@/store/queryClient";
import { endSession, withToken } from "@/store/signedIn";
import { dismissNotices, showNotice } from "@/store/useNoticeStore";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import { currentSession, keepSession } from "@/store/useSessionStore";
import { useSyncStore } from "@/store/useSyncStore";
import { attempt } from "./attempt";
import { eraseRecordings } from "./eraseRecordings";
import { removeSchoolDownloads } from "./keptDownloads";
import { ALL_RECORDS } from "./useRecords";

export async function signIn(credentials: Credentials): Promise<void> {
	const { token, expiresAt: _, ...user } = await openSession(credentials);
	await takeOverSettings(ownerId(user));
	const parked = await takeOver(await userDatabase(), ownerId(user));
	// Resetting, unlike invalidating, never shows the last person's records while the new ones load.
	if (parked) queryClient.resetQueries(ALL_RECORDS);
	else queryClient.invalidateQueries(ALL_RECORDS);
	// A Retry left by the last person would save their work into this account.
	if (parked) dismissNotices();
	if (parked) await removeSchoolDownloads();
	useSyncStore.setState({ running: false }, true);
	await keepSession({ token, user });
	usePreferenceStore.setState({ role: user.role });
	if (parked) showNotice({ message: accountText.parked });
}

export async function syncNow(): Promise<void> {
	await (await import("./syncing")).requestSync();
}

export async function changePassword(passwords: {
	password: string;
	newPassword: string;
}): Promise<void> {
	await withToken((token) => replacePassword(token, passwords));
	showNotice({ message: accountText.passwordChanged });
}

/** Works without a connection too. The records stay, and are sent when the account next signs in. */
export async function signOut(): Promise<void> {
	await syncNow().catch(console.warn);
	const session = await currentSession();
	await endSession();
	await removeSchoolDownloads();
	if (!session) return;
	closeSession(session.token).catch(() =>
		showNotice({ message: accountText.signedOutHereOnly, tone: "caution" }),
	);
}

async function eraseFromDevice(account: string): Promise<void> {
	const database = await userDatabase();
	// By the time of a Retry, someone else may have signed in.
	if ((await database.read(presentOwner))?.id === account) {
		await eraseRecordings();
		await erasePersonalSettings();
		removeFileCopies();
	}
	await eraseOwner(database, account);
	queryClient.resetQueries(ALL_RECORDS);
}

/** For a signed-out owner. The server is not told, so what was synced returns at the next sign-in. */
export async function eraseLocalCopy(account: string): Promise<void> {
	await removeSchoolDownloads();
	if (await attempt(() => eraseFromDevice(account))) {
		showNotice({ message: accountText.absent.erased });
	}
}

export async function deleteAccount(password: string): Promise<void> {
	const session = await currentSession();
	await withToken((token) => removeAccount(token, password));
	await endSession();
	await removeSchoolDownloads();
	if (!session) return;
	if (await attempt(() => eraseFromDevice(ownerId(session.user)), accountText.notErased)) {
		showNotice({ message: accountText.deleted });
	}
}
