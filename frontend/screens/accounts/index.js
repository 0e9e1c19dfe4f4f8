import { AboutScreen } from "./AboutScreen";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";
import { ProfileFormScreen } from "./ProfileFormScreen";
import { ProfileScreen } from "./ProfileScreen";

export const accountScreens = [
	{ name: "Profile", component: ProfileScreen, path: "profile" },
	{ name: "ProfileForm", component: ProfileFormScreen },
	{ name: "NotificationSettings", component: NotificationSettingsScreen },
	{ name: "ChangePassword", component: ChangePasswordScreen },
	{ name: "DeleteAccount", component: DeleteAccountScreen },
	{ name: "About", component: AboutScreen },
];
