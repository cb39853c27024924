type Point = { code: string; kind: string };

const spell = ({ code, kind }: Point) => (kind === "stop" ? code : `over\u00a0${code}`);

export const routePlanText = {
	legs: "Legs",
	leg: "Leg",
	legsHint:
		"Courses are taken at the middle of each leg. The VFR cruising altitudes of 91.159 apply above 3,000 ft AGL; under IFR, ATC assigns altitudes.",
	path: (points: Point[]) => points.map(spell).join(" → "),
	columns: {
		distance: "NM",
		trueCourse: "True course",
		magneticCourse: "Mag course",
		heading: "Mag heading",
		groundSpeed: "Ground kt",
		time: "Time h:mm",
		fuel: "Fuel gal",
	},
	altitudeAndAirspace: "Altitude and airspace",
	noValue: "—",
	cruising: { odd: "VFR: odd thousands + 500 ft", even: "VFR: even thousands + 500 ft" },
	assignedByAtc: "IFR: altitude assigned by ATC",
	suggested: (feet: string) => `school suggests ${feet} ft MSL`,
	asFlown: (nm: string, time?: string) => `As routed: ${nm} NM${time ? `, ${time} in cruise` : ""}`,
	basis: (airplane: string, knots: string, burn: number, air: string) =>
		`${airplane} at ${knots} KTAS and ${burn} gal/h, ${air}.`,
	inCalm: "with no wind",
	inWind: (from: string, knots: number) => `wind from ${from} true at ${knots} kt`,
	obstacles: {
		figures:
			"No time or fuel: the school has not entered this airplane's cruise speed, fuel burn and usable fuel.",
		windInput: "No time or fuel until the wind is complete, or both of its fields are empty.",
		wind: "This wind is too strong for the airplane to fly every leg. Check the wind.",
	},
	windFrom: "Wind from",
	windSpeed: "Wind speed",
	trueDegrees: "° true",
	knots: "kt",
	enterUpTo: (limit: number) => `Enter 0 to ${limit}`,
	fuel: "Fuel",
	fuelHint:
		"From full tanks to each fuel stop. Approaches, holding, pattern work and flight to an alternate are extra.",
	enough: "Enough",
	notEnough: "Not enough",
	fuelNeeded: (needed: string, usable: string) => `Needs ${needed} of ${usable} gal usable`,
	fuelSum: (trip: string, allowance: string, reserve: string, minutes: number) =>
		`Cruise ${trip} + taxi and climb ${allowance} + reserve ${reserve} (${minutes} min)`,
	fuelShort: (model: string) => `The ${model} cannot fly this with its reserve. See Fuel below.`,
	refuelAt: (code: string) => `Refuel at ${code}`,
	sheet: "Route sheet",
	copy: "Copy route",
	copied: (route: string) => `Copied: ${route}`,
	copyRefused: "The clipboard is not available.",
	fpl: "Send .fpl file",
	log: "Navigation log",
	logColumns: [
		"Checkpoint",
		"Altitude",
		"Wind",
		"True course",
		"Mag heading",
		"NM",
		"Ground speed",
		"ETE",
		"ETA",
		"ATA",
		"Fuel",
	],
};
