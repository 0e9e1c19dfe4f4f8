import { RoadsideScreen } from "./RoadsideScreen";
import { ServicesScreen } from "./ServicesScreen";

export const serviceScreens = [
	{
		name: "Services",
		component: ServicesScreen,
		path: "services",
		tab: { icon: "grid" },
	},
	{ name: "Roadside", component: RoadsideScreen, path: "roadside" },
];
