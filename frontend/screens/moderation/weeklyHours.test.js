import {
	describePeriods,
	fillWeek,
	getWeekMode,
	OFFICE_DAY,
	WHOLE_DAY,
} from "./weeklyHours";

test.each([
	[[], "Closed"],
	[[WHOLE_DAY], "Open 24 hours"],
	[[{ opens: "12:30", closes: "00:00" }], "12:30 PM – 12 AM"],
])("describes the periods %j", (periods, expected) => {
	expect(describePeriods(periods)).toBe(expected);
});

test("a week with one short day is not 24/7", () => {
	expect(getWeekMode([...fillWeek([WHOLE_DAY]).slice(1), [OFFICE_DAY]])).toBe("custom");
});
