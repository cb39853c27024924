import type { Airplane } from "@/domain/fleet/types";

const LOWERS_GEAR =
	/\b(extend|lower)\w* the (landing )?gear|\bgear (selector |lever )?(to )?down\b/i;
const RAISES_GEAR =
	/\b(retract|raise)\w* the (landing )?gear|\bgear (selector |lever )?(to )?up\b/i;
const LOWERS_FLAPS = /\b(extend|lower|select|set|add)\b[^.;]*\bflaps?\b/i;
const FLAP_SETTING =
	/\bflaps?(?: lever| switch| handle)?(?: set| down| back| up)?(?: to| at| of|:)? (\d+) ?(?:°|degrees)|(\d+) ?(?:°|degrees)(?: of)? flaps?\b/gi;
const SPEED = /(\d+)(?:[–-](\d+))? ?(?:KIAS|mph)\b/gi;

type Mention = { pattern: RegExp; wrongFor: (airplane: Airplane) => boolean; message: string };

const mentions: Mention[] = [
	{
		pattern: /\bcarb(uretor)?[ -]heat/i,
		wrongFor: ({ equipment }) => equipment.induction === "injected",
		message: "mentions carburetor heat, but the engine is injected",
	},
	{
		pattern: /\bBOTH\b(?! mag)/,
		wrongFor: ({ equipment }) => !equipment.selector.startsWith("both"),
		message: "sets the fuel selector to BOTH, which this selector lacks",
	},
	{
		pattern: /\b(electric|auxiliary|boost) (fuel )?pump|\bfuel pump (switch )?(on|off)\b/i,
		wrongFor: ({ equipment }) => equipment.pump === "none",
		message: "uses an electric fuel pump, but none is fitted",
	},
	{
		pattern:
			/\bgear (selector|lever|down|up)\b|\bthree green|\b(extend|lower|retract|raise) the (landing )?gear/i,
		wrongFor: ({ equipment }) => equipment.gear === "fixed",
		message: "moves or checks the gear, but it is fixed",
	},
	{
		pattern: /\bprop(eller)? (control|lever|full forward)|\bmanifold pressure/i,
		wrongFor: ({ equipment }) => equipment.prop === "fixed",
		message: "uses a propeller control, but the propeller is fixed-pitch",
	},
	{
		pattern: /\bstandby battery/i,
		wrongFor: ({ equipment }) => equipment.panel !== "glass",
		message: "uses a standby battery, but the panel is not glass",
	},
	{
		pattern: /\bthe (hand )?primer\b|\bprimer (in|locked)\b/i,
		wrongFor: ({ equipment }) => equipment.primer !== "hand",
		message: "uses a hand primer, but none is fitted",
	},
	{
		pattern: /\bopen (the )?alternate air\b/i,
		wrongFor: ({ equipment }) => equipment.alternateAir !== "lever",
		message: "opens the alternate air, but there is no lever for it",
	},
	{
		pattern: /\b(fuller|fullest|other) tank\b|\bswitch tanks\b/i,
		wrongFor: ({ equipment }) => equipment.selector === "on-off",
		message: "chooses a tank, but the fuel valve has only ON and OFF",
	},
	{
		pattern: /(?<!\b(?:never|not) )\b(enter|initiate|start) (a|the) spin\b/i,
		wrongFor: ({ equipment }) => equipment.spins === "prohibited",
		message: "enters a spin, but spins are prohibited",
	},
];

function flapSettingsIn(text: string): number[] {
	return Array.from(text.matchAll(FLAP_SETTING), (match) => Number(match[1] ?? match[2]));
}

function speedsIn(text: string): number[] {
	return Array.from(text.matchAll(SPEED), (match) => Number(match[2] ?? match[1]));
}

/** BOTH is a magneto position too, which every airplane has. */
function withoutMagnetos(text: string): string {
	return text.replace(/\b(magnetos?|mags|ignition|key)\b(?:(?!fuel|selector)[^.;])*/gi, "");
}

/** What is wrong with telling this airplane's pilot `text`, whatever comes before it. */
export function equipmentFaults(text: string, airplane: Airplane): string[] {
	const faults = mentions
		.filter(
			({ pattern, wrongFor }) =>
				wrongFor(airplane) && pattern.test(pattern.ignoreCase ? text : withoutMagnetos(text)),
		)
		.map(({ message }) => message);
	for (const setting of flapSettingsIn(text)) {
		if (setting !== 0 && !airplane.flapStops.includes(setting)) {
			faults.push(`sets flaps ${setting}°, but the stops are ${airplane.flapStops.join(", ")}`);
		}
	}
	return faults;
}

function limitsFor(sentence: string, airplane: Airplane): { key: string; action: string }[] {
	const limits = [];
	const full = /\bfull flap/i.test(sentence) ? airplane.flapStops : [];
	const flaps = Math.max(0, ...flapSettingsIn(sentence), ...full);
	if (flaps > 0) {
		const first = flaps === airplane.flapStops[0] && airplane.figures.VfeFirst;
		limits.push({ key: first ? "VfeFirst" : "Vfe", action: `has flaps ${flaps}°` });
	}
	if (RAISES_GEAR.test(sentence)) limits.push({ key: "VloUp", action: "raises the gear" });
	if (LOWERS_GEAR.test(sentence)) limits.push({ key: "VloDown", action: "lowers the gear" });
	return limits;
}

/**
 * Flaps or gear moved above their limit, by index into `steps`. A sentence that moves them and
 * names no speed is taken to be flown at the last speed named before it.
 */
export function overspeedFaults(
	steps: string[],
	airplane: Airplane,
): { index: number; message: string }[] {
	const faults = [];
	let lastSpeed = 0;
	for (const [index, step] of steps.entries()) {
		for (const sentence of step.split(/[.;](?:\s|$)/)) {
			const named = speedsIn(sentence);
			const moves = [LOWERS_FLAPS, RAISES_GEAR, LOWERS_GEAR].some((verb) => verb.test(sentence));
			const speed = named.length > 0 ? Math.max(...named) : moves ? lastSpeed : 0;
			lastSpeed = named.at(-1) ?? lastSpeed;
			for (const { key, action } of limitsFor(sentence, airplane)) {
				const limit = airplane.figures[key];
				if (limit?.quantity && speed > limit.quantity.high) {
					faults.push({ index, message: `${action} at ${speed}, above ${key} of ${limit.text}` });
				}
			}
		}
	}
	return faults;
}

export function lacksGearCheck(steps: string[], airplane: Airplane): boolean {
	const check = /\bthree green|\bgear\b[^.;]*\b(down|green|locked)/i;
	return airplane.equipment.gear === "retractable" && !steps.some((step) => check.test(step));
}
