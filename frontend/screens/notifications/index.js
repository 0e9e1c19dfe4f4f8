import { NotificationsScreen } from "./NotificationsScreen";

export const notificationScreens = [
	{ name: "Notifications", component: NotificationsScreen, path: "notifications" },
];
