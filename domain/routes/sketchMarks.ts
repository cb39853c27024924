import type { Area } from "./types";

export const LABEL_SIZE = 12;

const CHARACTER_WIDTH = 6.2;
const CAPITAL_EXTRA = 2.8;
const FOOT_HEIGHT = 34;
const ARROW = 6;
const AROUND_CIRCLE = [0, 180, 45, 315, 135, 225, 90, 270, 20, 340, 160, 200, 70, 290, 110, 250];

export type Spot = { x: number; y: number };

/** Its position is the middle of the text. */
export type Label = Spot & {
	text: string;
	halfWidth: number;
	kind: "stop" | "overflown" | "ring" | Area["kind"];
};

/** Places each label in the first free position, or leaves it out. The foot is kept for the scale bar. */
export function labelPlacer(width: number, height: number, marks: Spot[]) {
	const labels: Label[] = [];
	const taken = marks.map(({ x, y }) => ({ x, y, half: 3 }));
	const halfOf = (text: string) =>
		(text.length * CHARACTER_WIDTH + (text.match(/[A-Z]/g)?.length ?? 0) * CAPITAL_EXTRA) / 2;

	const place = (spots: Spot[], text: string, kind: Label["kind"]) => {
		const half = halfOf(text);
		const free = spots.find(
			({ x, y }) =>
				x > half + 2 &&
				x < width - half - 2 &&
				y > LABEL_SIZE &&
				y < height - FOOT_HEIGHT &&
				taken.every(
					(box) => Math.abs(box.x - x) > box.half + half || Math.abs(box.y - y) > LABEL_SIZE + 1,
				),
		);
		if (!free) return;
		taken.push({ ...free, half });
		labels.push({ ...free, text, kind, halfWidth: half });
	};

	return {
		labels,
		beside: ({ x, y }: Spot, text: string, kind: Label["kind"]) => {
			const [aside, above] = [halfOf(text) + 9, LABEL_SIZE + 3];
			const spots = [
				{ x: x + aside, y },
				{ x: x - aside, y },
				{ x, y: y - above },
				{ x, y: y + above },
			];
			place(spots, text, kind);
		},
		onCircle: ({ x, y }: Spot, radius: number, text: string, kind: Label["kind"]) => {
			const spots = AROUND_CIRCLE.map((degrees) => (degrees * Math.PI) / 180).map((angle) => ({
				x: x + radius * Math.sin(angle),
				y: y - radius * Math.cos(angle),
			}));
			place(kind === "keep-out" ? [{ x, y }, ...spots] : spots, text, kind);
		},
	};
}

/** An arrowhead short of the middle, so that those of an out-and-back do not overlap. */
export function arrowBetween(from: Spot, to: Spot): string {
	const length = Math.hypot(to.x - from.x, to.y - from.y);
	if (length < 10 * ARROW) return "";
	const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
	const corner = (along: number, aside: number) =>
		[from.x + dx * along - dy * aside, from.y + dy * along + dx * aside].map((value) =>
			value.toFixed(1),
		);
	const tail = length * 0.3;
	return `M${corner(tail + 2 * ARROW, 0)}L${corner(tail, ARROW)}L${corner(tail, -ARROW)}Z`;
}
