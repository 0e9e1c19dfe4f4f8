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
