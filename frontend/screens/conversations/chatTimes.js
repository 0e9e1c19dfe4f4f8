import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";

export const formatClockTime = (time) => format(new Date(time), "h:mm a");

/** "Today", "Yesterday", a weekday within the week, and then the date. */
export const formatDay = (time) => {
	const date = new Date(time);
	if (isToday(date)) {
		return "Today";
	}
	if (isYesterday(date)) {
		return "Yesterday";
	}
	if (differenceInCalendarDays(new Date(), date) < 7) {
		return format(date, "EEEE");
	}
	return format(date, isThisYear(date) ? "MMM d" : "MMM d, yyyy");
};

export const formatTimeOrDay = (time) =>
	isToday(new Date(time)) ? formatClockTime(time) : formatDay(time);
