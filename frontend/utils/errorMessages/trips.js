export const TRIP_MESSAGES = {
	no_compliant_route:
		"We found no legal way for this truck, and we never offer a car route.",
	stop_unreachable: "Our map has no truck road near this stop. Pick another spot.",
	routing_unavailable: "The route planner is down right now. Try again in a few minutes.",
	geocoding_unavailable: "Place search is down right now. Try again in a few minutes.",
};
