import * as Location from "expo-location";

// A driver reads this position out to a dispatcher, and a truck covers a mile in a minute.
const MAX_POSITION_AGE_MS = 3_000;
const REQUIRED_ACCURACY_M = 100;
const TIMEOUT_MS = 15_000;

const readFreshPosition = () =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(new Error("position timed out")), TIMEOUT_MS);
		Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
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
				(await Location.getLastKnownPositionAsync({
					maxAge: MAX_POSITION_AGE_MS,
					requiredAccuracy: REQUIRED_ACCURACY_M,
				})) ?? (await readFreshPosition());
			return { status, position: { lat: coords.latitude, lng: coords.longitude } };
		} catch {
			return { status: "unavailable" };
		}
	},
};
