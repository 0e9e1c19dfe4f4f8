import { AboutScreen } from "./AboutScreen";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { EditProfileScreen } from "./EditProfileScreen";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";
import { ProfileScreen } from "./ProfileScreen";

export const accountScreens = [
	{ name: "Profile", component: ProfileScreen, path: "profile" },
	{ name: "EditProfile", component: EditProfileScreen },
	{ name: "NotificationSettings", component: NotificationSettingsScreen },
	{ name: "ChangePassword", component: ChangePasswordScreen },
	{ name: "DeleteAccount", component: DeleteAccountScreen },
	{ name: "About", component: AboutScreen },
];
