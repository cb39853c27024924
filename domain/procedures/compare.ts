import { type EquipmentKey, equipmentKeys } from "@/domain/fleet/equipment";
import type { Airplane, Figure, Fleet } from "@/domain/fleet/types";
import type { School } from "@/domain/school";
import { placementsFor, type RenderedStep, renderSteps } from "./render";
import type { Procedure } from "./types";

export type FigureChange = {
	key: string;
	from: Figure | null | undefined;
	to: Figure | null | undefined;
};

type StepChange = {
	id: string;
	kind: "changed" | "added" | "dropped" | "moved";
	from?: RenderedStep;
	to?: RenderedStep;
};

export type ProcedureChange = {
	procedure: Procedure;
	/** Set when only one of the two airplanes has the procedure. */
	only?: "from" | "to";
	steps: StepChange[];
};

export function figureChanges(
	from: Airplane,
	to: Airplane,
	{ definitions }: Fleet,
): FigureChange[] {
	return Object.keys(definitions)
		.map((key) => ({ key, from: from.figures[key], to: to.figures[key] }))
		.filter((change) => change.from?.text !== change.to?.text);
}

export function equipmentChanges(from: Airplane, to: Airplane): EquipmentKey[] {
	return equipmentKeys.filter((key) => from.equipment[key] !== to.equipment[key]);
}

function stepChanges(before: RenderedStep[], after: RenderedStep[]): StepChange[] {
	const inBoth = (steps: RenderedStep[], others: RenderedStep[]) =>
		steps.map(({ id }) => id).filter((id) => others.some((other) => other.id === id));
	const [oldOrder, newOrder] = [inBoth(before, after), inBoth(after, before)];
	const kept = after.flatMap((to): StepChange[] => {
		const { id } = to;
		const from = before.find((step) => step.id === id);
		if (!from) return [{ id, kind: "added", to }];
		// In a spin or a fire the order is the difference, though every word is the same.
		if (oldOrder.indexOf(id) !== newOrder.indexOf(id)) return [{ id, kind: "moved", from, to }];
		return from.text === to.text ? [] : [{ id, kind: "changed", from, to }];
	});
	const dropped = before
		.filter(({ id }) => !oldOrder.includes(id))
		.map((from): StepChange => ({ id: from.id, kind: "dropped", from }));
	return [...kept, ...dropped];
}

/** Undefined when both airplanes fly it alike, or neither has it. */
export function procedureChange(
	procedure: Procedure,
	from: Airplane,
	to: Airplane,
	school: School,
): ProcedureChange | undefined {
	const [had, has] = [from, to].map(
		(airplane) => placementsFor(procedure, airplane, school).length > 0,
	);
	if (had !== has) return { procedure, only: has ? "to" : "from", steps: [] };
	const steps = has ? stepChanges(renderSteps(procedure, from), renderSteps(procedure, to)) : [];
	return steps.length > 0 ? { procedure, steps } : undefined;
}
