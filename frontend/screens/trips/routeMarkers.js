import { CATEGORIES } from "./corridor";
import { getItemStyle, getItemTitle } from "./itinerary";
import { RESTRICTION_STYLES, formatPostedLimit } from "./restrictions";
import { createLocationMarker, findCheapest } from "../../components/map/locationMarkers";
import { MapPin } from "../../components/map/MapPin";
import { containsPosition } from "../../utils/geometry";
import { formatPrice, getLiveStatus } from "../../utils/locations";

// The view is cut into cells, and each shows at most one location of the layers.
const ROW_COUNT = 14;
const COLUMN_COUNT = 5;

const getStopPin = (index, stopCount) => {
	if (index === 0) {
		return { icon: "navigate" };
	}
	return {
		fill: "black",
		...(index === stopCount - 1 ? { icon: "flag" } : { text: `${index}` }),
	};
};

export const createStopMarkers = (stops, onPress) =>
	stops.map((stop, index) => ({
		id: `stop-${index}`,
		position: stop,
		label: stop.label,
		zIndex: 4,
		element: <MapPin {...getStopPin(index, stops.length)} />,
		onPress: () => onPress(stop),
	}));

export const createRestrictionMarker = (restriction) => {
	const { icon, fill } = RESTRICTION_STYLES[restriction.kind];
	const text = formatPostedLimit(restriction);
	return {
		id: restriction.note,
		position: restriction,
		label: restriction.note,
		zIndex: 3,
		element: <MapPin icon={text ? undefined : icon} text={text} fill={fill} />,
	};
};

export const createItineraryMarkers = (items, onPress) =>
	items
		.filter((item) => getItemStyle(item).fill)
		.map((item, index) => {
			const { icon, fill } = getItemStyle(item);
			const pin =
				item.kind === "fuel"
					? { text: formatPrice(item.location.fuel.dieselPerGal) }
					: { icon };
			return {
				id: `itinerary-${index}`,
				position: item,
				label: [getItemTitle(item), item.location?.name, pin.text]
					.filter(Boolean)
					.join(", "),
				zIndex: 2,
				element: <MapPin {...pin} fill={fill} />,
				onPress: () => onPress(item),
			};
		});

const pickRepresentative = (locations, layers, now) =>
	(layers.includes("fuel") && findCheapest(locations, now)) ||
	locations.find((location) => {
		const { parking, scale } = getLiveStatus(location, now);
		return parking || scale;
	}) ||
	locations[0];

/** A bounded number of pins for the locations of `layers` inside `bounds`. */
export const createLayerMarkers = ({ locations, layers, bounds, now, onPress }) => {
	const cellHeight = (bounds.north - bounds.south) / ROW_COUNT;
	const cellWidth = (bounds.east - bounds.west) / COLUMN_COUNT;
	const locationsByCell = new Map();
	for (const location of locations) {
		const isInLayer = layers.some((layer) => CATEGORIES[layer].includes(location));
		if (isInLayer && containsPosition(bounds, location)) {
			const row = Math.floor((location.lat - bounds.south) / cellHeight);
			const cell = `${row} ${Math.floor((location.lng - bounds.west) / cellWidth)}`;
			locationsByCell.set(cell, [...(locationsByCell.get(cell) ?? []), location]);
		}
	}
	const shown = [...locationsByCell.values()].map((cell) =>
		pickRepresentative(cell, layers, now),
	);
	const cheapest = findCheapest(shown, now);
	const services = ["fuel", "parking", "scales"].filter((service) =>
		layers.includes(service),
	);
	return shown.map((location) =>
		createLocationMarker(location, {
			services,
			isCheapest: location === cheapest,
			now,
			onPress,
		}),
	);
};
