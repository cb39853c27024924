import { feature } from "topojson-client";
import type { Outline } from "@/domain/routes/types";

const LEAST_STEP_DEG = 0.02;

type Line = Outline["line"];

function simplify(line: Line): Line {
	const kept: Line = [];
	line.forEach(([lon, lat], index) => {
		const last = kept.at(-1);
		const near = last && Math.hypot(lon - last[0], lat - last[1]) < LEAST_STEP_DEG;
		if (!near || index === line.length - 1)
			kept.push([Number(lon.toFixed(3)), Number(lat.toFixed(3))]);
	});
	return kept;
}

/** The Census Bureau's state borders, each shared stretch once, with points about a mile apart at least. */
export function stateOutlines(): Outline[] {
	const topology: Parameters<typeof feature>[0] = require("us-atlas/states-10m.json");
	const arcs = topology.arcs.map((_, index) => [index]);
	const { geometry } = feature(topology, { type: "MultiLineString", arcs });
	return (geometry as { coordinates: unknown[] }).coordinates.map((points) => {
		const line = simplify(points as Line);
		const corner = (pick: typeof Math.min) => ({
			lon: pick(...line.map(([lon]) => lon)),
			lat: pick(...line.map(([, lat]) => lat)),
		});
		return { low: corner(Math.min), high: corner(Math.max), line };
	});
}
