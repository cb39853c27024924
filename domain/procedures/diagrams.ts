import type { Airplane } from "@/domain/fleet/types";
import { renderTemplate, valuesIn } from "@/domain/templates/render";
import { diagramText as text } from "@/i18n/diagrams";
import type { Diagram } from "./types";

export const DIAGRAM_WIDTH = 360;

type Point = [x: number, y: number];

/** A dot on the path, and a label whose first line is its heading. */
type Mark = { at: Point; label: Point; align?: "start" | "end"; lines: string[] };

export type Drawing = {
	height: number;
	runway: [from: Point, to: Point];
	path: string;
	obstacle?: Point;
	marks: Mark[];
};

const takeoff = (path: string, marks: Mark[], obstacle?: Point): Drawing => ({
	height: 170,
	runway: [
		[8, 150],
		[230, 150],
	],
	path,
	marks,
	obstacle,
});
const landing = (final: string[], touchdown: string[], obstacle?: Point): Drawing => ({
	height: 170,
	runway: [
		[170, 150],
		[352, 150],
	],
	path: "M10 50 L215 136 Q240 145 275 145 H345",
	obstacle,
	marks: [
		{ at: [60, 71], label: [62, 22], align: "start", lines: final },
		{ at: [275, 145], label: [275, 104], lines: touchdown },
	],
});
const climb: Mark = { at: [330, 58], label: [312, 22], lines: [text.climb, "Vy {Vy}"] };

const drawings: Record<Diagram, Drawing> = {
	pattern: {
		height: 250,
		runway: [
			[120, 180],
			[250, 180],
		],
		path: "M250 180 H320 Q340 180 340 160 V90 Q340 70 320 70 H40 Q20 70 20 90 V160 Q20 180 40 180 H120",
		marks: [
			{ at: [300, 180], label: [300, 204], lines: [text.departure, "Vy {Vy}"] },
			{ at: [265, 70], label: [275, 22], lines: [text.downwind, "{Vdownwind}", "{downwindPower}"] },
			{
				at: [125, 70],
				label: [105, 22],
				lines: [text.abeam, `{Vabeam}, ${text.flaps("{flapsFirst}")}`, "{abeamPower}"],
			},
			{
				at: [20, 125],
				label: [32, 115],
				align: "start",
				lines: [text.base, "{Vbase}", text.flaps("{flapsSecond}")],
			},
			{ at: [70, 180], label: [70, 204], lines: [text.final, "{Vapp}", text.flaps("{flapsFull}")] },
		],
	},
	"normal-takeoff": takeoff("M12 145 H140 Q165 145 190 131 L350 47", [
		{ at: [40, 145], label: [8, 108], align: "start", lines: [text.roll, text.flapsUp] },
		{ at: [140, 145], label: [135, 108], lines: [text.rotate, "{Vr}"] },
		climb,
	]),
	"short-takeoff": takeoff(
		"M12 145 H110 Q130 145 150 131 L235 80 L350 53",
		[
			{
				at: [20, 145],
				label: [8, 108],
				align: "start",
				lines: [text.brakes, text.flaps("{flapsShort}")],
			},
			{ at: [235, 80], label: [200, 48], lines: [text.obstacle, "{Vobstacle}"] },
			climb,
		],
		[240, 100],
	),
	"soft-takeoff": takeoff("M12 145 H100 Q115 145 130 134 H200 Q220 134 240 120 L350 45", [
		{
			at: [30, 145],
			label: [8, 108],
			align: "start",
			lines: [text.noseUp, text.flaps("{flapsSoft}")],
		},
		{ at: [175, 134], label: [170, 98], lines: [text.groundEffect, text.accelerate] },
		climb,
	]),
	"normal-landing": landing(
		[text.final, "{Vapp}", text.flaps("{flapsFull}")],
		[text.touchdown, text.mainsFirst],
	),
	"short-landing": landing(
		[text.final, "{Vshort}", text.flaps("{flapsFull}")],
		[text.touchdown, text.brake],
		[100, 108],
	),
	"soft-landing": landing(
		[text.final, "{Vapp}", text.flaps("{flapsFull}")],
		[text.touchdown, text.holdNose],
	),
	"no-flap-landing": landing(
		[text.final, "{VappFlapsUp}", text.flapsUp],
		[text.touchdown, text.longer],
	),
};

/** A drawing labelled for an airplane. A line whose figure the school has not given is left out. */
export function drawingFor(diagram: Diagram, airplane: Airplane): Drawing {
	const drawing = drawings[diagram];
	const fill = (lines: string[]) =>
		lines
			.map((line) => renderTemplate(line, airplane))
			.filter((line) => !valuesIn(line).some(({ missing }) => missing))
			.map((line) => line.text);
	return { ...drawing, marks: drawing.marks.map((mark) => ({ ...mark, lines: fill(mark.lines) })) };
}
