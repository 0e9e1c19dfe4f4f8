import { formatFeetAndInches, formatNumber } from "./format";

const STANDARD_RIG = {
	heightIn: 162,
	widthIn: 102,
	weightLb: 80_000,
	axles: 5,
	hazmat: false,
};

export const TRUCK_PRESETS = [
	{ ...STANDARD_RIG, name: "53 ft dry van", lengthFt: 72 },
	{ ...STANDARD_RIG, name: "Reefer", lengthFt: 73 },
	{ ...STANDARD_RIG, name: "Flatbed", lengthFt: 68 },
	{ ...STANDARD_RIG, name: "Fuel tanker", heightIn: 150, lengthFt: 62, hazmat: true },
	{ ...STANDARD_RIG, name: "Doubles", lengthFt: 75 },
	{
		...STANDARD_RIG,
		name: "Box truck",
		heightIn: 156,
		weightLb: 26_000,
		lengthFt: 35,
		axles: 2,
	},
];

const LONGEST_COMMON_TRAILER_FT = 53;
const SHORTEST_COMMON_TRAILER_FT = 48;
const FEWEST_SEMI_AXLES = 4;

/** Drivers often enter the trailer's length, which would route them through length limits. */
export const isLikelyTrailerLength = ({ lengthFt, axles }) =>
	axles >= FEWEST_SEMI_AXLES &&
	lengthFt >= SHORTEST_COMMON_TRAILER_FT &&
	lengthFt <= LONGEST_COMMON_TRAILER_FT;

/** 13'6", 80,000 lb, hazmat */
export const describeTruck = (truck) =>
	[
		formatFeetAndInches(truck.heightIn),
		`${formatNumber(truck.weightLb)} lb`,
		truck.hazmat && "hazmat",
	]
		.filter(Boolean)
		.join(", ");
