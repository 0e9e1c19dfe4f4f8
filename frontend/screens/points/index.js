import { BadgesScreen } from "./BadgesScreen";
import { LeaderboardScreen } from "./LeaderboardScreen";

export const pointScreens = [
	{ name: "Leaderboard", component: LeaderboardScreen, path: "leaderboard" },
	{ name: "Badges", component: BadgesScreen, path: "badges" },
];
