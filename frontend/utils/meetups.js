import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { formatLocalDate, formatLocalTime } from "./localTime";

export const ATTENDANCE_TAGS = {
	going: { label: "Going", icon: "checkmark", tone: "success" },
	declined: { label: "Declined", tone: "error" },
	none: { label: "No answer yet", tone: "neutral" },
};

/** "6:30 PM CST" */
export const formatVenueTime = ({ startsAt, timeZoneAbbreviation }) =>
	`${formatLocalTime(startsAt)} ${timeZoneAbbreviation}`;

/** "5:30 PM your time", or null when the phone's clock agrees with the venue's. */
export const formatOwnTime = ({ startsAt }) => {
	const date = parseISO(startsAt);
	const isSameDay = format(date, "EEE") === formatLocalDate(startsAt, "EEE");
	const text = format(date, isSameDay ? "h:mm a" : "EEE h:mm a");
	return text === formatLocalTime(startsAt) ? null : `${text} your time`;
};
