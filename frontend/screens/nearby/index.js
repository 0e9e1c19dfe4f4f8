import { NearbyScreen } from "./NearbyScreen";

export const nearbyScreens = [
	{ name: "Nearby", component: NearbyScreen, path: "nearby" },
];
