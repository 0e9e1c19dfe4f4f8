import { NewsScreen } from "./NewsScreen";

export const newsScreens = [
	{ name: "News", component: NewsScreen, path: "news", tab: { icon: "newspaper" } },
];
