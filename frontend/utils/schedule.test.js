import { isScheduleCurrent, parseClock } from "./schedule";

test.each([
	["7:30", 450],
	[" 11 ", 660],
	["7.5", 450],
	["7,25", 435],
	[":45", 45],
	["7.30", NaN],
	["7:75", NaN],
	["", NaN],
])("the clock %j is %d minutes", (text, expected) => {
	expect(parseClock(text)).toBe(expected);
});

test("hours that were entered two hours ago are not assumed", () => {
	const schedule = { departAt: null, savedAt: "2027-01-11T08:00:00Z" };

	expect(isScheduleCurrent(schedule, new Date("2027-01-11T10:00:00Z"))).toBe(false);
});
