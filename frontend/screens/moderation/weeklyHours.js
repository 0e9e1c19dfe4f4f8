import { formatTimeOfDay } from "../../utils/localTime";

// A week is seven lists of { opens, closes }, from Monday. Null means that the hours are unknown.
export const DAY_NAMES = [
	"Monday",
	"Tuesday",
	"Wednesday",
	"Thursday",
	"Friday",
	"Saturday",
	"Sunday",
];
export const WHOLE_DAY = { opens: "00:00", closes: "00:00" };
export const OFFICE_DAY = { opens: "08:00", closes: "17:00" };

export const fillWeek = (periods) => DAY_NAMES.map(() => periods);

const isWholeDay = ({ opens, closes }) =>
	opens === WHOLE_DAY.opens && closes === WHOLE_DAY.closes;

export const getDayMode = (periods) => {
	if (periods.length === 0) {
		return "closed";
	}
	return periods.some(isWholeDay) ? "allDay" : "custom";
};

export const getWeekMode = (week) => {
	if (week === null) {
		return "unknown";
	}
	return week.every((periods) => getDayMode(periods) === "allDay") ? "always" : "custom";
};

export const describePeriods = (periods) =>
	({ closed: "Closed", allDay: "Open 24 hours" })[getDayMode(periods)] ??
	periods
		.map(({ opens, closes }) => `${formatTimeOfDay(opens)} – ${formatTimeOfDay(closes)}`)
		.join(", ");
