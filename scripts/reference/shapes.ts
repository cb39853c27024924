import type { Paint, Shape } from "@/domain/reference/types";

/** The height of a capital letter, as a share of the type size. */
const CAP_HEIGHT = 0.73;

export function box(x: number, y: number, width: number, height: number, paint: Paint): Shape {
	return { d: `M${x} ${y}h${width}v${height}h${-width}z`, paint };
}

export function stroke(d: string, paint: Paint, width: number, dash?: number[]): Shape {
	return { d, paint, width, dash };
}

export function disc(x: number, y: number, radius: number, paint: Paint): Shape {
	const half = (dx: number) => `a${radius} ${radius} 0 1 0 ${dx} 0`;
	return { d: `M${x - radius} ${y}${half(2 * radius)}${half(-2 * radius)}z`, paint };
}

/** Centered on the point. */
export function lettering(text: string, x: number, y: number, size: number, paint: Paint): Shape {
	return { text, x, y: y + (size * CAP_HEIGHT) / 2, size, paint };
}

/** Centered on the point, and turned clockwise from straight up. */
export function arrow(x: number, y: number, length: number, degrees: number): Shape {
	const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
	const at = (right: number, ahead: number) =>
		[x + length * (right * cos + ahead * sin), y + length * (right * sin - ahead * cos)]
			.map((value) => value.toFixed(1))
			.join(" ");
	const d = `M${at(0, -0.5)}L${at(0, 0.42)}M${at(-0.3, 0.1)}L${at(0, 0.42)}L${at(0.3, 0.1)}`;
	return stroke(d, "black", length * 0.14);
}

type Span = { x: number; y: number; width: number; line: number; paint: Paint };

/** Lines across the page, from the top down, each one line's width from the next. */
export function linesAcross(
	styles: ("solid" | "dashed")[],
	{ x, y, width, line, paint }: Span,
	dashes: number,
): Shape[] {
	const dash = width / (2 * dashes - 1);
	return styles.map((style, index) =>
		stroke(
			`M${x} ${y + 2 * line * index}h${width}`,
			paint,
			line,
			style === "dashed" ? [dash, dash] : undefined,
		),
	);
}

/** The ILS holding position: two lines joined by pairs of rungs. */
export function ladder({ x, y, width, line, paint }: Span, pairs: number): Shape {
	const gap = 6 * line;
	const rungs = Array.from({ length: pairs }, (_, index) => {
		const center = x + (width * (index + 0.5)) / pairs;
		return `M${center - line} ${y}v${gap}M${center + line} ${y}v${gap}`;
	});
	return stroke(`M${x} ${y}h${width}M${x} ${y + gap}h${width}${rungs.join("")}`, paint, line);
}
