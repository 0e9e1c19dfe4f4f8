// The driver's words for the items of an itinerary.
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import { formatCount, formatDuration, formatMileCount } from "../../utils/format";
import { formatLocalDate, formatLocalTime } from "../../utils/localTime";
import { removeNearPrefix } from "../../utils/positions";

const PAUSE_TITLES = {
	break: "30-minute break",
	rest: "10-hour rest",
	restart: "34-hour restart",
};
const OFF_DUTY_KINDS = ["rest", "restart"];

const ITEM_STYLES = {
	departure: { icon: "navigate", tone: "info" },
	stop: { icon: "location", tone: "neutral" },
	break: { icon: "cafe", tone: "neutral", fill: "slate" },
	rest: { icon: "moon", tone: "info", fill: "purple" },
	restart: { icon: "bed", tone: "info", fill: "purple" },
	fuel: { icon: "gas-station", tone: "success", fill: "green" },
	arrival: { icon: "flag", tone: "neutral" },
};
const HAZARDS = {
	wind: { icon: "weather-windy", title: "High wind" },
	snow: { icon: "snow", title: "Snow" },
	ice: { icon: "weather-snowy-rainy", title: "Ice" },
};

export const isPause = (item) => item.kind in PAUSE_TITLES;

export const formatMile = (miles) => `Mile ${formatMileCount(miles)}`;

export const getItemStyle = ({ kind, weather }) => {
	if (!weather) {
		return ITEM_STYLES[kind];
	}
	const isWarning = weather.severity === "warning";
	return {
		icon: HAZARDS[weather.hazard].icon,
		tone: isWarning ? "error" : "warning",
		fill: isWarning ? "red" : "amber",
	};
};

export const getItemTitle = (item) => {
	if (item.weather) {
		const { title } = HAZARDS[item.weather.hazard];
		return item.label ? `${title} near ${item.label}` : title;
	}
	const label = removeNearPrefix(item.label ?? "");
	return {
		...PAUSE_TITLES,
		departure: `Leave ${label}`,
		stop: `Stop at ${label}`,
		fuel: "Cheapest diesel",
		arrival: `Arrive ${label}`,
	}[item.kind];
};

/** The facts on the line under an item's title. */
export const listItemDetails = (item) => {
	const mile = formatMile(item.distanceFromOriginMi);
	const minutes = differenceInMinutes(item.departAt, item.arriveAt);
	if (item.weather) {
		const { untilMi, gustMph } = item.weather;
		const stretch =
			untilMi > item.distanceFromOriginMi ? ` to ${formatMileCount(untilMi)}` : "";
		return [
			mile + stretch,
			gustMph ? `gusts to ${gustMph} mph as you pass` : "as you pass",
		];
	}
	if (item.kind === "fuel" || isPause(item)) {
		return [
			mile,
			item.label,
			item.spareMin > 0 && `${formatDuration(item.spareMin)} to spare`,
			OFF_DUTY_KINDS.includes(item.kind) &&
				`out ${formatLocalDate(item.departAt, "EEE")} ${formatLocalTime(item.departAt)}`,
		];
	}
	const work = `${formatDuration(minutes)} on duty, out at ${formatLocalTime(item.departAt)}`;
	return [mile, minutes > 0 && work];
};

/** "Tue 9:10 AM CST" */
export const formatArrival = ({ items }, datePattern = "EEE") => {
	const { arriveAt, timeZoneAbbreviation } = items.at(-1);
	return `${formatLocalDate(arriveAt, datePattern)} ${formatLocalTime(arriveAt)} ${timeZoneAbbreviation}`;
};

/** "Arrive Tue 9:10 AM CST, with 1 break and 1 rest" */
export const summarizeItinerary = (itinerary) => {
	const counts = Object.keys(PAUSE_TITLES)
		.map((kind) => [itinerary.items.filter((item) => item.kind === kind).length, kind])
		.filter(([count]) => count > 0)
		.map(([count, kind]) => formatCount(count, kind));
	const pauses = [counts.slice(0, -1).join(", "), counts.at(-1)]
		.filter(Boolean)
		.join(" and ");
	return `Arrive ${formatArrival(itinerary)}${pauses && `, with ${pauses}`}`;
};

/** The text that goes to a dispatcher or a receiver. */
export const describeEta = (itinerary) =>
	`ETA ${itinerary.items.at(-1).label}: ${formatArrival(itinerary, "EEE, MMM d 'at'")}. ` +
	"Includes required breaks and rest.";
