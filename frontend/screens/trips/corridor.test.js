import { findDriverMile } from "./corridor";
import { summarizeItinerary } from "./itinerary";
import { createLayerMarkers } from "./routeMarkers";

const ROUTE = [30, 31, 32].map((lat) => ({ lat, lng: -95 }));

test("the driver's mile lies between the route's vertices", () => {
	expect(findDriverMile(ROUTE, 140, { lat: 31.5, lng: -95.01 })).toBeCloseTo(105, 0);
});

test("a driver away from the route has no mile", () => {
	expect(findDriverMile(ROUTE, 140, { lat: 31.5, lng: -96 })).toBeNull();
});

test("the layers draw a bounded number of pins", () => {
	const locations = Array.from({ length: 2500 }, (_, index) => ({
		id: index,
		type: "rest_area",
		services: ["parking"],
		lat: (index % 50) / 50,
		lng: index / 2500,
	}));
	const bounds = { south: 0, north: 1, west: 0, east: 1 };

	expect(
		createLayerMarkers({ locations, layers: ["parking"], bounds, markers: [] }).length,
	).toBeLessThanOrEqual(23 * 8);
});

test("the arrival is told in the destination's own time", () => {
	const arrival = {
		kind: "arrival",
		arriveAt: "2027-01-12T23:10:00-08:00",
		timeZoneAbbreviation: "PST",
	};
	const items = [{ kind: "break" }, { kind: "rest" }, { kind: "break" }, arrival];

	expect(summarizeItinerary({ items })).toBe(
		"Arrive Tue 11:10 PM PST, with 2 breaks and 1 rest",
	);
});
