import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";

export const formatNumber = (number) => number.toLocaleString("en-US");

/** formatCount(2, "stop") is "2 stops". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
	`${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatFeetAndInches = (inches) =>
	`${Math.floor(inches / 12)}'${inches % 12}"`;

/** Tenths below 10 miles, and whole miles from there on. */
export const formatMileCount = (miles) =>
	formatNumber(miles < 9.95 ? Number(miles.toFixed(1)) : Math.round(miles));

export const formatMiles = (miles) => `${formatMileCount(miles)} mi`;

export const formatDuration = (minutes) => {
	const roundedMinutes = Math.round(minutes);
	const hours = Math.floor(roundedMinutes / 60);
	const remainder = roundedMinutes % 60;
	return [hours > 0 && `${hours} h`, (remainder > 0 || hours === 0) && `${remainder} min`]
		.filter(Boolean)
		.join(" ");
};

/** "just now", "12 min ago", "3 h ago", "2 days ago", then the date. */
export const formatAge = (time, now = new Date()) => {
	const date = new Date(time);
	const minutes = differenceInMinutes(now, date);
	if (minutes < 1) {
		return "just now";
	}
	if (minutes < 60) {
		return `${minutes} min ago`;
	}
	if (minutes < 24 * 60) {
		return `${Math.floor(minutes / 60)} h ago`;
	}
	if (minutes < 7 * 24 * 60) {
		return `${formatCount(Math.floor(minutes / (24 * 60)), "day")} ago`;
	}
	return format(date, isThisYear(date) ? "MMM d" : "MMM d, yyyy");
};

/** "(217) 555-0142" for a North American number, and any other number as it is. */
export const formatPhone = (phone) =>
	phone.replace(/^(?:\+1[ -]?)?(\d{3})[ -]?(\d{3})[ -]?(\d{4})$/, "($1) $2-$3");

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts that are present: "Wyoming · 12 min ago". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");
