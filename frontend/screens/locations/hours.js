import { formatLocalDate, formatTimeOfDay } from "../../utils/localTime";

/** { text, tone } for the line under a location's name. */
export const describeOpenState = (location, now) => {
	const { openState, nextChangeAt, dailyHours } = location;
	// A copy that was saved before the last change no longer knows the state.
	if (openState === "unknown" || (nextChangeAt && new Date(nextChangeAt) < now)) {
		return { text: "Hours unknown", tone: "neutral" };
	}
	const isOpen = openState === "open";
	const tone = isOpen ? "success" : "error";
	if (!nextChangeAt) {
		const isAlwaysOpen = isOpen && (location.hours === "24/7" || Boolean(dailyHours));
		return { text: isAlwaysOpen ? "Open 24 hours" : isOpen ? "Open" : "Closed", tone };
	}
	const time = formatTimeOfDay(nextChangeAt.slice(11));
	const isToday = nextChangeAt.startsWith(dailyHours[0]?.date);
	const day = isToday ? "" : `${formatLocalDate(nextChangeAt, "EEE")} `;
	const moment = `${day}${time} ${location.timeZoneAbbreviation}`;
	return { text: isOpen ? `Open until ${moment}` : `Closed until ${moment}`, tone };
};

export const describePeriods = (periods) =>
	periods
		.map(([start, end]) =>
			start === end ? "24 hours" : `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`,
		)
		.join(", ") || "Closed";
