import { formatFeetAndInches } from "../../utils/format";

export const RESTRICTION_STYLES = {
	height: { icon: "arrow-expand-vertical", tone: "error", fill: "red" },
	weight: { icon: "weight-pound", tone: "warning", fill: "amber" },
	axle_load: { icon: "weight-pound", tone: "warning", fill: "amber" },
	length: { icon: "arrow-expand-horizontal", tone: "warning", fill: "amber" },
	width: { icon: "arrow-expand-horizontal", tone: "warning", fill: "amber" },
	axles: { icon: "tire", tone: "warning", fill: "amber" },
	hazmat: { icon: "flame", tone: "warning", fill: "amber" },
	truck_ban: { icon: "ban", tone: "error", fill: "red" },
};

const formatTons = (pounds) => `${Math.floor(pounds / 200) / 10} tons`;

const LIMIT_FORMATTERS = {
	height: formatFeetAndInches,
	width: formatFeetAndInches,
	length: (inches) => `${Math.floor(inches / 12)} ft`,
	weight: formatTons,
	axle_load: formatTons,
};

/** The posted limit, short enough for a map pin, or undefined for a ban. */
export const formatPostedLimit = ({ kind, limit }) =>
	limit ? LIMIT_FORMATTERS[kind]?.(limit) : undefined;
