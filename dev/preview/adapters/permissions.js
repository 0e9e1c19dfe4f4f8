import { getDeviceState, getPermissionStatus } from "../settings";

/** The simulated driver grants whatever is still undetermined when asked. */
export const requestPermissionStatus = (name, { shouldAsk }) => {
	if (shouldAsk && getPermissionStatus(name) === "undetermined") {
		getDeviceState().permissions[name] = "granted";
	}
	return getPermissionStatus(name);
};
