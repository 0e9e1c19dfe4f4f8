export const TRIP_MESSAGES = {
	no_compliant_route:
		"We found no legal way for this truck, and we never offer a car route.",
	stop_unreachable: "No truck road runs near this stop. Pick a spot closer to a road.",
	routing_unavailable: "The route planner is down right now. Try again in a few minutes.",
	geocoding_unavailable: "Place search is down right now. Try again in a few minutes.",
};
