export const holdingText = {
	fields: {
		inbound: "Inbound course",
		heading: "Your heading at the fix",
		trueAirspeed: "True airspeed",
		windFrom: "Wind from, magnetic",
		windSpeed: "Wind speed",
	},
	hints: {
		inbound: "Magnetic, toward the fix. Holding toward a VOR on its 090 radial, this is 270.",
		windFrom: "Winds aloft forecasts are true: add west variation, subtract east.",
		windSpeed: "For calm air, enter 0 here and above.",
	},
	holdingSpeed: (speed: string) =>
		`The school holds at ${speed}. True airspeed is about 2% more for each 1,000 ft.`,
	turnsLabel: "Turns",
	turns: { right: "Right turns", left: "Left turns" },
	compass: ["north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"],
	holding: (side: string, turns: string) => `Hold ${side} of the fix, ${turns.toLowerCase()}`,
	entries: { direct: "Direct", parallel: "Parallel", teardrop: "Teardrop" },
	entry: (name: string) => `${name} entry`,
	eitherEntry: (one: string, other: string) => `${one} or ${other.toLowerCase()} entry`,
	line: (one: string, other: string, heading: string) =>
		`the line between the ${one} and ${other} sectors (heading ${heading})`,
	onLine: (line: string) => `You are on ${line}. Either entry will do.`,
	nearLine: (degrees: number, line: string) =>
		`You are ${degrees}° from ${line}. Within 5°, either entry will do.`,
	leg: (course: string, heading?: string) =>
		heading ? `${course} (heading ${heading} in this wind)` : course,
	fly: {
		direct: (turn: string) => `Direct: cross the fix and turn ${turn} to the outbound heading.`,
		teardrop: (leg: string, turn: string) =>
			`Teardrop: cross the fix, track ${leg} for 1 minute, then turn ${turn} to join the inbound course.`,
		parallel: (leg: string, turn: string) =>
			`Parallel: cross the fix, track ${leg} on the non-holding side for 1 minute, then turn ${turn} through more than 180°, back to the fix or the inbound course.`,
	},
	drawing: (hold: string, entry: string) => `Drawing: ${hold}. ${entry}.`,
	north: "N ↑",
	legend: {
		wind: "Solid: the pattern's track in this wind. Dashed: a sketch of your arrival and entry.",
		calm: "Solid: the pattern in still air. Dashed: a sketch of your arrival and entry.",
	},
	needsCourse: "Enter the inbound course and your heading",
	needsWind: "Add the true airspeed and the wind for headings and times.",
	windSection: "Headings and times",
	methodInShort: "Solved exactly for standard-rate turns, not by rule of thumb",
	altitude: "Altitude",
	altitudes: { 60: "14,000 ft MSL or below", 90: "Above 14,000 ft" },
	figures: {
		inboundHeading: "Inbound heading",
		outboundHeading: "Outbound heading",
		outboundTime: "Outbound time",
		inboundTime: "Inbound time",
	},
	correction: (degrees: number, side: number) =>
		degrees === 0 ? "No correction" : `${degrees}° ${side < 0 ? "left" : "right"} for the wind`,
	fromWingsLevel: "From wings level",
	fromAbeam: (whole: string) => `From abeam the fix. From wings level, ${whole}.`,
	method: (tripled: string) =>
		`Method: the exact solution for standard-rate turns (3° a second) in a steady wind, which rolls out on the inbound course with the full inbound time to fly. The rule of thumb of three times the inbound correction gives ${tripled} outbound.`,
	firstCircuit:
		"The AIM has you fly the first outbound leg for the standard inbound time, then adjust. The real wind will differ, so correct by what each circuit shows.",
	tooStrong:
		"In this wind, no ordinary racetrack gives that inbound time at this airspeed. Hold at a higher speed within the limit, or ask ATC for longer legs.",
};
