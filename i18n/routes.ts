import { counted } from "./common";

export const routeText = {
	search: "Search by airport name or code",
	groups: { base: "Base", goal: "Requirement", other: "More filters" },
	part: (part: number) => `Part ${part}`,
	crews: { dual: "Dual", solo: "Solo", "dual,solo": "Dual or solo" },
	lights: { day: "Day", night: "Night", "day,night": "Day or night" },
	lengths: { short: "Under 100 NM", medium: "100–250 NM", long: "250 NM or more" },
	switches: { night: "Night", ifr: "IFR", towered: "Towered stop", favorites: "Favorites" },
	allowedIn: (model: string) => `Allowed in the ${model}`,
	found: (count: number, all: number) =>
		count === all ? counted(all, "route") : `${count} of ${counted(all, "route")}`,
	clear: "Clear filters",
	noMatch: "No routes match",
	noMatchHint: "Clear the filters, or try another base.",
	noneAtBase: "The school lists no routes from this base",
	noRoutes: "The school has not published any routes",
	noRoutesHint:
		"Ask your instructor which routes are approved. You can still check a route's distances.",
	overview: (base: string) => `Routes from ${base}`,
	overviewButton: "Overview",
	overviewHint:
		"The drawing follows the filters. Choose a route for its legs and what it counts for.",
	directions: [
		"North",
		"Northeast",
		"East",
		"Southeast",
		"South",
		"Southwest",
		"West",
		"Northwest",
	],
	nm: (amount: string | number) => `${amount} NM`,
	totalNm: (amount: string) => `${amount} NM total`,
	fromTo: (from: string, to: string) => `${from} to ${to}`,
	favorite: "Favorite",
	addFavorite: (name: string) => `Add ${name} to favorites`,
	removeFavorite: (name: string) => `Remove ${name} from favorites`,
	remove: "Remove",

	stats: {
		total: "Total NM",
		reach: "Reach NM",
		longestLeg: "Longest leg",
		landings: "Landing points",
	},
	standing: {
		school: "Approved by the school",
		distance: "Meets the distance rule",
		endorsed: "Endorsed for today",
	},
	approved: "Approved",
	suspended: "Suspended",
	suspendedBanner: "Suspended: do not fly this route",
	doNotFly: "Do not fly this route",
	noRequirement: "Not toward any one requirement",
	notApproved: "Not approved",
	notApprovedHint: "Only the routes in the school's list are approved",
	rulesMet: (count: number, all: number) => `${count} of ${all} rules`,
	distanceOnly: "Arithmetic only, shown under What it counts for",
	someMarginal: "Some are marginal: see What it counts for",
	askInstructor: "Ask your instructor",
	endorsement: "The app never grants this. A student's solo needs the endorsements of 61.93",
	modelNotAllowed: (model: string, models: string[]) =>
		`Not approved in the ${model}. The school allows: ${models.join(", ")}.`,
	notInModel: (model: string) => `Not in the ${model}`,
	reverse: "Reverse direction",
	reversedHint:
		"The school's suggested altitudes are for the other direction, so they are left out.",
	oneWay: "Approved in this direction only.",

	drawing: (what: string) => `Drawing of ${what}. Not for navigation.`,
	notForNavigation: "Not for navigation",
	legend:
		"Filled dots are landings and open dots are overflown. Dotted rings are distances from the first airport; amber marks caution areas and red keep-out areas.",
	suspendedLegend: "A dashed red line is a suspended route.",
	notChecked:
		"Terrain, Class B and restricted areas are not checked. Plan on current charts and NOTAMs.",
	crossesKeepOut: (area: string) => `Crosses ${area}, a keep-out area. Do not fly this line.`,
	passesNear: (area: string, nm: string) => `Passes ${nm} NM outside ${area}.`,
	airspace: "Airspace",
	schoolNote: (day: string) => `School note of ${day}`,

	fromSchool: "From the school",
	policy: "Weather limits and whom to call",
	facts: {
		hazards: "Hazards",
		models: "Airplanes",
		fuelStops: "Fuel stop",
		alternates: "Alternates",
		revised: "Revised",
	},
	noneListed: "None listed",
	everyModel: "Any in the fleet",
	call: (who: string) => `Call: ${who}`,

	airports: "Airports",
	airportsHint:
		"A landing counts as towered only if the tower is open. Check the Chart Supplement.",
	elevation: (feet?: string) => (feet ? `Elevation ${feet} ft` : "Elevation not listed"),
	tower: {
		true: "Towered, if the tower is open",
		false: "No tower",
		undefined: "Tower not listed",
	},
	fuel: { true: "Fuel", false: "No fuel", undefined: "Fuel not listed" },
	runway: (id: string, feet: string, surface?: string) =>
		`Runway ${id}: ${feet} ft${surface ? `, ${surface}` : ""}`,
	notAnAirport: (kind: string) => `The FAA lists this as a ${kind}, not an airport.`,

	sameCredit: "Other routes with the same credit",
	sameCreditHint: "From the same base, in other directions.",
	credit: "Credit",
	noOther: "The school has no other active route for this in another direction.",
	showAll: (count: number) => `Show all ${count}`,

	check: "Check a route",
	checkLabel: "Airports, in order",
	checkHint: "Such as “hef cho ofp hef”. Put an airport in parentheses to overfly it.",
	checkEmpty: "Type two or more airports to see what the flight counts for",
	schoolAirportsOnly:
		"This edition has only the school's airports. Whoever builds the app can add the FAA's list with npm run content:fetch.",
	faults: {
		unknown: (codes: string[]) =>
			`Unknown airport ${codes.length > 1 ? "codes" : "code"}: ${codes.join(", ")}`,
		tooFew: "A route needs an airport to leave from and at least one to land at",
		tooMany: (limit: number) => `A route can have at most ${limit} points`,
		ends: "A route starts and ends at an airport, not at an overflown point",
		repeated: (code: string) => `${code} comes twice in a row`,
		parentheses: "The parentheses do not pair up",
	},
};
