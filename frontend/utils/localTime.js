// Formats times of another time zone. The API sends them with that zone's offset, so the wall clock
// is read from the text and the phone's own zone plays no part.
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const parseWallClock = (timeWithOffset) =>
	parseISO(`${timeWithOffset.slice(0, 10)}T12:00`);

/** "5 PM" for 17, and "5:30 PM" with minutes. */
export const formatHour = (hour, minutes) =>
	`${hour % 12 || 12}${minutes ? `:${minutes}` : ""} ${hour % 24 < 12 ? "AM" : "PM"}`;

/** "5 PM" for "17:00:00". */
export const formatTimeOfDay = (time) =>
	formatHour(Number(time.slice(0, 2)), time.slice(3, 5).replace("00", ""));

export const getLocalHour = (timeWithOffset) => Number(timeWithOffset.slice(11, 13));

/** "5:00 PM" for "2027-01-12T17:00:00-07:00". */
export const formatLocalTime = (timeWithOffset) =>
	formatHour(getLocalHour(timeWithOffset), timeWithOffset.slice(14, 16));

/** `pattern` is a date-fns pattern of the date alone. */
export const formatLocalDate = (timeWithOffset, pattern) =>
	format(parseWallClock(timeWithOffset), pattern);
