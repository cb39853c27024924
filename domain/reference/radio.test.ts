import { settingFor } from "./radio";
import { spokenCallSign, spokenRunway, spokenType } from "./spoken";

test.each([
	["Ridge 11", "N011PR", "Ridge Eleven"],
	["Ridge 25", "N025PR", "Ridge Twenty-Five"],
	["Ridge40", "N025PR", "Ridge Forty"],
	["Ridge 711", "N025PR", "Ridge Seven Eleven"],
	["Ridge 205", "N025PR", "Ridge Two Zero Five"],
	["Ridge 1200", "N025PR", "Ridge Twelve Hundred"],
	["N019PR", "N019PR", "November Zero One Niner Papa Romeo"],
	["Cessna 019PR", "N019PR", "Cessna Zero One Niner Papa Romeo"],
	["Cessna 0345", "N0345", "Cessna Zero Three Four Five"],
	["Cessna 345", "N0345", "Cessna Three Four Five"],
])("%s is said as the AIM has it", (callSign, tail, said) => {
	expect(spokenCallSign(callSign, tail)).toBe(said);
});

test("a type is said without its variant", () => {
	expect(["Cessna 172S Skyhawk SP", "Piper Warrior II", "DA40"].map(spokenType)).toEqual([
		"Cessna Skyhawk",
		"Piper Warrior",
		"DA40",
	]);
});

test("runways are said digit by digit, without a leading zero", () => {
	expect(["09", "16L", "34R", "10C"].map(spokenRunway)).toEqual([
		"niner",
		"one six left",
		"three four right",
		"one zero center",
	]);
});

test("an airport is used only when its tower and a numbered runway are known", () => {
	const at = (code, lat, tower, id) => ({ code, lat, lon: 0, tower, runways: [{ id }] });
	const airports = [
		at("FAR", 3, true, "04/22"),
		at("HOME", 0, false, "15/33"),
		at("UNSAID", 1, undefined, "09/27"),
		at("WATER", 2, true, "NE/SW"),
	];
	expect(settingFor("towered", "HOME", airports)).toMatchObject({
		airport: { code: "FAR" },
		other: { code: "HOME" },
		runways: ["4", "22"],
		atBase: false,
	});
	expect(settingFor("nontowered", "HOME", airports)).toMatchObject({
		airport: { code: "HOME" },
		other: { code: "UNSAID" },
		atBase: true,
	});
	expect(settingFor("towered", "HOME", airports.slice(1))).toBeUndefined();
	expect(settingFor("towered", "ELSEWHERE", airports)).toBeUndefined();
});
