import { listAirplanes } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import type { School } from "@/domain/school";
import type { Problems } from "@/scripts/shared/problems";

/** What every reader of a school's folder is given. */
export type SchoolContext = {
	dir: string;
	school: School;
	/** One airplane for each combination of model, base and overrides: all that content can tell apart. */
	airplanes: Airplane[];
	problems: Problems;
};

export function createContext(dir: string, school: School, problems: Problems): SchoolContext {
	const distinct = new Map(
		listAirplanes(school.fleet).map((airplane) => {
			const { model, baseCode, ownEquipment, ownFigures } = airplane;
			return [JSON.stringify([model, baseCode, ownEquipment, ownFigures]), airplane];
		}),
	);
	return { dir, school, airplanes: [...distinct.values()], problems };
}
