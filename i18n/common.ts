export function counted(count: number, one: string, many = `${one}s`): string {
	return `${count} ${count === 1 ? one : many}`;
}

export const commonText = {
	appName: "Flight Training Reference",
	tabs: {
		procedures: "Procedures",
		study: "Study",
		library: "FAR/AIM",
		aircraft: "Aircraft",
		tools: "Tools",
	},
	certificates: {
		private: "Private",
		instrument: "Instrument",
		commercial: "Commercial",
		cfi: "CFI",
	},
	roles: { student: "Student", instructor: "Instructor" },
	settings: "Settings",
	back: "Back",
	backToList: "Back to the list",
	cancel: "Cancel",
	close: "Close",
	delete: "Delete",
	dismiss: "Dismiss",
	retry: "Retry",
	save: "Save",
	loading: "Loading",
	clearSearch: "Clear the search",
	signKey: "±",
	changeSign: (field: string) => `Change the sign of ${field}`,
	date: {
		shape: "As in 3/9/2027 or March 9, 2027",
		bad: "Enter a real date, as in 3/9/2027 or March 9, 2027.",
		today: "Today",
		todayFor: (field: string) => `Set to today: ${field}`,
	},
	exportPdf: "Export PDF",
	notFound: "There is nothing at this address",
	notFoundHint: "It may belong to another edition of the school's content.",
	goHome: "Go to Procedures",
	failed: "Something went wrong",
	notSaved: (cause: string) => `Your change was not saved. ${cause}`,
	notDone: (cause: string) => `That did not work. ${cause}`,
	restart: "Restart the app",
	update: "Update now",
	updateReady: "A new edition is ready. Updating restarts the app and keeps your records.",
	otherTab: "The app is open in another tab. Close that one, and your records will open here.",
	storage: {
		damaged:
			"Your stored records could not be read. They have been kept as they are, and nothing new can be saved.",
		newer:
			"Your records were saved by a newer version of the app. They have been kept: update the app to use them.",
	},
	sampleNotice: "Sample data. Check every figure against the airplane's own handbook.",
	shortDisclaimer: "This does not replace instruction or the airplane's operating handbook.",
	disclaimer:
		"This app does not replace instruction from a flight instructor or the airplane's operating handbook. Where they differ from it, they govern.",
	revision: (revision: string, day: string) => `Revision ${revision} of ${day}`,
	printedOn: (day: string) => `Printed ${day}`,
};
