import { JobScreen } from "./JobScreen";
import { JobsScreen } from "./JobsScreen";

export const jobScreens = [
	{ name: "Jobs", component: JobsScreen, path: "jobs" },
	{ name: "Job", component: JobScreen, path: "jobs/:jobId" },
];
