import { formatDirection } from "./positions";

const ORIGIN = { lat: 60, lng: -100 };

test.each([
	[{ lat: 61, lng: -100.1 }, "N"],
	[{ lat: 60, lng: -99 }, "E"],
	[{ lat: 59, lng: -102 }, "SW"],
	// At 60 degrees north, a degree of longitude is half as long as one of latitude.
	[{ lat: 61, lng: -99.3 }, "N"],
])("%j lies to the %s", (position, expected) => {
	expect(formatDirection(ORIGIN, position)).toBe(expected);
});
