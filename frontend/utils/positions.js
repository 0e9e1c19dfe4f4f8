/** About half a mile of precision: enough for a search, and a stable query key while parked. */
export const roundPosition = (position) =>
	position && {
		lat: Number(position.lat.toFixed(2)),
		lng: Number(position.lng.toFixed(2)),
	};

/** Returns ["39.1312 North", "88.5581 West"], which a dispatcher can type as it is spoken. */
export const spellOutPosition = ({ lat, lng }) => [
	`${Math.abs(lat).toFixed(4)} ${lat < 0 ? "South" : "North"}`,
	`${Math.abs(lng).toFixed(4)} ${lng < 0 ? "West" : "East"}`,
];

/** "39.13120, -88.55810", which any map app reads. */
export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** "SW" for a bearing of 225 degrees. */
export const formatBearing = (degrees) =>
	COMPASS_POINTS[Math.round((degrees + 360) / 45) % COMPASS_POINTS.length];

/** The compass point in which `position` lies from `origin`. */
export const formatDirection = (origin, position) => {
	const east = (position.lng - origin.lng) * Math.cos((origin.lat * Math.PI) / 180);
	return formatBearing((Math.atan2(east, position.lat - origin.lat) * 180) / Math.PI);
};

/** "Laramie, WY" for the label "Near Laramie, WY" of the phone's position. */
export const removeNearPrefix = (label) => label.replace(/^Near /, "");
