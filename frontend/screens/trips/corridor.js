import { formatMile } from "./itinerary";
import { formatMiles, joinDetails } from "../../utils/format";
import { computeDistanceMi } from "../../utils/geometry";
import { getLiveStatus } from "../../utils/locations";

// A driver farther than this from the route is not on it.
const ON_ROUTE_MI = 5;
const NOTABLE_DETOUR_MI = 0.2;

const hasService = (service) => (location) => location.services.includes(service);

/** The map's layers and the sheet's lists. */
export const CATEGORIES = {
	parking: { label: "Parking", icon: "parking", includes: hasService("parking") },
	fuel: { label: "Fuel", icon: "gas-station", includes: hasService("fuel") },
	scales: { label: "Scales", icon: "scale-balance", includes: hasService("scales") },
	stops: {
		label: "Truck stops",
		icon: "truck",
		includes: ({ type }) => type === "truck_stop",
	},
	help: {
		label: "Roadside",
		icon: "tow-truck",
		includes: ({ type }) => type === "roadside" || type === "maintenance",
	},
};

/** The route's mile at the driver's position, or null while the driver is elsewhere. */
export const findDriverMile = (positions, distanceMi, driverPosition) => {
	let length = 0;
	let nearest = { distanceMi: ON_ROUTE_MI, length: null };
	positions.slice(1).forEach((end, index) => {
		const start = positions[index];
		const segmentMi = computeDistanceMi(start, end);
		const fromStart = computeDistanceMi(start, driverPosition);
		const fromEnd = computeDistanceMi(end, driverPosition);
		// By the law of cosines, the foot of the perpendicular lies this far along the segment.
		const footMi =
			(fromStart ** 2 - fromEnd ** 2 + segmentMi ** 2) / (2 * segmentMi || 1);
		const alongMi = Math.min(segmentMi, Math.max(0, footMi));
		const offMi = Math.sqrt(
			Math.max(0, fromStart ** 2 - footMi ** 2 + (footMi - alongMi) ** 2),
		);
		// Of two passes along one road, the first wins.
		if (offMi < nearest.distanceMi - NOTABLE_DETOUR_MI) {
			nearest = { distanceMi: offMi, length: length + alongMi };
		}
		length += segmentMi;
	});
	return nearest.length === null ? null : (nearest.length * distanceMi) / (length || 1);
};

export const describeCorridorPosition = (
	{ distanceFromOriginMi, offRouteMi },
	driverMile,
) => {
	const milesAhead = distanceFromOriginMi - driverMile;
	const direction = milesAhead < 0 ? "behind" : "ahead";
	return joinDetails(
		driverMile === null
			? formatMile(distanceFromOriginMi)
			: `${formatMiles(Math.abs(milesAhead))} ${direction}`,
		offRouteMi < NOTABLE_DETOUR_MI
			? "on the route"
			: `${formatMiles(offRouteMi)} off route`,
	);
};

/** Current prices first, then stale ones, then locations without a price. */
export const sortByPrice = (locations, now) =>
	locations
		.map((location) => {
			const { fuel } = getLiveStatus(location, now);
			return {
				location,
				rank: fuel ? Number(fuel.isStale) : 2,
				price: fuel?.dieselPerGal ?? 0,
			};
		})
		.sort((first, second) => first.rank - second.rank || first.price - second.price)
		.map(({ location }) => location);
