/** What loads with the Tools tab and a route's page. Each tool's own text loads with the tool. */
export const instructorToolText = {
	endorsements: { title: "Endorsements", hint: "Fill in and copy the FAA's logbook wording" },
	flightReview: {
		title: "Flight review",
		hint: "The checklist of 61.56, and when the next is due",
	},
	ipc: { title: "Instrument proficiency check", hint: "The IPC's tasks, and currency dates" },
	endOfCourse: {
		title: "End-of-course checklist",
		hint: "What a student needs for the practical test",
	},
	stageCheck: {
		title: "Final stage check data sheet",
		hint: "Hours against the Part 61 or 141 minimums",
	},
	soloEndorsement: {
		within25: "Solo within 25 NM endorsement",
		within50: "Repeated solo endorsement",
		crossCountry: "Solo cross-country endorsement",
	},
	bothAirports: (from: string, to: string) => `${from} and ${to}`,
	notSolo: "No solo endorsement: this route is not open to solo flight.",
};
