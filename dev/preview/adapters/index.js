import { consoleCrashReporter } from "../../consoleCrashReporter";
import { getDeviceState } from "../settings";
import { camera } from "./camera";
import { requestPermissionStatus } from "./permissions";
import { photos } from "./photos";
import { PreviewDatePicker } from "./PreviewDatePicker";
import { PreviewMap } from "./PreviewMap";
import { push } from "./push";

const EFFINGHAM_ILLINOIS = { lat: 39.1312, lng: -88.5581 };

const listenToWindow = (eventNames, listener) => {
	eventNames.forEach((name) => window.addEventListener(name, listener));
	return () => eventNames.forEach((name) => window.removeEventListener(name, listener));
};

export const previewAdapters = {
	// Escape stands in for Android's back button.
	backButton: {
		intercept: (onPress) =>
			listenToWindow(["keyup"], (event) => event.key === "Escape" && onPress()),
	},
	camera,
	crashReporter: consoleCrashReporter,
	DatePicker: PreviewDatePicker,
	MapView: PreviewMap,
	network: {
		subscribe: (onChange) => listenToWindow(["online", "offline"], () => onChange()),
	},
	photos,
	position: {
		getCurrentPosition: async (options) => {
			const status = requestPermissionStatus("location", options);
			return status === "granted"
				? { status, position: getDeviceState().position ?? EFFINGHAM_ILLINOIS }
				: { status };
		},
	},
	push,
	secureStorage: {
		getItem: async (key) => localStorage.getItem(`secure:${key}`),
		setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
		removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
	},
	systemSettings: { open: () => console.info("A phone would open its settings here.") },
};
