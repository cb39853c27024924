import { airplane, airplanes, sampleDocuments, school } from "@/testing/sampleSchool";
import { figureChanges, procedureChange } from "./compare";
import { drawingFor } from "./diagrams";
import { proceduresFor, renderSteps } from "./render";

const { guide } = sampleDocuments();
const titled = (title) => guide.find((procedure) => procedure.title === title);

test("the guide has 116 complete procedures", () => {
	expect(guide).toHaveLength(116);
	const thin = guide.filter(
		({ steps, setup, errors, acs, tolerances }) =>
			steps.length < 5 ||
			[setup, errors, acs, Object.keys(tolerances)].some((list) => list.length === 0),
	);
	expect(thin.map(({ id }) => id)).toEqual([]);
});

test("no step types out an airspeed that should follow the airplane", () => {
	expect(
		guide.filter(({ steps }) => /\b\d\d KIAS/.test(JSON.stringify(steps))).map(({ id }) => id),
	).toEqual([]);
});

test("no airplane is left with a dash for a value", () => {
	const dashed = airplanes
		.flatMap((each) =>
			proceduresFor(guide, each, school).flatMap((procedure) => renderSteps(procedure, each)),
		)
		.filter(({ segments }) => segments.some((part) => part.missing));
	expect(dashed).toEqual([]);
});

test.each([
	["Intentional spins", ["C152", "C172N", "C172R", "C172S"]],
	["Landing gear operation and checks", ["PA-28R-201"]],
	["ILS approach", ["C172R", "C172S"]],
])("%s is only for %j", (title, models) => {
	const having = airplanes.filter(
		(each) => proceduresFor([titled(title)], each, school).length > 0,
	);
	expect([...new Set(having.map(({ model }) => model))]).toEqual(models);
});

test("from the 172S to the 172R, Vy goes from 74 to 79 and Vr stays", () => {
	const pair = [airplane("C172S"), airplane("C172R")];
	const changes = Object.fromEntries(
		figureChanges(...pair, school.fleet).map(({ key, from, to }) => [key, [from.text, to.text]]),
	);
	expect(changes.Vy).toEqual(["74 KIAS", "79 KIAS"]);
	expect(changes.Vr).toBeUndefined();
	expect(procedureChange(titled("Normal takeoff"), ...pair, school).steps).toMatchObject([
		{ id: "climb", kind: "changed" },
	]);
});

test("a different order of the same steps is a difference", () => {
	const [first, second] = [
		{ id: "throttle", text: "Idle." },
		{ id: "rudder", text: "Opposite." },
	];
	const only = (wing, steps) => steps.map((step) => ({ ...step, when: { wing: [wing] } }));
	const procedure = {
		...titled("Normal takeoff"),
		steps: [...only("high", [first, second]), ...only("low", [second, first])],
	};
	const { steps } = procedureChange(procedure, airplane("C152"), airplane("PA-28R-201"), school);
	expect(steps.map(({ kind }) => kind)).toEqual(["moved", "moved"]);
});

test("a diagram carries the airplane's own speeds and flaps", () => {
	const labels = (model) => drawingFor("short-landing", airplane(model)).marks[0].lines;
	expect(labels("C172S")).toEqual(["Final", "61 KIAS", "flaps 30°"]);
	expect(labels("PA-28-181")).toEqual(["Final", "66 KIAS", "flaps 40°"]);
});
