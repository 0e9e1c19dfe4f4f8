import { TruckFormScreen } from "./TruckFormScreen";
import { TrucksScreen } from "./TrucksScreen";

export const truckScreens = [
	{ name: "Trucks", component: TrucksScreen, path: "trucks" },
	{ name: "TruckForm", component: TruckFormScreen },
];
