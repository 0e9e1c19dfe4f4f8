import { DirectoryScreen } from "./DirectoryScreen";
import { LocationScreen } from "./LocationScreen";
import { ReviewScreen } from "./ReviewScreen";

export const locationScreens = [
	{ name: "Directory", component: DirectoryScreen, path: "directory" },
	{ name: "Location", component: LocationScreen, path: "locations/:locationId" },
	{ name: "Review", component: ReviewScreen, path: "locations/:locationId/review" },
];
