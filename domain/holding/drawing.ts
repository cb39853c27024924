import { type Entry, entryCourse, fromInbound, type Hold, SECTORS } from "./entry";
import { FIX, move, type Point } from "./pattern";

export const DRAWING_SIZE = 340;
const MARGIN = 36;
const ARROW_SIZE = 9;

type Spot = { x: number; y: number };

/** SVG paths in a square of DRAWING_SIZE, north up. */
export type HoldDrawing = {
	fix: Spot;
	track: string;
	trackArrows: string;
	arrival: string;
	arrivalArrow: string;
	sectorLines: string;
	sectorLabels: (Spot & { entry: Entry })[];
};

/** The entry as a sketch, with legs of about `legNm`. */
function entryCommands(hold: Hold, entry: Entry, legNm: number): [string, ...Point[]][] {
	if (entry === "direct") return [];
	const at = (back: number, aside: number) =>
		move(move(FIX, hold.inboundDeg + 180, back * legNm), fromInbound(hold, 90), aside * legNm);
	if (entry === "parallel")
		return [
			["L", at(0.12, -0.08)],
			["L", at(0.8, -0.08)],
			["C", at(1.25, -0.08), at(1.2, 0.65), at(0.7, 0.36)],
			["L", FIX],
		];
	return [
		["L", move(FIX, entryCourse(hold, entry), 0.85 * legNm)],
		["C", at(1.15, 0.66), at(1.25, 0), at(0.8, 0)],
	];
}

export function drawHold(
	hold: Hold,
	headingDeg: number,
	entry: Entry,
	track: Point[],
): HoldDrawing {
	const legNm = Math.max(...track.map(({ east, north }) => Math.hypot(east, north))) * 0.72;
	const start = move(FIX, headingDeg + 180, 0.75 * legNm);
	const commands = entryCommands(hold, entry, legNm);
	// A sector lies where the airplane comes from, opposite its heading.
	const inSector = (degrees: number, share: number) =>
		move(FIX, fromInbound(hold, degrees + 180), share * legNm);
	const edges = SECTORS.map(({ startDeg }) => inSector(startDeg, 1.05));
	// The direct sector's middle is under the pattern, so its name stands on the other side.
	const names = SECTORS.map(({ entry: name, startDeg, widthDeg }) => ({
		name,
		point: inSector(startDeg + (name === "direct" ? 130 : widthDeg / 2), 1.15),
	}));

	const project = fitTo([
		...track,
		...edges,
		...names.map(({ point }) => point),
		...commands.flatMap(([, ...points]) => points),
		start,
	]);
	const pair = (point: Point) => {
		const { x, y } = project(point);
		return `${x.toFixed(1)} ${y.toFixed(1)}`;
	};
	const arrowBetween = (from: Point, to: Point) => arrow(project(from), project(to));
	const [rollout = FIX, legEnd = FIX] = track.slice((track.length - 1) / 2 - 1);
	return {
		fix: project(FIX),
		track: `M${track.map(pair).join("L")}`,
		trackArrows: arrowBetween(rollout, legEnd) + arrowBetween(track.at(-2) ?? FIX, FIX),
		arrival: `M${pair(start)}L${pair(FIX)}${commands
			.map(([command, ...points]) => command + points.map(pair).join(" "))
			.join("")}`,
		arrivalArrow: arrowBetween(start, FIX),
		sectorLines: edges.map((edge) => `M${pair(FIX)}L${pair(edge)}`).join(""),
		sectorLabels: names.map(({ name, point }) => ({ entry: name, ...project(point) })),
	};
}

function fitTo(points: Point[]): (point: Point) => Spot {
	const range = (values: number[]) => {
		const [low, high] = [Math.min(...values), Math.max(...values)];
		return { middle: (low + high) / 2, span: high - low };
	};
	const across = range(points.map(({ east }) => east));
	const up = range(points.map(({ north }) => north));
	const scale = (DRAWING_SIZE - 2 * MARGIN) / Math.max(across.span, up.span);
	return ({ east, north }) => ({
		x: DRAWING_SIZE / 2 + (east - across.middle) * scale,
		y: DRAWING_SIZE / 2 - (north - up.middle) * scale,
	});
}

/** An arrowhead halfway along a leg. */
function arrow(from: Spot, to: Spot): string {
	const angle = Math.atan2(to.y - from.y, to.x - from.x);
	const corners = [0, 2.4, -2.4].map((turn) => {
		const x = (from.x + to.x) / 2 + ARROW_SIZE * Math.cos(angle + turn);
		const y = (from.y + to.y) / 2 + ARROW_SIZE * Math.sin(angle + turn);
		return `${x.toFixed(1)} ${y.toFixed(1)}`;
	});
	return `M${corners.join("L")}Z`;
}
