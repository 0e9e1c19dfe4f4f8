import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "default";

// While the app is open, a push still shows as a banner.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: false,
		shouldSetBadge: false,
	}),
});

/** Android 13 shows the permission prompt only once a channel exists. */
const createChannel = () =>
	Platform.OS === "android" &&
	Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: "Friends, meetups and messages",
		importance: Notifications.AndroidImportance.HIGH,
	});

const convertToDeviceToken = ({ type, data }) => ({ platform: type, token: data });

export const push = {
	/** Resolves to "granted", "denied" or "undetermined", which means that asking is possible. */
	getPermissionStatus: async ({ shouldAsk }) => {
		await createChannel();
		const { granted, canAskAgain } = await (shouldAsk
			? Notifications.requestPermissionsAsync()
			: Notifications.getPermissionsAsync());
		if (granted) {
			return "granted";
		}
		return canAskAgain && !shouldAsk ? "undetermined" : "denied";
	},

	/** Resolves to the APNs or FCM token as { platform, token }. */
	getToken: async () =>
		convertToDeviceToken(await Notifications.getDevicePushTokenAsync()),

	/** Calls `onChange` with a replaced token, until the returned function is called. */
	subscribeToToken: (onChange) => {
		const subscription = Notifications.addPushTokenListener((token) =>
			onChange(convertToDeviceToken(token)),
		);
		return () => subscription.remove();
	},

	/** Invalidates the token and clears the notifications that are showing. */
	unregister: () =>
		Promise.all([
			Notifications.unregisterForNotificationsAsync(),
			Notifications.dismissAllNotificationsAsync(),
		]),

	/**
	 * Calls `onTap(data)` for the tap that started the app and for each later one, until the
	 * returned function is called.
	 */
	subscribeToTaps: (onTap) => {
		const handleResponse = (response) => {
			Notifications.clearLastNotificationResponse();
			onTap(response.notification.request.content.data ?? {});
		};
		const launchResponse = Notifications.getLastNotificationResponse();
		if (launchResponse) {
			handleResponse(launchResponse);
		}
		const subscription =
			Notifications.addNotificationResponseReceivedListener(handleResponse);
		return () => subscription.remove();
	},
};
