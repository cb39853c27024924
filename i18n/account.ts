import { counted } from "./common";

const WRONG_PASSWORD = "That password is not right.";

export const accountText = {
	title: "Account",
	optional: "Optional. Sign in to share reports and keep your records on all your devices.",
	signIn: "Sign in",
	whatLeaves:
		"Signing in sends your email address and password to the school's server, and from then on your records: reviews, checks, bookmarks, forms and typed recitations. Recordings and downloads stay on this device. An instructor sees only the reports that you share.",
	noAccount: "The school makes accounts and resets forgotten passwords.",
	email: "Email",
	password: "Password",
	needsEmail: "Enter the email address of your school account.",
	needsPassword: "Enter your password.",
	wrongCredentials: "That email address or password is not right.",
	notSignedIn: (cause: string) => `${cause} Sharing needs sign-in; the rest of the app does not.`,
	signedInAs: (email: string) => `Signed in as ${email}`,
	lapsed: "Your sign-in has ended. Sign in again to share and sync.",
	parked:
		"The last account's records have been put away. They return when it signs in on this device again.",
	code: "Your instructor code",
	codeHint: "Students enter it to share a report with you.",
	signOut: "Sign out",
	signOutTitle: "Sign out?",
	signOutMessage:
		"Your records stay on this device. They, and whatever is added to them, remain yours until another account signs in here. Downloads of the school's own documents are removed.",
	signedOutHereOnly:
		"Signed out on this device. The server could not be told, so it will let the session expire.",
	changePassword: "Change password",
	currentPassword: "Current password",
	newPassword: "New password",
	repeatPassword: "New password again",
	passwordLength: (least: number, most: number) => `Use ${least} to ${most} characters.`,
	passwordsDiffer: "The two new passwords differ.",
	passwordFailures: { 400: WRONG_PASSWORD, 403: WRONG_PASSWORD },
	passwordChanged: "Your password was changed. Your other devices must sign in again.",
	deleteAccount: "Delete account",
	deleteHint:
		"This erases the account, its reports and its records from the school's server, and its records from this device. To keep your records, back them up to a file first.",
	deleteTitle: "Delete your account?",
	deleteMessage: "Your account, reports and records are erased. This cannot be undone.",
	deleted: "Your account and its records were deleted.",
	notErased: (cause: string) =>
		`Your account was deleted, but its records are still on this device. ${cause}`,
	absent: {
		belongs: (email: string) => `The records on this device belong to ${email}.`,
		erase: "Erase from this device",
		eraseTitle: (email: string) => `Erase the records of ${email}?`,
		eraseMessage:
			"What was synced stays on the school's server, and returns at the next sign-in. Recordings, drafts and anything done since the last sync are lost.",
		erased: "The records were erased from this device.",
	},
	sync: {
		title: "Sync",
		now: "Sync now",
		running: "Syncing",
		never: "Not synced yet",
		done: (when: string) => `Last synced ${when}`,
		unreachable: "Sync needs a connection.",
		failed: (cause: string) => `${cause} Your records are safe on this device.`,
		oversized: (count: number) =>
			`Too large to sync, and kept only on this device: ${counted(count, "record")}.`,
	},
};
