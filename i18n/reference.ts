export const deckText = {
	place: (at: number, total: number) => `${at} of ${total}`,
	progress: "Place in the deck",
	reveal: "Show the answer",
	previous: "Previous",
	next: "Next",
	again: "Start again",
	shuffle: "Shuffle",
};

export const lightSignalText = {
	intro: "What the tower means when it cannot reach you by radio.",
	ground: "On the ground",
	flight: "In flight",
	acknowledge: "To acknowledge",
};

export const flashcardText = {
	show: "Cards",
	kinds: { all: "All", sign: "Signs", marking: "Markings" },
	prompts: {
		sign: "What does this sign tell you?",
		marking: "What does this marking tell you?",
	},
	view: "Seen from above, heading up the page. Not to scale.",
};

export const radioText = {
	field: "Airport",
	fields: { towered: "Towered", nontowered: "No tower" },
	runway: "Runway",
	atBase: (callSign: string, airport: string) => `You are ${callSign}, at your base, ${airport}.`,
	away: (callSign: string, airport: string, base: string) =>
		`You are ${callSign}, from ${base}. These scenes are at ${airport}, the nearest such airport on the school's list.`,
	blanks:
		"Say each call aloud, filling in what is in parentheses. Frequencies, taxiways and special airspace procedures are left out: look them up before you fly.",
	restrictions: (airport: string, note: string) => `${airport}: ${note}`,
	heard: "You hear",
	say: "You say",
	noAirport: "The school lists no such airport",
	noAirportHint:
		"Try the other kind, or ask the school to list your base and its neighbors, with their runways and towers.",
};

export const safetyReportText = {
	name: "NASA safety reports",
	absentHint:
		"Whoever builds the app can add them by putting a CSV export from NASA's ASRS database in sources/asrs.",
	caveat:
		"Voluntary and unverified. Each report is one side of the story, and their number says nothing about how safe an airport is.",
	place: "Place",
	otherAirports: "Other school airports",
	everywhere: "All reports",
	count: (count: number) => (count === 1 ? "1 report" : `${count} reports`),
	fromState: (base: string, state: string) =>
		`No report here names ${base}. These are from elsewhere in ${state}.`,
	none: "No reports for this place",
	noneHint: "That does not mean that nothing happened there. Try another place, or all reports.",
	number: (acn: string) => `ACN ${acn}`,
	read: "Read the report",
	close: "Close the report",
	narrative: (number: number, of: number) => (of > 1 ? `Reporter ${number}` : "Reporter"),
	credit: "From NASA's Aviation Safety Reporting System, which writes commas as semicolons.",
};
