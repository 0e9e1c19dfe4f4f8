/** Stands in for frontend/adapters/push.js where the phone's push channel is out of reach. */
export const silentPush = {
	getPermissionStatus: async () => "granted",
	getToken: async () => ({ platform: "ios", token: "development-token" }),
	subscribeToToken: () => () => {},
	unregister: async () => {},
	subscribeToTaps: () => () => {},
};
