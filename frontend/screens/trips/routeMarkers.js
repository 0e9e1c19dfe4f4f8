import { CATEGORIES, sortByPrice } from "./corridor";
import { getItemStyle, getItemTitle } from "./itinerary";
import { RESTRICTION_STYLES, formatPostedLimit } from "./restrictions";
import { createLocationMarker, findCheapest } from "../../components/map/locationMarkers";
import { MapPin } from "../../components/map/MapPin";
import { containsPosition } from "../../utils/geometry";
import { formatPrice, getLiveStatus } from "../../utils/locations";

// About how many pins fit into the view each way, which bounds their number.
const ROW_COUNT = 22;
const COLUMN_COUNT = 7;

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

/** The cheapest fuel first when that layer is on, and otherwise locations with a live status. */
const sortByInterest = (locations, layers, now) => {
	const hasStatus = (location) => {
		const { parking, scale } = getLiveStatus(location, now);
		return Boolean(parking ?? scale);
	};
	const sorted = [
		...locations.filter(hasStatus),
		...locations.filter((item) => !hasStatus(item)),
	];
	return layers.includes("fuel") ? sortByPrice(sorted, now) : sorted;
};

/** Pins for the locations of `layers` inside `bounds` that overlap neither each other nor `markers`. */
export const createLayerMarkers = ({
	locations,
	layers,
	bounds,
	markers,
	now,
	onPress,
}) => {
	const latSpacing = (bounds.north - bounds.south) / ROW_COUNT;
	const lngSpacing = (bounds.east - bounds.west) / COLUMN_COUNT;
	const candidates = locations.filter(
		(location) =>
			containsPosition(bounds, location) &&
			layers.some((layer) => CATEGORIES[layer].includes(location)),
	);
	const takenPositions = markers.map(({ position }) => position);
	const shown = [];
	for (const location of sortByInterest(candidates, layers, now)) {
		const isOverlapping = takenPositions.some(
			({ lat, lng }) =>
				Math.abs(lat - location.lat) < latSpacing &&
				Math.abs(lng - location.lng) < lngSpacing,
		);
		if (!isOverlapping) {
			takenPositions.push(location);
			shown.push(location);
		}
	}
	const cheapest = findCheapest(candidates, now);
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
