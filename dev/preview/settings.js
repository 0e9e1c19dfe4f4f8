// End-to-end tests set window.haulpostDevice before the app loads, and change it while it runs:
// { apiUrl, position, permissions: { location: "denied" }, areTilesAvailable, ... }
window.haulpostDevice ??= {};

export const getDeviceState = () => window.haulpostDevice;

/** "granted" unless a test says otherwise. */
export const getPermissionStatus = (name) =>
	getDeviceState().permissions?.[name] ?? "granted";

export const API_URL =
	getDeviceState().apiUrl ??
	`http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
