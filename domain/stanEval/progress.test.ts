import { airplane, sampleDocuments, school } from "@/testing/sampleSchool";
import { sheetProgress } from "./progress";

function progressOf(sheetId, model, recitations = []) {
	const { stanEval, guide } = sampleDocuments();
	const records = recitations.map((data, index) => ({
		id: String(index),
		updatedAt: 0,
		data: { sheetId, maneuverId: "normal-takeoff", airplane: "C172S", complete: true, ...data },
	}));
	const sheet = stanEval.sheets.find(({ id }) => id === sheetId);
	return sheetProgress(sheet, records, { guide, airplane: airplane(model), school });
}

const takeoffMark = ({ maneuvers }) =>
	maneuvers.find(({ procedure }) => procedure.id === "normal-takeoff").mark;

test("the latest recitation decides, in whatever order the records arrived", () => {
	const recitations = [{ at: 1 }, { at: 3, complete: false }, { at: 2 }];
	const progress = progressOf("pre-solo", "C172S", recitations);
	expect([takeoffMark(progress), progress.complete]).toEqual(["incomplete", 0]);
	expect(progressOf("pre-solo", "C172S", [...recitations, { at: 4 }]).complete).toBe(1);
});

test("a recitation counts for neither another airplane nor another sheet", () => {
	expect(takeoffMark(progressOf("pre-solo", "PA-28R-201", [{ at: 1 }]))).toBe("unrecited");
	expect(progressOf("pre-solo", "C172S", [{ at: 1, sheetId: "right-seat" }]).complete).toBe(0);
});

test("a sheet asks only what the airplane flies", () => {
	const leftOut = (sheet, model) => progressOf(sheet, model).notFlown.map(({ id }) => id);
	expect(leftOut("right-seat", "PA-28-181")).toEqual(["intentional-spins"]);
	expect(leftOut("maneuvers-and-complex", "C172S")).toContain("landing-gear-operation-and-checks");
	expect(leftOut("maneuvers-and-complex", "PA-28R-201")).toEqual([]);
	expect(progressOf("attitude-flying", "PA-28-181").maneuvers).toEqual([]);
});
