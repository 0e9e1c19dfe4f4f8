import { HoursScreen } from "./HoursScreen";
import { RouteScreen } from "./RouteScreen";
import { TripScreen } from "./TripScreen";

export const tripScreens = [
	{ name: "Trip", component: TripScreen, path: "trip", tab: { icon: "navigate" } },
	{ name: "Route", component: RouteScreen, path: "routes/:routeId" },
	{ name: "Hours", component: HoursScreen },
];
