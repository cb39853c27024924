import { formatNumber, parseNumber } from "./numbers";

test.each([
	["8,5", 8.5],
	["5,000", 5000],
	["5 000", 5000],
	["1,234.5", 1234.5],
	["0,500", 0.5],
	["−10", -10],
	[" .5 ", 0.5],
])("reads %s as %d", (text, value) => expect(parseNumber(text)).toBe(value));

test.each(["", "-", "12abc", "1.2.3", "1,2,3", "1e3", "0x10", "Infinity"])("refuses %j", (text) =>
	expect(parseNumber(text)).toBeUndefined(),
);

test("groups thousands, keeps decimals and drops the sign of zero", () => {
	expect(formatNumber(-4200)).toBe("-4,200");
	expect(formatNumber(1234.5678, 4)).toBe("1,234.5678");
	expect(formatNumber(-0.04, 1)).toBe("0.0");
});
