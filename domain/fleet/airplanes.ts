import type { Airplane, Fleet, Model, Tail } from "./types";

function assemble({ id: _, name, ...model }: Model, tail: Tail): Airplane {
	return {
		...tail,
		...model,
		modelName: name,
		equipment: { ...model.equipment, ...tail.ownEquipment },
		figures: { ...model.figures, ...tail.ownFigures },
	};
}

export function listAirplanes(fleet: Fleet): Airplane[] {
	return fleet.models.flatMap((model) =>
		fleet.tails.filter((tail) => tail.model === model.id).map((tail) => assemble(model, tail)),
	);
}

export function isStandard(airplane: Airplane): boolean {
	return Object.keys({ ...airplane.ownEquipment, ...airplane.ownFigures }).length === 0;
}

/** Finds an airplane by tail, or by model: then one that has the model's own figures, if any. */
export function findAirplane(airplanes: Airplane[], tailOrModel: string): Airplane | undefined {
	const wanted = tailOrModel.trim().toUpperCase();
	const ofModel = airplanes.filter(({ model }) => model.toUpperCase() === wanted);
	return airplanes.find(({ tail }) => tail === wanted) ?? ofModel.find(isStandard) ?? ofModel[0];
}

/** The model, with the tail as well where that airplane differs from its model. */
export function variantName(airplane: Airplane): string {
	return isStandard(airplane) ? airplane.model : `${airplane.model} ${airplane.tail}`;
}

/** The names of the airplanes that have a value for a figure. */
export function airplanesWith(key: string, airplanes: Airplane[]): string[] {
	const names = airplanes
		.filter(({ figures }) => figures[key])
		.map((airplane) => (airplane.ownFigures[key] ? variantName(airplane) : airplane.model));
	return [...new Set(names)];
}

/** One airplane for each name that `variantName` gives. */
export function distinctAirplanes(airplanes: Airplane[]): Airplane[] {
	return [...new Set(airplanes.map(variantName))].flatMap(
		(name) => airplanes.find((airplane) => variantName(airplane) === name) ?? [],
	);
}
