import type { Airplane, Fleet } from "@/domain/fleet/types";
import { type FilledValue, fillValue, valuesIn } from "@/domain/templates/render";
import { renderSteps } from "./render";
import type { Procedure } from "./types";

const KEY_SPEEDS = ["Vr", "Vx", "Vy", "Vg", "Vapp"];

export function keySpeeds(airplane: Airplane): FilledValue[] {
	return KEY_SPEEDS.map((key) => fillValue(key, airplane));
}

/** The other speeds that a procedure's steps name, in the order in which they come. */
export function ownSpeeds(
	procedure: Procedure,
	airplane: Airplane,
	{ definitions }: Fleet,
): FilledValue[] {
	const keys = new Set(
		renderSteps(procedure, airplane)
			.flatMap(valuesIn)
			.map(({ key }) => key),
	);
	return [...keys]
		.filter((key) => definitions[key]?.kind === "speed" && !KEY_SPEEDS.includes(key))
		.map((key) => fillValue(key, airplane));
}
