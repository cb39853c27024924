import { counted } from "./common";

export const backupText = {
	title: "Backup",
	hint: "A file with your reviews, checks and other records. It needs no account, and holds no recordings, downloads or settings.",
	backUp: "Back up to a file",
	fileTitle: (day: string) => `Flight training backup ${day}`,
	restore: "Restore",
	confirmTitle: "Restore this backup?",
	confirmMessage:
		"It is merged with the records on this device, and the later change to each is kept. Reviews from before a progress reset do not return.",
	restored: (count: number) =>
		count === 0
			? "This backup holds nothing newer than the records on this device."
			: `Restored ${counted(count, "record")}.`,
	unreadable: (count: number) =>
		`${counted(count, "entry", "entries")} in the file could not be read.`,
	notRestored: (cause: string) => `${cause} Nothing was changed.`,
	notABackup: "That file is not a backup made by this app, or it is damaged.",
	tooLarge: (megabytes: number) => `That file is over ${megabytes} MB, the limit for a backup.`,
	newer: "That backup was made by a newer version of the app. Update the app to restore it.",
};
