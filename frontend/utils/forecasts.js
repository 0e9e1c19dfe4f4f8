import { joinDetails } from "./format";
import { formatHour, getLocalHour } from "./localTime";
import { formatBearing } from "./positions";

// `nightIcon` replaces the sun after dark.
const CONDITIONS = {
	clear: { label: "Clear", icon: "sunny", nightIcon: "moon" },
	partly_cloudy: {
		label: "Partly cloudy",
		icon: "partly-sunny",
		nightIcon: "cloudy-night",
	},
	cloudy: { label: "Cloudy", icon: "cloud" },
	fog: { label: "Fog", icon: "weather-fog" },
	freezing_fog: { label: "Freezing fog", icon: "weather-fog" },
	drizzle: { label: "Drizzle", icon: "rainy" },
	rain: { label: "Rain", icon: "rainy" },
	heavy_rain: { label: "Heavy rain", icon: "weather-pouring" },
	freezing_rain: { label: "Freezing rain", icon: "weather-snowy-rainy" },
	snow: { label: "Snow", icon: "snow" },
	heavy_snow: { label: "Heavy snow", icon: "weather-snowy-heavy" },
	thunderstorm: { label: "Thunderstorms", icon: "thunderstorm" },
	unknown: { label: "Sky unknown", icon: "thermometer" },
};

export const HAZARDS = {
	wind: { icon: "weather-windy", advice: "Careful with a light trailer." },
	ice: {
		label: "Ice",
		icon: "snowflake-alert",
		advice: "Bridges and ramps freeze first.",
	},
	snow: { label: "Snow", icon: "snow", advice: "Check the chain laws ahead." },
	thunderstorm: {
		label: "Thunderstorms",
		icon: "thunderstorm",
		advice: "Expect sudden gusts.",
	},
	heavy_rain: {
		label: "Heavy rain",
		icon: "weather-pouring",
		advice: "Leave more room.",
	},
	fog: { label: "Fog", icon: "weather-fog", advice: "Slow down and use low beams." },
};

const NAMED_HOURS = { 0: "midnight", 12: "noon" };

export const describeCondition = ({ condition, isDay = true }) => {
	const { label, icon, nightIcon } = CONDITIONS[condition] ?? CONDITIONS.unknown;
	return { label, icon: isDay ? icon : (nightIcon ?? icon) };
};

/** Reads the hour as written, which is the forecast's time zone and not the phone's. */
export const formatForecastHour = (time) =>
	NAMED_HOURS[getLocalHour(time)] ?? formatHour(getLocalHour(time));

export const describeWind = ({ windMph, windDirectionDeg }) => {
	if (windMph === null) {
		return null;
	}
	const direction = windDirectionDeg !== null && formatBearing(windDirectionDeg);
	return ["wind", direction, `${windMph} mph`].filter(Boolean).join(" ");
};

/** "Cloudy · wind W 28 mph" */
export const summarizeConditions = (conditions) =>
	joinDetails(describeCondition(conditions).label, describeWind(conditions));

/** "Gusts to 42 mph until 2 PM", "Snow from 4 PM to 9 PM" */
export const describeWarning = ({ hazard, startsAt, endsAt, peakGustMph }) =>
	[
		HAZARDS[hazard].label ?? `Gusts to ${peakGustMph} mph`,
		startsAt && `from ${formatForecastHour(startsAt)}`,
		endsAt && `${startsAt ? "to" : "until"} ${formatForecastHour(endsAt)}`,
	]
		.filter(Boolean)
		.join(" ");
