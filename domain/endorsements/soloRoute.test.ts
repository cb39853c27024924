import type { Airplane } from "@/domain/fleet/types";
import type { Route } from "@/domain/routes/types";
import { isOpenToSolo, soloFields, soloKindOf } from "./soloRoute";

const points = [
	["KAAA", "stop"],
	["KBBB", "airport"],
	["KCCC", "stop"],
	["KDDD", "stop"],
].map(([code, kind]) => ({ code, kind }));
const route = { points, crews: ["solo"], flightRules: "VFR", models: [] } as unknown as Route;
const airplane = { model: "C152", modelName: "Cessna 152" } as Airplane;

test("an overflown airport is on the route, and is no landing", () => {
	expect(soloFields(route, route, airplane)).toEqual({
		from: "KAAA",
		to: "KDDD",
		via: "KAAA-KBBB-KCCC-KDDD",
		landings: "KCCC, KDDD",
		model: "Cessna 152",
	});
});

test.each([
	["solo-within-25", "within25", { "airport name": "KCCC" }],
	["solo-within-50", "within50", { "airport names": "KAAA and KCCC" }],
])("an out-and-back approved for %s takes its standing endorsement", (approval, kind, fields) => {
	const local = { ...route, approvedFor: [approval], points: [...points.slice(0, 3), points[0]] };
	expect(soloKindOf(local)).toBe(kind);
	expect(soloFields(local, local, airplane)).toEqual(fields);
	expect(soloKindOf({ ...local, points })).toBe("crossCountry");
});

test("nothing is filled in that the school has not approved", () => {
	expect(soloFields({ ...route, models: ["C172S"] }, route, airplane).model).toBe("");
	const edits: Partial<Route>[] = [
		{},
		{ suspended: true },
		{ crews: ["dual"] },
		{ flightRules: "IFR" },
	];
	expect(edits.map((edit) => isOpenToSolo({ ...route, ...edit }))).toEqual([
		true,
		false,
		false,
		false,
	]);
});
