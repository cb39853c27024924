import { counted } from "./common";

const REFUSED = "Code not valid or expired";
const UNREACHABLE = "Sharing needs a connection";

export const sharingText = {
	share: "Share",
	title: "Share with an instructor",
	hint: (days: number) =>
		`The instructor gets the report below and your email address, and can read it for ${days} days.`,
	needsSignIn: "Sharing needs sign-in",
	code: "Instructor code",
	codeHint: "Your instructor finds it in Settings.",
	needsCode: "Enter your instructor's code.",
	send: "Send report",
	sending: "Sending",
	sent: (code: string, until: string) => `Sent to ${code}. It can be read until ${until}.`,
	earlier: (code: string, until: string) => `Sent to ${code} · expires ${until}`,
	failures: {
		unreachable: UNREACHABLE,
		401: REFUSED,
		403: REFUSED,
		404: REFUSED,
	},
	inbox: {
		title: "Inbox",
		tileHint: "Reports that students have shared with you",
		needsSignIn: "Sign in to see the reports that students have shared with you.",
		notInstructor: "This is a student's account",
		notInstructorHint: "Only an instructor's account has a code and an inbox. Ask the school.",
		empty: "No reports yet",
		emptyHint: (days: number) =>
			`Give students your code. What they share stays here for ${days} days.`,
		refresh: "Refresh",
		more: "Show older reports",
		reviews: (count: number) => counted(count, "review"),
		studyDays: (count: number) => counted(count, "study day"),
		dates: (shared: string, expires: string) => `Shared ${shared} · expires ${expires}`,
		report: "Shared report",
		reportFailures: { unreachable: UNREACHABLE, 400: REFUSED, 403: REFUSED, 404: REFUSED },
	},
};
