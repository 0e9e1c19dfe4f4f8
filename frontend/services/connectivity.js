// "Online" means that the API answers. The network library only prompts a new check, because it
// can be wrong in both directions.
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { httpClient } from "./httpClient";

const PROBE_PATH = "/ping";
const PROBE_TIMEOUT_MS = 8_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;

/** Keeps react-query's online and focus state current. Returns a function that stops it. */
export const monitorConnectivity = (network) => {
	let latestProbeNumber = 0;

	const probeApi = async () => {
		const probeNumber = ++latestProbeNumber;
		const isReachable = await httpClient
			.get(PROBE_PATH, { timeout: PROBE_TIMEOUT_MS })
			.then(
				() => true,
				(error) => error.status !== undefined,
			);
		if (isReachable || probeNumber === latestProbeNumber) {
			onlineManager.setOnline(isReachable);
		}
	};

	const interceptorId = httpClient.interceptors.response.use(null, (error) => {
		if (
			error.name === "ApiError" &&
			error.status === undefined &&
			onlineManager.isOnline()
		) {
			probeUnlessRunning();
		}
		throw error;
	});

	let runningProbe = null;
	const probeUnlessRunning = () => {
		runningProbe ??= probeApi().finally(() => (runningProbe = null));
	};

	const appStateSubscription = AppState.addEventListener("change", (state) => {
		focusManager.setFocused(state === "active");
		if (state === "active") {
			probeApi();
		}
	});
	const unsubscribeFromNetwork = network.subscribe(probeApi);
	const timer = setInterval(
		() => !onlineManager.isOnline() && probeUnlessRunning(),
		OFFLINE_PROBE_INTERVAL_MS,
	);
	probeUnlessRunning();

	return () => {
		clearInterval(timer);
		unsubscribeFromNetwork();
		appStateSubscription.remove();
		httpClient.interceptors.response.eject(interceptorId);
	};
};
