import { ProfileScreen } from "./ProfileScreen";

export const accountScreens = [
	{ name: "Profile", component: ProfileScreen, path: "profile" },
];
