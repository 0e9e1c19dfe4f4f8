import { MapPin } from "./MapPin";
import {
	LOCATION_TYPES,
	PARKING_LEVELS,
	SCALE_STATUSES,
	formatPrice,
	getLiveStatus,
} from "../../utils/locations";

const listStatusPins = (location, isCheapest, now) => {
	const { parking, fuel, scale } = getLiveStatus(location, now);
	const level = PARKING_LEVELS[parking?.level];
	const status = SCALE_STATUSES[scale?.status];
	const scalePin = status && {
		icon: location.type === "truck_wash" ? "car-wash" : "scale-balance",
		text: status.label,
		fill: status.fill,
	};
	return {
		parking: level && { icon: "parking", text: level.label, fill: level.fill },
		fuel: fuel &&
			!fuel.isStale && {
				text: formatPrice(fuel.dieselPerGal),
				fill: isCheapest ? "green" : "slate",
			},
		scales: scalePin,
		wash: location.type === "truck_wash" && scalePin,
	};
};

/** The pin shows the live value of the first of `services` that has one, or else the type. */
export const createLocationMarker = (
	location,
	{ services, isCheapest, now, onPress },
) => {
	const { icon, fill } = LOCATION_TYPES[location.type];
	const statusPins = listStatusPins(location, isCheapest, now);
	const pin = services.map((service) => statusPins[service]).find(Boolean);
	return {
		id: location.id,
		position: location,
		label: pin ? `${location.name}, ${pin.text}` : location.name,
		zIndex: pin ? 1 + Number(isCheapest) : 0,
		element: <MapPin {...(pin ?? { icon, fill })} />,
		onPress: () => onPress(location),
	};
};

/** The location with the lowest price that is not stale. */
export const findCheapest = (locations, now) =>
	locations
		.filter((location) => getLiveStatus(location, now).fuel?.isStale === false)
		.sort((first, second) => first.fuel.dieselPerGal - second.fuel.dieselPerGal)[0];
