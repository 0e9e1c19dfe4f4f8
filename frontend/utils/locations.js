import { differenceInMinutes } from "date-fns/differenceInMinutes";

export const LOCATION_TYPES = {
	truck_stop: { label: "Truck stop", icon: "truck", tone: "info", fill: "blue" },
	fuel: { label: "Fuel", icon: "gas-station", tone: "success", fill: "green" },
	rest_area: { label: "Rest area", icon: "pine-tree", tone: "success", fill: "teal" },
	parking: { label: "Parking lot", icon: "parking", tone: "info", fill: "blue" },
	scale: {
		label: "Certified scale",
		icon: "scale-balance",
		tone: "warning",
		fill: "amber",
	},
	weigh_station: {
		label: "Weigh station",
		icon: "weight",
		tone: "warning",
		fill: "amber",
	},
	truck_wash: { label: "Truck wash", icon: "car-wash", tone: "info", fill: "teal" },
	maintenance: { label: "Repair shop", icon: "construct", tone: "error", fill: "red" },
	roadside: { label: "Roadside help", icon: "tow-truck", tone: "error", fill: "red" },
	legal: { label: "Legal services", icon: "gavel", tone: "warning", fill: "purple" },
};

export const AMENITIES = {
	showers: { label: "Showers", icon: "shower-head" },
	laundry: { label: "Laundry", icon: "washing-machine" },
	food: { label: "Food", icon: "restaurant-outline" },
	wifi: { label: "Wi-Fi", icon: "wifi" },
	restrooms: { label: "Restrooms", icon: "human-male-female" },
	diesel: { label: "Diesel", icon: "gas-station-outline" },
	def: { label: "DEF", icon: "water-outline" },
	scale: { label: "Scale", icon: "scale-balance" },
	atm: { label: "ATM", icon: "cash-outline" },
	truck_wash: { label: "Wash bay", icon: "car-wash" },
	repair: { label: "Repair bays", icon: "construct-outline" },
	tires: { label: "Tires", icon: "tire" },
	towing: { label: "Towing", icon: "tow-truck" },
	apu_service: { label: "APU service", icon: "engine-outline" },
};

export const TRUCK_MAKE_LABELS = {
	freightliner: "Freightliner",
	peterbilt: "Peterbilt",
	kenworth: "Kenworth",
	volvo: "Volvo",
	international: "International",
	mack: "Mack",
	western_star: "Western Star",
	hino: "Hino",
	isuzu: "Isuzu",
};

/** The one-tap searches. Each is a `service` of the API, and a `preset` of the Directory screen. */
export const SERVICES = {
	parking: { label: "Parking", icon: "parking", tone: "info", sort: "parking" },
	fuel: { label: "Fuel", icon: "gas-station", tone: "success", sort: "price" },
	scales: { label: "Scales", icon: "scale-balance", tone: "warning", sort: "distance" },
	wash: { label: "Wash", icon: "car-wash", tone: "info", sort: "distance" },
	repair: { label: "Repair", icon: "construct", tone: "error", sort: "distance" },
};

export const PARKING_LEVELS = {
	many: { label: "Many", phrase: "Many spots", tone: "success", fill: "green" },
	some: { label: "Some", phrase: "Some spots", tone: "success", fill: "green" },
	few: { label: "Few", phrase: "Few spots", tone: "warning", fill: "amber" },
	full: { label: "Full", phrase: "Full", tone: "error", fill: "red" },
};

export const SCALE_STATUSES = {
	open: { label: "Open", tone: "info", fill: "blue" },
	closed: { label: "Closed", tone: "neutral", fill: "slate" },
	bypass: { label: "Bypass", tone: "success", fill: "green" },
};

const PUBLISHER_CREDITS = {
	osm: "© OpenStreetMap contributors",
	atp: "All The Places",
	overture: "Overture Maps Foundation",
	usdot: "USDOT",
	ntad: "USDOT",
};

/** The credit line for the given publishers, or for all. Empty when none of them needs one. */
export const formatCredits = (publishers = Object.keys(PUBLISHER_CREDITS)) => {
	const credits = [...new Set(publishers.map((name) => PUBLISHER_CREDITS[name]))];
	return credits.some(Boolean) ? `Data: ${credits.filter(Boolean).join(", ")}` : "";
};

const LIFETIME_MINUTES = { parking: 120, fuel: 48 * 60, scale: 60 };

/** The API applies these limits too, but a copy on the phone keeps aging. */
export const getLiveStatus = (location, now) => {
	const isCurrent = (kind) =>
		Boolean(location[kind]) &&
		differenceInMinutes(now, location[kind].observedAt) < LIFETIME_MINUTES[kind];
	return {
		parking: isCurrent("parking") ? location.parking : null,
		scale: isCurrent("scale") ? location.scale : null,
		fuel: location.fuel ? { ...location.fuel, isStale: !isCurrent("fuel") } : null,
	};
};

/** A truck wash takes the same reports as a scale. */
export const getScaleNoun = (location) =>
	location.type === "truck_wash" ? "Wash" : "Scale";

/** "$3.89", and "$3.899" when the pump shows tenths of a cent. */
export const formatPrice = (dollars) => `$${dollars.toFixed(3).replace(/0$/, "")}`;

/** Reads "3.89", "$3.89" or "3,899", and returns NaN for anything else. */
export const parsePrice = (text) => {
	const match = /^\$?\s*(\d+)(?:[.,](\d{0,3}))?$/.exec(text.trim());
	return match ? Number(`${match[1]}.${match[2] || 0}`) : NaN;
};

export const formatRating = ({ ratingAvg, reviewCount }) =>
	reviewCount > 0 ? `★ ${ratingAvg.toFixed(1)}` : null;

export const convertToStop = ({ id, name, lat, lng }) => ({
	label: name.slice(0, 200),
	lat,
	lng,
	locationId: id,
});
