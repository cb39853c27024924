import { feature } from "topojson-client";
import type { ReportBase } from "@/domain/reference/types";
import type { Position } from "@/domain/routes/types";

/** Each Census Bureau number with its postal code. */
const POSTAL_CODES =
	"01AL 02AK 04AZ 05AR 06CA 08CO 09CT 10DE 11DC 12FL 13GA 15HI 16ID 17IL 18IN 19IA 20KS 21KY 22LA 23ME 24MD 25MA 26MI 27MN 28MS 29MO 30MT 31NE 32NV 33NH 34NJ 35NM 36NY 37NC 38ND 39OH 40OK 41OR 42PA 44RI 45SC 46SD 47TN 48TX 49UT 50VT 51VA 53WA 54WV 55WI 56WY 60AS 66GU 69MP 72PR 78VI".split(
		" ",
	);

/** The borders are simplified, which leaves some coastal airports just offshore. */
const OFFSHORE_DEG = 0.2;

type Ring = [lon: number, lat: number][];
type State = { id: string; properties: { name: string }; geometry: { coordinates: unknown[] } };

function ringsOf(nested: unknown[]): Ring[] {
	const isRing = typeof (nested as Ring)[0]?.[0] === "number";
	return isRing ? [nested as Ring] : (nested as unknown[][]).flatMap(ringsOf);
}

/** Zero inside; outside, how many degrees to the nearest corner. */
function degreesFrom({ geometry }: State, { lat, lon }: Position): number {
	let [inside, nearest] = [false, Number.POSITIVE_INFINITY];
	for (const ring of ringsOf(geometry.coordinates)) {
		for (const [index, [x, y]] of ring.entries()) {
			const [nextX, nextY] = ring[index + 1] ?? [x, y];
			if (y > lat !== nextY > lat && lon < x + ((lat - y) * (nextX - x)) / (nextY - y))
				inside = !inside;
			nearest = Math.min(nearest, Math.hypot(x - lon, y - lat));
		}
	}
	return inside ? 0 : nearest;
}

/** By position, because the FAA files an airport under the city that it serves: Manassas under DC. */
export function stateAt(position: Position): ReportBase["state"] {
	const topology = require("us-atlas/states-10m.json");
	const { features } = feature(topology, topology.objects.states) as unknown as {
		features: State[];
	};
	const [nearest] = features
		.map((state) => ({ ...state, degrees: degreesFrom(state, position) }))
		.filter(({ degrees }) => degrees < OFFSHORE_DEG)
		.sort((a, b) => a.degrees - b.degrees);
	const code = nearest && POSTAL_CODES.find((entry) => entry.startsWith(nearest.id))?.slice(2);
	return nearest && code ? { code, name: nearest.properties.name } : undefined;
}
