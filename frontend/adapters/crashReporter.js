import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

// This also installs the handlers for native and uncaught JavaScript errors.
const crashlytics = getCrashlytics();

/** A report holds the error's message and stack, and none of its other properties. */
export const crashReporter = {
	recordError: (error) => {
		// A failed request is no defect, and the API's message can quote the driver's input.
		if (error?.name === "ApiError") {
			return;
		}
		recordError(
			crashlytics,
			error instanceof Error
				? error
				: new Error(`a value of type ${typeof error} was thrown`),
		);
	},
};

// Crashlytics tracks rejections of the Promise polyfill only, which Hermes does not use. In
// development, React Native has installed its own tracker.
if (!__DEV__) {
	globalThis.HermesInternal?.enablePromiseRejectionTracker({
		allRejections: true,
		onUnhandled: (_id, error) => crashReporter.recordError(error),
		onHandled: () => {},
	});
}
