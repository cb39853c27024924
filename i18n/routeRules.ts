const instrument =
	"dual, under IFR, along airways or as ATC directs; an approach at each airport; three kinds of approach.";
const commercialLong =
	"solo, or performing the duties of pilot in command with an instructor on board.";

export const routeRuleText = {
	title: "What it counts for",
	hint: "Distance rules for airplane single-engine. Reach is the straight line from the first airport to the farthest landing. Overflown points count only as routed.",
	names: {
		"solo-within-25": "Solo within 25 NM",
		"solo-within-50": "Repeated solo within 50 NM",
		"cross-country-time": "Cross-country time",
		"private-night-dual": "Private night dual",
		"private-long-solo-61": "Private long solo, Part 61",
		"private-long-solo-141": "Private long solo, Part 141",
		"instrument-61": "Instrument flight, Part 61",
		"instrument-141": "Instrument flight, Part 141",
		"commercial-dual": "Commercial dual",
		"commercial-long-61": "Commercial long, Part 61",
		"commercial-long-141": "Commercial long, Part 141",
	},
	goals: {
		within25: "Solo within 25 NM",
		within50: "Solo within 50 NM",
		crossCountry: "Cross-country time",
		night: "Night dual",
		longSolo: "Long solo",
		instrument: "Instrument",
		commercialDual: "Commercial dual",
		commercialLong: "Commercial long",
	},
	cannotCheck: "The app cannot check:",
	conditions: {
		"solo-within-25":
			"the flight is to practice takeoffs and landings; you were trained over the route both ways and at that airport; you are endorsed for it.",
		"solo-within-50":
			"you were trained over the route both ways and at each airport; you hold the solo cross-country endorsements and one for this repeated route.",
		"cross-country-time":
			"you navigate to the landing by dead reckoning, pilotage or navigation aids. A student flying solo needs the endorsements of 61.93(c).",
		"private-night-dual": "flown at night, with an instructor.",
		"private-long-solo-61": "flown solo, with a full-stop landing at each point.",
		"private-long-solo-141": "flown solo, with a landing at each point.",
		"instrument-61": instrument,
		"instrument-141": instrument,
		"commercial-dual": "two hours with an instructor; one such flight by day and one at night.",
		"commercial-long-61": commercialLong,
		"commercial-long-141": commercialLong,
	},
	measures: {
		reach: "Reach",
		total: "Total",
		routed: "As routed",
		longestLeg: "Longest leg",
		landingPoints: "Landing points:",
	},
	needs: { atMost: "needs at most", atLeast: "needs", over: "needs more than" },
	nm: (amount: string) => `${amount} NM`,
	met: "Meets the distance",
	missed: "Does not meet",
	marginal: "marginal",
	marginalHint: "marginal, confirm with your instructor",
	passed: "met",
	short: "not met",
	approvedFor: "School approved",
	notApprovedFor: "Not approved for this",
	showOthers: (count: number, met: number) => `Show the other ${count} rules (${met} met)`,
	hideOthers: "Hide the other rules",
	open: (citation: string) => `Read ${citation}`,
};
