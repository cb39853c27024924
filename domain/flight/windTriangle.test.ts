import fc from "fast-check";
import { formatDegrees, solveWindTriangle, windComponents } from "./windTriangle";

const wind = (fromDeg, speedKt) => ({ fromDeg, speedKt });

test("components wrap at north, and are never -0", () => {
	const { headwindKt, crosswindKt } = windComponents(10, wind(330, 8));
	expect(headwindKt).toBeCloseTo(6.1, 1);
	expect(crosswindKt).toBeCloseTo(-5.1, 1);
	expect(windComponents(360, wind(360, 10))).toEqual({ headwindKt: 10, crosswindKt: 0 });
	expect(windComponents(360, wind(0, 10))).toEqual({ headwindKt: 10, crosswindKt: 0 });
	expect(windComponents(360, wind(200, 0))).toEqual({ headwindKt: 0, crosswindKt: 0 });
});

test("a wind that the airplane cannot beat has no solution", () => {
	expect(solveWindTriangle(360, 60, wind(360, 70))).toBeUndefined();
	expect(solveWindTriangle(360, 60, wind(90, 70))).toBeUndefined();
	expect(solveWindTriangle(360, 60, wind(360, 60))).toBeUndefined();
	expect(solveWindTriangle(360, 60, wind(180, 70)).groundSpeedKt).toBe(130);
});

test("the air vector and the wind add up to the track", () => {
	const degrees = fc.integer({ min: 0, max: 360 });
	const radians = (value) => (value * Math.PI) / 180;
	fc.assert(
		fc.property(degrees, degrees, fc.nat(59), (course, from, speed) => {
			const { headingDeg, groundSpeedKt } = solveWindTriangle(course, 60, wind(from, speed));
			for (const part of [Math.sin, Math.cos]) {
				const moved = 60 * part(radians(headingDeg)) - speed * part(radians(from));
				expect(moved).toBeCloseTo(groundSpeedKt * part(radians(course)), 6);
			}
		}),
		{ seed: 1 },
	);
});

test("directions have three digits, and north is 360", () => {
	expect([0, 0.4, 359.6, 7, -10].map(formatDegrees).join(" ")).toBe("360° 360° 360° 007° 350°");
});
