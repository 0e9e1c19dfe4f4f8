import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { push } from "./push";

jest.mock("expo-notifications", () => ({
	AndroidImportance: { HIGH: 6 },
	addNotificationResponseReceivedListener: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	getDevicePushTokenAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.clearAllMocks());

test.each([
	[{ granted: true, canAskAgain: true }, "granted"],
	[{ granted: false, canAskAgain: true }, "undetermined"],
	[{ granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (permission, expectedStatus) => {
	Notifications.getPermissionsAsync.mockResolvedValue(permission);

	expect(await push.getPermissionStatus({ shouldAsk: false })).toBe(expectedStatus);
});

test("a declined prompt is denied, even when Android would ask again", async () => {
	Notifications.requestPermissionsAsync.mockResolvedValue({
		granted: false,
		canAskAgain: true,
	});

	expect(await push.getPermissionStatus({ shouldAsk: true })).toBe("denied");
});

test("a channel exists before the prompt, on Android only", async () => {
	let channelCount;
	Notifications.requestPermissionsAsync.mockImplementation(async () => {
		channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
		return { granted: true };
	});

	await push.getPermissionStatus({ shouldAsk: true });

	expect(channelCount).toBe(Platform.OS === "android" ? 1 : 0);
});

test("rejects when the phone cannot get a token", async () => {
	Notifications.getDevicePushTokenAsync.mockRejectedValue(
		new Error("SERVICE_NOT_AVAILABLE"),
	);

	await expect(push.getToken()).rejects.toThrow("SERVICE_NOT_AVAILABLE");
});

test("reports the tap that started the app once", () => {
	Notifications.getLastNotificationResponse.mockReturnValue(
		createResponse({ path: "/chats" }),
	);
	Notifications.clearLastNotificationResponse.mockImplementation(() =>
		Notifications.getLastNotificationResponse.mockReturnValue(null),
	);
	const onTap = jest.fn();

	push.subscribeToTaps(onTap);
	push.subscribeToTaps(onTap);

	expect(onTap.mock.calls).toEqual([[{ path: "/chats" }]]);
});

test("a tapped push without data gives an empty object", () => {
	const onTap = jest.fn();
	push.subscribeToTaps(onTap);

	Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
		createResponse(null),
	);

	expect(onTap).toHaveBeenLastCalledWith({});
});
