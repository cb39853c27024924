import type { Drawing, Shape } from "@/domain/reference/types";
import { arrow, box, disc, ladder, lettering, linesAcross, stroke } from "./shapes";

// Seen from above and not to scale. The airplane heads up the page, so lower means nearer.
const WIDTH = 320;
const HEIGHT = 240;
const CENTER = WIDTH / 2;
const EDGE = 40;
const PAVED = WIDTH - 2 * EDGE;

const span = (y: number) => ({ x: EDGE, y, width: PAVED, line: 5, paint: "yellow" }) as const;
const across = (y: number, ...styles: ("solid" | "dashed")[]) => linesAcross(styles, span(y), 8);
const along = (x: number, from = 0, to = HEIGHT, dash?: number[]) =>
	stroke(`M${x} ${from}V${to}`, "yellow", 4, dash);
const bothSides = (draw: (side: number) => Shape[]) => [-1, 1].flatMap(draw);

const centerlineAround = (top: number, bottom: number) => [
	along(CENTER, 0, top),
	along(CENTER, bottom),
];
const holdLine = (y: number) => [
	...across(y, "dashed", "dashed", "solid", "solid"),
	...centerlineAround(y - 10, y + 40),
];
const enhancement = (from: number) =>
	bothSides((side) => [along(CENTER + 9 * side, from, HEIGHT, [36, 12])]);
const doubleLine = (x: number, dash?: number[]) =>
	bothSides((side) => [along(x + 4 * side, 0, HEIGHT, dash)]);

const runwayCenterline = (to = HEIGHT) => stroke(`M${CENTER} ${to}V0`, "white", 5, [48, 32]);
const whiteBar = (y: number) => box(EDGE, y, PAVED, 10, "white");
const stripes = (count: number, offset: number, pitch: number, y: number, length: number) =>
	bothSides((side) =>
		Array.from({ length: count }, (_, index) =>
			stroke(`M${CENTER + side * (offset + pitch * index)} ${y}v${length}`, "white", pitch / 2),
		),
	);
const arrowhead = (x: number, y: number) => stroke(`M${x - 11} ${y + 26}l11 -26l11 26`, "white", 4);
const centerArrow = (y: number) => [
	arrowhead(CENTER, y),
	stroke(`M${CENTER} ${y + 4}v56`, "white", 4),
];
const chevron = (y: number) => {
	const arm = PAVED / 2 - 3;
	return stroke(`M${CENTER - arm} ${y + arm}l${arm} ${-arm}l${arm} ${arm}`, "yellow", 7);
};

/** Shows which side of a marking the reader is on. */
const airplane: Shape = {
	d: `M${CENTER} 176l4 5l1 9l35 2v9l-35 3l-3 18l11 2v6h-26v-6l11 -2l-3 -18l-35 -3v-9l35 -2l1 -9z`,
	paint: "sky",
};

const taxiwayMarkings = {
	holdLineEntering: holdLine(70),
	holdLineLeaving: [
		...across(70, "solid", "solid", "dashed", "dashed"),
		...centerlineAround(60, 110),
	],
	ilsHoldLine: [ladder(span(70), 4), ...centerlineAround(60, 110)],
	taxiwayHoldLine: [...across(85, "dashed"), ...centerlineAround(75, 95)],
	nonmovementBoundary: [...across(80, "dashed", "solid"), ...centerlineAround(70, 100)],
	enhancedCenterline: [along(CENTER), ...enhancement(6)],
	paintedHoldSign: [
		...holdLine(30),
		...enhancement(70),
		...bothSides((side) => [
			box(CENTER + 66 * side - 45, 80, 90, 44, "red"),
			lettering("4-22", CENTER + 66 * side, 102, 32, "white"),
		]),
	],
	paintedTaxiwaySigns: [
		along(CENTER),
		box(66, 80, 80, 46, "yellow"),
		arrow(88, 103, 28, 270),
		lettering("D", 124, 103, 36, "black"),
		box(174, 80, 50, 46, "yellow"),
		box(177, 83, 44, 40, "black"),
		lettering("B", 199, 103, 36, "yellow"),
	],
	solidEdge: [along(CENTER), ...bothSides((side) => doubleLine(CENTER + 84 * side))],
	dashedEdge: [
		box(WIDTH - EDGE - 1, 0, EDGE + 1, HEIGHT, "pavement"),
		along(CENTER),
		...doubleLine(CENTER + 84, [36, 60]),
	],
	// On dark pavement the white ring is the outer one.
	geographicPosition: [
		along(CENTER),
		disc(104, 100, 40, "white"),
		disc(104, 100, 35, "black"),
		disc(104, 100, 30, "pink"),
		lettering("7", 104, 100, 42, "black"),
	],
} satisfies Record<string, Shape[]>;

const runwayMarkings = {
	threshold: [
		...stripes(4, 24, 28, 140, 92),
		lettering("20", CENTER, 96, 72, "white"),
		runwayCenterline(52),
	],
	aimingPoint: [runwayCenterline(), ...stripes(1, 64, 84, 50, 130)],
	touchdownZone: [runwayCenterline(), ...stripes(3, 48, 20, 70, 90)],
	displacedThreshold: [
		...stripes(4, 24, 28, 0, 44),
		whiteBar(52),
		...[-90, -30, 30, 90].map((offset) => arrowhead(CENTER + offset, 72)),
		...centerArrow(108),
		...centerArrow(184),
	],
	chevrons: [...stripes(4, 24, 28, 0, 44), whiteBar(52), ...[70, 130, 190].map(chevron)],
	demarcationBar: [
		...centerArrow(20),
		box(EDGE, 100, PAVED, 6, "yellow"),
		...[114, 174].map(chevron),
	],
	closed: [stroke("M90 50l140 140M230 50l-140 140", "yellow", 24)],
} satisfies Record<string, Shape[]>;

const markings = { ...taxiwayMarkings, ...runwayMarkings };

export const markingNames = Object.keys(markings) as (keyof typeof markings)[];

export function drawMarking(name: keyof typeof markings): Drawing {
	const ground = [box(0, 0, WIDTH, HEIGHT, "grass"), box(EDGE, 0, PAVED, HEIGHT, "pavement")];
	const viewer = name in taxiwayMarkings ? [airplane] : [];
	return { width: WIDTH, height: HEIGHT, shapes: [...ground, ...markings[name], ...viewer] };
}
