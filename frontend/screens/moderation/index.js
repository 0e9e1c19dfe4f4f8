import { JobEditorScreen } from "./JobEditorScreen";
import { JobListingsScreen } from "./JobListingsScreen";
import { LocationEditorScreen } from "./LocationEditorScreen";
import { ManagedLocationsScreen } from "./ManagedLocationsScreen";
import { ModerationLogScreen } from "./ModerationLogScreen";
import { ModerationScreen } from "./ModerationScreen";
import { NewsSourceEditorScreen } from "./NewsSourceEditorScreen";
import { NewsSourcesScreen } from "./NewsSourcesScreen";
import { ReportsQueueScreen } from "./ReportsQueueScreen";
import { SuspendedDriversScreen } from "./SuspendedDriversScreen";

export const moderationScreens = [
	{ name: "Moderation", component: ModerationScreen, path: "moderation" },
	{ name: "ReportsQueue", component: ReportsQueueScreen },
	{ name: "SuspendedDrivers", component: SuspendedDriversScreen },
	{ name: "ModerationLog", component: ModerationLogScreen },
	{ name: "ManagedLocations", component: ManagedLocationsScreen },
	{ name: "LocationEditor", component: LocationEditorScreen },
	{ name: "NewsSources", component: NewsSourcesScreen },
	{ name: "NewsSourceEditor", component: NewsSourceEditorScreen },
	{ name: "JobListings", component: JobListingsScreen },
	{ name: "JobEditor", component: JobEditorScreen },
].map((screen) => ({ ...screen, isModeratorOnly: true }));
