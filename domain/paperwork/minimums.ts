import type { Certificate } from "@/domain/school";
import { type ItemId, type Requirement, tick } from "./requirement";
import type { Part } from "./sheet";

const measured =
	(unit: "hours" | "count") =>
	(id: ItemId, least: number, rule: string): Requirement => ({
		...tick(id, rule),
		minimum: { least, unit },
	});
const hours = measured("hours");
const count = measured("count");

/** For a single-engine airplane, and under part 141 for an initial course. */
export const minimums: Record<Certificate, Record<Part, Requirement[]>> = {
	private: {
		"61": [
			hours("total", 40, "61.109(a)"),
			hours("dual", 20, "61.109(a)"),
			hours("dualCrossCountry", 3, "61.109(a)(1)"),
			hours("dualNight", 3, "61.109(a)(2)"),
			tick("nightCrossCountry", "61.109(a)(2)(i)"),
			count("nightLandings", 10, "61.109(a)(2)(ii)"),
			hours("byInstruments", 3, "61.109(a)(3)"),
			hours("testPreparation61", 3, "61.109(a)(4)"),
			hours("solo", 10, "61.109(a)(5)"),
			hours("soloCrossCountry", 5, "61.109(a)(5)(i)"),
			tick("longSolo61", "61.109(a)(5)(ii)"),
			count("towerLandings", 3, "61.109(a)(5)(iii)"),
		],
		"141": [
			hours("groundTraining", 35, "B(3)(a)(1)"),
			hours("courseFlight", 35, "B(4)(a)(1)"),
			hours("dual", 20, "B(4)(b)(1)"),
			hours("dualCrossCountry", 3, "B(4)(b)(1)(i)"),
			hours("dualNight", 3, "B(4)(b)(1)(ii)"),
			tick("nightCrossCountry", "B(4)(b)(1)(ii)(A)"),
			count("nightLandings", 10, "B(4)(b)(1)(ii)(B)"),
			hours("byInstruments", 3, "B(4)(b)(1)(iii)"),
			hours("testPreparation141", 3, "B(4)(b)(1)(iv)"),
			hours("solo", 5, "B(5)(a)"),
			tick("longSolo141", "B(5)(a)(1)"),
			count("towerLandings", 3, "B(5)(a)(2)"),
		],
	},
	instrument: {
		"61": [
			hours("picCrossCountry", 50, "61.65(d)(1)"),
			hours("picCrossCountryAirplane", 10, "61.65(d)(1)"),
			hours("instrumentTime", 40, "61.65(d)(2)"),
			hours("instrumentDual", 15, "61.65(d)(2)"),
			hours("instrumentRecent", 3, "61.65(d)(2)(i)"),
			tick("ifrCrossCountry61", "61.65(d)(2)(ii)"),
		],
		"141": [
			hours("groundTraining", 30, "C(3)(a)(1)"),
			hours("instrumentCourse", 35, "C(4)(a)(1)"),
			tick("ifrCrossCountry141", "C(4)(c)(1)"),
		],
	},
	commercial: {
		"61": [
			hours("total", 250, "61.129(a)"),
			hours("powered", 100, "61.129(a)(1)"),
			hours("airplanes", 50, "61.129(a)(1)"),
			hours("pic", 100, "61.129(a)(2)"),
			hours("picAirplanes", 50, "61.129(a)(2)(i)"),
			hours("picCrossCountry", 50, "61.129(a)(2)(ii)"),
			hours("picCrossCountryAirplane", 10, "61.129(a)(2)(ii)"),
			hours("commercialDual", 20, "61.129(a)(3)"),
			hours("hood", 10, "61.129(a)(3)(i)"),
			hours("hoodSingle", 5, "61.129(a)(3)(i)"),
			hours("complex", 10, "61.129(a)(3)(ii)"),
			tick("dayTrip", "61.129(a)(3)(iii)"),
			tick("nightTrip", "61.129(a)(3)(iv)"),
			hours("testPreparation61", 3, "61.129(a)(3)(v)"),
			hours("soloOrDuties", 10, "61.129(a)(4)"),
			tick("longTrip61", "61.129(a)(4)(i)"),
			hours("soloNight", 5, "61.129(a)(4)(ii)"),
			count("soloNightLandings", 10, "61.129(a)(4)(ii)"),
		],
		"141": [
			hours("groundTraining", 35, "D(3)(a)(1)"),
			hours("courseFlight", 120, "D(4)(a)(1)"),
			hours("commercialDual", 55, "D(4)(b)(1)"),
			hours("hood", 10, "D(4)(b)(1)(i)"),
			hours("hoodSingle", 5, "D(4)(b)(1)(i)"),
			hours("complex", 10, "D(4)(b)(1)(ii)"),
			tick("dayTrip", "D(4)(b)(1)(iii)"),
			tick("nightTrip", "D(4)(b)(1)(iv)"),
			hours("testPreparation141", 3, "D(4)(b)(1)(v)"),
			hours("soloOrDuties", 10, "D(5)(a)"),
			tick("longTrip141", "D(5)(a)(2)"),
			hours("soloNight", 5, "D(5)(a)(3)"),
			count("soloNightLandings", 10, "D(5)(a)(3)"),
		],
	},
	cfi: {
		"61": [hours("picInClass", 15, "61.183(j)")],
		"141": [
			hours("groundTraining", 40, "F(3)(a)(1)"),
			hours("courseTraining", 25, "F(4)(a)(1)"),
			hours("picInClass", 15, "61.183(j)"),
		],
	},
};
