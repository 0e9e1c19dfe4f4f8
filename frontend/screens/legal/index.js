import { LegalRequestScreen } from "./LegalRequestScreen";
import { LegalServicesScreen } from "./LegalServicesScreen";

export const legalScreens = [
	{ name: "LegalServices", component: LegalServicesScreen, path: "legal" },
	{ name: "LegalRequest", component: LegalRequestScreen },
];
