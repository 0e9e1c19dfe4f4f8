import { formatPrice, getLiveStatus, parsePrice } from "./locations";

test.each([
	["3.89", 3.89],
	["$3.89", 3.89],
	["3,89", 3.89],
	["3.899", 3.899],
	["3.8.9", NaN],
])("the price %j is %d", (text, expected) => {
	expect(parsePrice(text)).toBe(expected);
});

test("tenths of a cent show only when there are any", () => {
	expect([4, 3.89, 3.899].map(formatPrice)).toEqual(["$4.00", "$3.89", "$3.899"]);
});

test("a saved status expires on the phone", () => {
	const report = { observedAt: "2027-01-11T08:00:00Z" };
	const location = {
		parking: report,
		scale: report,
		fuel: { ...report, isStale: false },
	};

	expect(getLiveStatus(location, new Date("2027-01-13T09:00:00Z"))).toMatchObject({
		parking: null,
		scale: null,
		fuel: { isStale: true },
	});
});
