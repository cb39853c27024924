import { readTypedDate, usDate } from "./typedDate";

test.each([
	"2027-03-09",
	"2027/3/9",
	"3/9/2027",
	" 03-09-27 ",
	"3.9.2027",
	"March 9th, 2027",
	"Mar. 9 2027",
	"9 MAR 2027",
	"09-Mar-27",
	usDate("2027-03-09"),
])("%s is the ninth of March", (typed) => expect(readTypedDate(typed)).toBe("2027-03-09"));

test.each([
	"",
	"3/9",
	"3/9/202",
	"13/9/2027",
	"2/29/2027",
	"0/9/2027",
	"Ma 9 2027",
	"Marsh 9 2027",
])("%j is no date", (typed) => expect(readTypedDate(typed)).toBeUndefined());
