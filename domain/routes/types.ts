import type { RequirementId } from "./requirements";

export type Position = { lat: number; lon: number };

export type Runway = { id: string; lengthFt: number; surface?: string };

export type Airport = Position & {
	/** The ICAO code where there is one, else the FAA's. */
	code: string;
	faaId: string;
	name: string;
	elevationFt?: number;
	runways: Runway[];
	/** Absent where the school has not said: the FAA's list holds neither. */
	tower?: boolean;
	fuel?: boolean;
	restrictions?: string;
};

/** A named position. It can be overflown, never landed at. */
export type Waypoint = Position & { code: string; name: string };

/** A "stop" is the first airport or a landing; the other two are overflown. */
export type RoutePoint = Waypoint & { kind: "stop" | "airport" | "position" };

export const areaKinds = ["keep-out", "caution"] as const;

export type Area = Position & {
	name: string;
	kind: (typeof areaKinds)[number];
	radiusNm: number;
	/** A leg that stays outside, but comes this close to the center, gets a warning. */
	warnWithinNm?: number;
	legNote?: string;
	note?: string;
	/** A section id, such as "14 CFR 93.339". */
	rule?: string;
	revisedOn: string;
};

export const crews = ["dual", "solo"] as const;
export const lights = ["day", "night"] as const;
export const flightRuleOptions = ["VFR", "IFR"] as const;

/** What can be planned, whether or not the school has approved it. */
export type Flight = {
	points: RoutePoint[];
	fuelStops: string[];
	flightRules: (typeof flightRuleOptions)[number];
	/** One for each stretch between two points, null where the school suggests none; or empty. */
	altitudesFt: (number | null)[];
};

/** Distances in nautical miles on WGS-84, unrounded. */
export type Measures = {
	stops: string[];
	/** Straight lines from each stop to the next. */
	legsNm: number[];
	totalNm: number;
	/** By way of the overflown points. */
	routedNm: number;
	/** From the first airport to the farthest landing, and the true bearing of that landing. */
	reachNm: number;
	bearingDeg: number;
	landingPoints: number;
};

export type Route = Flight & {
	id: string;
	base: string;
	name: string;
	measures: Measures;
	approvedFor: RequirementId[];
	crews: (typeof crews)[number][];
	lights: (typeof lights)[number][];
	/** Empty means every model. */
	models: string[];
	hazards?: string;
	alternates: string[];
	reversible: boolean;
	/** A landing away from the base has a tower. */
	toweredStop: boolean;
	revisedOn: string;
	suspended: boolean;
	statusNote?: string;
};

/** The address of "Check a route", which no route may take as its id. */
export const CHECK_ID = "check";

export type RoutePolicy = {
	fuelReserveMinutes: number;
	/** Taxi, run-up and climb, added for each takeoff. */
	takeoffAllowanceGal: number;
	weatherLimits: { flight: string; limits: string }[];
	contacts: { who: string; how: string }[];
};

export type RouteBook = {
	routes: Route[];
	airports: Airport[];
	waypoints: Waypoint[];
	areas: Area[];
	/** Absent in a school that has no routes. */
	policy?: RoutePolicy;
};

/** A stretch of state border or coast as [longitude, latitude] pairs, with its bounds. */
export type Outline = { low: Position; high: Position; line: [number, number][] };
