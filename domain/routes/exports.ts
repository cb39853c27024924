import { html } from "@/domain/print/html";
import type { RoutePoint } from "./types";

const NAMESPACE = "http://www8.garmin.com/xmlschemas/FlightPlan/v1";

/** Degrees and minutes, as in a flight plan: "3852N". */
function planAngle(degrees: number, digits: number, [positive, negative]: string): string {
	const minutes = Math.round(Math.abs(degrees) * 60);
	const figures = String(Math.floor(minutes / 60) * 100 + (minutes % 60)).padStart(digits, "0");
	return figures + (degrees < 0 ? negative : positive);
}

/** For a flight bag's route box, which does not know the school's names for positions. */
export function routeAsText(points: RoutePoint[]): string {
	return points
		.map(({ kind, code, lat, lon }) =>
			kind === "position" ? planAngle(lat, 4, "NS") + planAngle(lon, 5, "EW") : code,
		)
		.join(" ");
}

/** The schema allows 25 capitals, digits, spaces and slashes in a name or a comment. */
function schemaText(text: string): string {
	return text
		.toUpperCase()
		.replace(/[^A-Z0-9/]+/g, " ")
		.slice(0, 25)
		.trim();
}

function typeOf({ kind }: RoutePoint): string {
	return kind === "position" ? "USER WAYPOINT" : "AIRPORT";
}

/** Garmin's FlightPlan v1. */
export function routeAsFpl(name: string, points: RoutePoint[], now: Date): string {
	const distinct = [...new Map(points.map((point) => [point.code, point])).values()];
	const table = distinct.map(
		(point) => html`
    <waypoint>
      <identifier>${point.code}</identifier>
      <type>${typeOf(point)}</type>
      <country-code></country-code>
      <lat>${point.lat.toFixed(6)}</lat>
      <lon>${point.lon.toFixed(6)}</lon>
      <comment>${schemaText(point.name)}</comment>
    </waypoint>`,
	);
	const order = points.map(
		(point) => html`
    <route-point>
      <waypoint-identifier>${point.code}</waypoint-identifier>
      <waypoint-type>${typeOf(point)}</waypoint-type>
      <waypoint-country-code></waypoint-country-code>
    </route-point>`,
	);
	return html`<?xml version="1.0" encoding="utf-8"?>
<flight-plan xmlns="${NAMESPACE}">
  <created>${now.toISOString().replace(/\.\d+/, "")}</created>
  <waypoint-table>${table}
  </waypoint-table>
  <route>
    <route-name>${schemaText(name)}</route-name>
    <flight-plan-index>1</flight-plan-index>${order}
  </route>
</flight-plan>
`.markup;
}
