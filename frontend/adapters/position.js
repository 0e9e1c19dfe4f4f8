import * as Location from "expo-location";

const MAX_POSITION_AGE_MS = 60_000;
const TIMEOUT_MS = 15_000;

const readFreshPosition = () =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(new Error("position timed out")), TIMEOUT_MS);
		Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
			.then(resolve, reject)
			.finally(() => clearTimeout(timer));
	});

export const position = {
	/**
	 * Resolves to { status, position }. status is "granted" (with position { lat, lng }), "denied",
	 * "undetermined" (only without `shouldAsk`), or "unavailable" when the phone has no fix.
	 */
	getCurrentPosition: async ({ shouldAsk }) => {
		const { status } = await (shouldAsk
			? Location.requestForegroundPermissionsAsync()
			: Location.getForegroundPermissionsAsync());
		if (status !== "granted") {
			return { status };
		}
		try {
			const { coords } =
				(await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
				(await readFreshPosition());
			return { status, position: { lat: coords.latitude, lng: coords.longitude } };
		} catch {
			return { status: "unavailable" };
		}
	},
};
