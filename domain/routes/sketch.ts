import { geoAzimuthalEquidistant, geoCircle, geoPath } from "d3-geo";
import { RADIANS } from "@/domain/arithmetic";
import { routeText } from "@/i18n/routes";
import { EARTH_RADIUS_NM } from "./geodesy";
import { pairsOf } from "./measure";
import { arrowBetween, type Label, labelPlacer, type Spot } from "./sketchMarks";
import type { Area, Outline, Position, RoutePoint } from "./types";

const PADDING = 48;
const LEAST_SPAN_NM = 36;
const RINGS_NM = [25, 50, 100, 250];
const BAR_LENGTHS_NM = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];

/** SVG paths and positions, in pixels. */
export type Sketch = {
	borders: string;
	rings: string;
	areas: { name: string; kind: Area["kind"]; path: string }[];
	track: string;
	suspendedTrack: string;
	arrows: string;
	marks: (Spot & { code: string; stop: boolean })[];
	labels: Label[];
	bar: { nm: number; pixels: number };
};

export type Track = { points: RoutePoint[]; suspended?: boolean };

export type SketchInput = { tracks: Track[]; areas: Area[]; outlines: Outline[] };

const lonLat = ({ lon, lat }: Position): [number, number] => [lon, lat];

/** Distances and bearings from the first airport are true, and north is up there. */
function fitProjection(origin: Position, points: Position[], width: number, height: number) {
	const projection = geoAzimuthalEquidistant().rotate([-origin.lon, -origin.lat]);
	projection.scale(EARTH_RADIUS_NM).translate([0, 0]);
	const inNm = points.map((point): [number, number] => projection(lonLat(point)) ?? [0, 0]);
	const extent = (values: number[]) => {
		const [low, high] = [Math.min(...values), Math.max(...values)];
		return { middle: (low + high) / 2, span: Math.max(high - low, LEAST_SPAN_NM) };
	};
	const [across, down] = [extent(inNm.map(([x]) => x)), extent(inNm.map(([, y]) => y))];
	const pixelsPerNm = Math.min(
		(width - 2 * PADDING) / across.span,
		(height - 2 * PADDING) / down.span,
	);
	projection
		.scale(EARTH_RADIUS_NM * pixelsPerNm)
		.translate([width / 2 - across.middle * pixelsPerNm, height / 2 - down.middle * pixelsPerNm])
		.clipExtent([
			[-4, -4],
			[width + 4, height + 4],
		]);
	return { projection, pixelsPerNm };
}

function outlinesNear(outlines: Outline[], [lon, lat]: number[], nm: number): Outline["line"][] {
	const [x, y, degrees] = [lon ?? 0, lat ?? 0, nm / 60];
	const wide = degrees / Math.cos(Math.min(89, Math.abs(y) + degrees) * RADIANS);
	return outlines
		.filter(({ low, high }) => low.lat < y + degrees && high.lat > y - degrees)
		.filter(({ low, high }) => low.lon < x + wide && high.lon > x - wide)
		.map(({ line }) => line);
}

/** Each line once, however many routes share it and in whichever direction. */
function distinctLines(tracks: Track[]): [RoutePoint, RoutePoint][] {
	const pairs = tracks.flatMap(({ points }) => pairsOf(points));
	return [
		...new Map(pairs.map((pair) => [[pair[0].code, pair[1].code].sort().join(), pair])).values(),
	];
}

export function drawSketch(
	{ tracks, areas, outlines }: SketchInput,
	width: number,
	height: number,
): Sketch | undefined {
	const all = tracks.flatMap(({ points }) => points);
	const [origin] = all;
	if (!origin || width <= 2 * PADDING) return undefined;
	const stopsFirst = [...all.filter(({ kind }) => kind === "stop"), ...all];
	const byCode = new Map<string, RoutePoint>();
	for (const point of stopsFirst) if (!byCode.has(point.code)) byCode.set(point.code, point);
	const points = [...byCode.values()];

	const { projection, pixelsPerNm } = fitProjection(origin, points, width, height);
	const path = geoPath(projection).digits(1);
	const draw = (coordinates: number[][][]) => path({ type: "MultiLineString", coordinates }) ?? "";
	const drawTracks = (some: Track[]) => draw(distinctLines(some).map((pair) => pair.map(lonLat)));
	const circle = (center: Position, nm: number) =>
		geoCircle()
			.center(lonLat(center))
			.radius(nm / EARTH_RADIUS_NM / RADIANS)
			.precision(5)();
	const spotOf = (position: Position): Spot => {
		const [x, y] = projection(lonLat(position)) ?? [0, 0];
		return { x, y };
	};

	const marks = points.map((point) => ({
		...spotOf(point),
		code: point.code,
		stop: point.kind === "stop",
	}));
	const rings = RINGS_NM.filter((nm) => nm * pixelsPerNm > 20);
	const placer = labelPlacer(width, height, marks);
	for (const mark of marks) placer.beside(mark, mark.code, mark.stop ? "stop" : "overflown");
	for (const area of areas)
		placer.onCircle(spotOf(area), area.radiusNm * pixelsPerNm, area.name, area.kind);
	for (const nm of rings)
		placer.onCircle(spotOf(origin), nm * pixelsPerNm, routeText.nm(nm), "ring");

	const center = projection.invert?.([width / 2, height / 2]) ?? lonLat(origin);
	const barNm = BAR_LENGTHS_NM.find((nm) => nm * pixelsPerNm <= width / 4) ?? 1;
	const directed = tracks.length === 1 ? pairsOf(all) : [];
	return {
		borders: draw(outlinesNear(outlines, center, Math.hypot(width, height) / 2 / pixelsPerNm)),
		rings: draw(rings.flatMap((nm) => circle(origin, nm).coordinates)),
		areas: areas.map((area) => ({
			name: area.name,
			kind: area.kind,
			path: path(circle(area, area.radiusNm)) ?? "",
		})),
		track: drawTracks(tracks.filter(({ suspended }) => !suspended)),
		suspendedTrack: drawTracks(tracks.filter(({ suspended }) => suspended)),
		arrows: directed.map(([from, to]) => arrowBetween(spotOf(from), spotOf(to))).join(""),
		marks,
		labels: placer.labels,
		bar: { nm: barNm, pixels: barNm * pixelsPerNm },
	};
}
