// A schedule is what the driver enters for an itinerary:
// { clocks, cycleHours, departAt, stopMinutes, savedAt }. `clocks` holds the minutes left on each
// clock, a null `departAt` is "now", and `stopMinutes` is keyed by getStopKey.
import { differenceInMinutes } from "date-fns/differenceInMinutes";

export const CLOCKS = {
	drivingMin: { label: "Drive", limitHours: 11 },
	shiftMin: { label: "Shift", limitHours: 14 },
	breakMin: { label: "Until break", limitHours: 8 },
	cycleMin: { label: "Cycle", limitHours: 70 },
};

const DEFAULT_STOP_MIN = 30;
// Hours that were entered longer ago than this are no longer the driver's hours.
const SCHEDULE_LIFETIME_MIN = 60;

export const getStopKey = ({ lat, lng }) => `${lat},${lng}`;

export const getStopMinutes = (schedule, stop, index) =>
	schedule?.stopMinutes[getStopKey(stop)] ?? (index === 0 ? 0 : DEFAULT_STOP_MIN);

export const isScheduleCurrent = (schedule, now) =>
	Boolean(schedule) &&
	differenceInMinutes(now, schedule.departAt ?? schedule.savedAt) < SCHEDULE_LIFETIME_MIN;

/** A route keeps the time at which it was planned, so that it reads the same later and offline. */
export const fixDeparture = (schedule) => ({
	...schedule,
	departAt: schedule.departAt ?? new Date().toISOString(),
});

export const buildItineraryParams = (schedule, stops) => ({
	...schedule.clocks,
	cycleHours: schedule.cycleHours,
	departAt: schedule.departAt,
	stopMinutes: stops
		.slice(0, -1)
		.map((stop, index) => getStopMinutes(schedule, stop, index))
		.join(","),
});

/** Minutes from "7:30" as an ELD shows it, or from hours such as "7" and "7.5"; otherwise NaN. */
export const parseClock = (text) => {
	const clock = /^(\d{0,2}):([0-5]\d)$/.exec(text.trim());
	if (clock) {
		return Number(clock[1]) * 60 + Number(clock[2]);
	}
	// "7.30" could be either form, so only halves and quarters of an hour are read as decimals.
	const hours = /^\d{1,2}([.,](0|5|25|75))?$/.exec(text.trim());
	return hours ? Number(hours[0].replace(",", ".")) * 60 : NaN;
};

export const formatClock = (minutes) =>
	`${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
