/** What loads with the Tools tab and a route's page. Each helper's own text loads with the helper. */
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
	soloEndorsement: "Solo cross-country endorsement",
	notSolo: "No solo endorsement: this route is not open to solo flight.",
};
