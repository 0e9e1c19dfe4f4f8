import { computeDistanceMi } from "./geometry";
import { getConstraints } from "./validation";

export const MAX_STOP_COUNT = getConstraints("RouteRequest", "stops").maxItems;

/** Why `stop` cannot join `stops`, in the driver's words, or null. */
export const findInsertionProblem = (stops, stop) => {
	if (stops.some((other) => other?.lat === stop.lat && other?.lng === stop.lng)) {
		return "That’s already on your trip.";
	}
	return stops.length >= MAX_STOP_COUNT && stops.at(-1)
		? `A trip has room for ${MAX_STOP_COUNT - 2} stops. Remove one first.`
		: null;
};

/** Puts `stop` where it adds the least distance. A trip without a destination ends at it. */
export const insertStop = (stops, stop) => {
	if (!stops.at(-1)) {
		return [...stops.slice(0, -1), stop];
	}
	const detours = stops.slice(1).map((next, index) => {
		const previous = stops[index];
		return previous && next
			? computeDistanceMi(previous, stop) +
					computeDistanceMi(stop, next) -
					computeDistanceMi(previous, next)
			: Infinity;
	});
	const index = detours.lastIndexOf(Math.min(...detours)) + 1;
	return [...stops.slice(0, index), stop, ...stops.slice(index)];
};
