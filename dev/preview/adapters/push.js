// Stands in for frontend/adapters/push.js. haulpostDevice.launchPushData is the tap that started
// the app, and haulpostDevice.tapPush(data) makes a later one.
import { silentPush } from "../../silentPush";
import { getDeviceState } from "../settings";
import { requestPermissionStatus } from "./permissions";

export const push = {
	...silentPush,
	getPermissionStatus: async (options) => requestPermissionStatus("push", options),
	subscribeToTaps: (onTap) => {
		const device = getDeviceState();
		if (device.launchPushData) {
			onTap(device.launchPushData);
			delete device.launchPushData;
		}
		device.tapPush = onTap;
		return () => delete device.tapPush;
	},
};
