import type { Drawing, Paint, Shape } from "@/domain/reference/types";
import { arrow, box, disc, ladder, lettering, linesAcross } from "./shapes";

const HEIGHT = 80;
const FRAME = 4;
const MIDDLE = FRAME + HEIGHT / 2;
const TYPE_SIZE = 56;
const ARROW_LENGTH = 44;
const WORD_GAP = 14;
const MARGIN = 18;

/** Clockwise from straight ahead, 45° apart. */
const ARROWS = "↑↗→↘↓↙←↖";

/** Widths in the bold typeface, as a share of the type size. */
const NARROW: Record<string, number> = { "1": 0.45, I: 0.28, L: 0.57, "-": 0.47, "•": 0.4 };
const USUAL_WIDTH = 0.68;

type Panel = { width: number; ground: Paint; draw: (left: number) => Shape[] };

function wordWidth(word: string): number {
	if (ARROWS.includes(word)) return ARROW_LENGTH;
	return Math.round(
		TYPE_SIZE * [...word].reduce((sum, letter) => sum + (NARROW[letter] ?? USUAL_WIDTH), 0),
	);
}

function legendPanel(words: string[], ground: Paint, ink: Paint): Panel {
	const widthOf = (some: string[]) => some.reduce((sum, one) => sum + wordWidth(one) + WORD_GAP, 0);
	return {
		width: widthOf(words) - WORD_GAP + 2 * MARGIN,
		ground,
		draw: (left) =>
			words.map((word, index) => {
				const x = left + MARGIN + widthOf(words.slice(0, index)) + wordWidth(word) / 2;
				return ARROWS.includes(word)
					? arrow(x, MIDDLE, ARROW_LENGTH, 45 * ARROWS.indexOf(word))
					: lettering(word, x, MIDDLE, TYPE_SIZE, ink);
			}),
	};
}

const BOUNDARY = { width: 180, line: 6, paint: "black" } as const;

/** The colors of each kind of panel are those of AIM 2-3-8 to 2-3-13. */
const panels = {
	mandatory: (words: string[]) => legendPanel(words, "red", "white"),
	direction: (words: string[]) => legendPanel(words, "yellow", "black"),
	distance: (words: string[]) => legendPanel(words, "black", "white"),
	location: (words: string[]): Panel => {
		const { width, ground, draw } = legendPanel(words, "black", "yellow");
		const inset = (left: number, by: number, paint: Paint) =>
			box(left + by, FRAME + by, width - 2 * by, HEIGHT - 2 * by, paint);
		return {
			width,
			ground,
			draw: (left) => [inset(left, 3, "yellow"), inset(left, 7, "black"), ...draw(left)],
		};
	},
	"no-entry": (): Panel => ({
		width: HEIGHT,
		ground: "red",
		draw: (left) => [
			disc(left + HEIGHT / 2, MIDDLE, 32, "white"),
			disc(left + HEIGHT / 2, MIDDLE, 25, "red"),
			box(left + HEIGHT / 2 - 19, MIDDLE - 4, 38, 8, "white"),
		],
	}),
	// Seen from the runway, so the dashed lines are the nearer, lower ones.
	"runway-boundary": (): Panel => ({
		width: BOUNDARY.width,
		ground: "yellow",
		draw: (x) =>
			linesAcross(["solid", "solid", "dashed", "dashed"], { ...BOUNDARY, x, y: MIDDLE - 18 }, 4),
	}),
	"ils-boundary": (): Panel => ({
		width: BOUNDARY.width,
		ground: "yellow",
		draw: (x) => [ladder({ ...BOUNDARY, x, y: MIDDLE - 18 }, 3)],
	}),
};

/** A panel as flashcards.yaml writes it: its kind, then any legend. */
export const PANEL =
	/^((mandatory|direction|distance|location)( \S+)+|no-entry|(runway|ils)-boundary)$/;

export function drawSign(written: string[]): Drawing {
	const shapes: Shape[] = [];
	let left = FRAME;
	for (const [kind, ...words] of written.map((panel) => panel.split(" "))) {
		const { width, ground, draw } = panels[kind as keyof typeof panels](words);
		shapes.push(box(left, FRAME, width, HEIGHT, ground), ...draw(left));
		left += width + FRAME;
	}
	const height = HEIGHT + 2 * FRAME;
	return { width: left, height, shapes: [box(0, 0, left, height, "black"), ...shapes] };
}
