import {
	describeCondition,
	describeWarning,
	describeWind,
	formatForecastHour,
} from "./forecasts";

test.each([
	["2026-01-15T09:00:00-08:00", "9 AM"],
	["2026-01-15T23:00:00-05:00", "11 PM"],
	["2026-01-15T00:00:00-07:00", "midnight"],
])("shows %s in its own time zone", (time, expected) => {
	expect(formatForecastHour(time)).toBe(expected);
});

test.each([
	[null, "2026-01-15T14:00:00-06:00", "Gusts to 42 mph until 2 PM"],
	[
		"2026-01-15T12:00:00-06:00",
		"2026-01-15T14:00:00-06:00",
		"Gusts to 42 mph from noon to 2 PM",
	],
	[null, null, "Gusts to 42 mph"],
])("describes a wind warning from %s to %s", (startsAt, endsAt, expected) => {
	expect(describeWarning({ hazard: "wind", startsAt, endsAt, peakGustMph: 42 })).toBe(
		expected,
	);
});

test("names a wind from 350 degrees north", () => {
	expect(describeWind({ windMph: 9, windDirectionDeg: 350 })).toBe("wind N 9 mph");
});

test("shows a moon on a clear night", () => {
	expect(describeCondition({ condition: "clear", isDay: false }).icon).toBe("moon");
});
