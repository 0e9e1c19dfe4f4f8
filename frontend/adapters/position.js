import * as Location from "expo-location";

// A driver reads this position out to a dispatcher, and a truck covers a mile in a minute.
const MAX_POSITION_AGE_MS = 3_000;
const REQUIRED_ACCURACY_M = 100;
// With precise location switched off, both platforms report an accuracy of a kilometer or worse.
const MAX_PRECISE_ACCURACY_M = 500;
const TIMEOUT_MS = 15_000;

/**
 * With location services off, Android offers to turn them on. Its dialog takes the app to the
 * background and back, which would start the next unprompted read, so only a request may show it.
 */
const readFreshPosition = (mayShowUserSettingsDialog) =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(
			() => reject(new Error(`no position within ${TIMEOUT_MS} ms`)),
			TIMEOUT_MS,
		);
		Location.getCurrentPositionAsync({
			accuracy: Location.Accuracy.High,
			mayShowUserSettingsDialog,
		})
			.then(resolve, reject)
			.finally(() => clearTimeout(timer));
	});

export const position = {
	/**
	 * Resolves to { status, position, isApproximate }. status is "granted" (with position
	 * { lat, lng }), "denied", "undetermined" (only without `shouldAsk`), or "unavailable" when the
	 * phone has no fix.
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
				})) ?? (await readFreshPosition(shouldAsk));
			return {
				status,
				position: { lat: coords.latitude, lng: coords.longitude },
				isApproximate: coords.accuracy > MAX_PRECISE_ACCURACY_M,
			};
		} catch {
			return { status: "unavailable" };
		}
	},
};
