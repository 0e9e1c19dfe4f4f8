import { decode } from "@googlemaps/polyline-codec";

const POLYLINE_PRECISION = 6;

export const decodeGeometry = (geometry) =>
	decode(geometry, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));

export const computeBounds = (positions) =>
	positions.reduce(
		(bounds, { lat, lng }) => ({
			south: Math.min(bounds.south, lat),
			north: Math.max(bounds.north, lat),
			west: Math.min(bounds.west, lng),
			east: Math.max(bounds.east, lng),
		}),
		{ south: 90, north: -90, west: 180, east: -180 },
	);

const MILES_PER_DEGREE_OF_LATITUDE = 69.05;

export const computeBoundsAround = ({ lat, lng }, radiusMi) => {
	const latSpan = radiusMi / MILES_PER_DEGREE_OF_LATITUDE;
	const lngSpan = latSpan / Math.cos((lat * Math.PI) / 180);
	return {
		south: lat - latSpan,
		north: lat + latSpan,
		west: lng - lngSpan,
		east: lng + lngSpan,
	};
};

export const computeCenter = ({ south, north, west, east }) => ({
	lat: (south + north) / 2,
	lng: (west + east) / 2,
});

const EARTH_RADIUS_MI = 3958.8;
const convertToRadians = (degrees) => (degrees * Math.PI) / 180;

export const computeDistanceMi = (first, second) => {
	const haversine =
		Math.sin(convertToRadians(second.lat - first.lat) / 2) ** 2 +
		Math.cos(convertToRadians(first.lat)) *
			Math.cos(convertToRadians(second.lat)) *
			Math.sin(convertToRadians(second.lng - first.lng) / 2) ** 2;
	return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const containsPosition = ({ south, north, west, east }, { lat, lng }) =>
	lat >= south && lat <= north && lng >= west && lng <= east;
