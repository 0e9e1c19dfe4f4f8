import { recordError } from "@react-native-firebase/crashlytics";

import { crashReporter } from "./crashReporter";
import { ApiError } from "../services/httpClient";

// Any other Crashlytics function, such as log or setUserId, would be undefined here.
jest.mock("@react-native-firebase/crashlytics", () => ({
	getCrashlytics: () => "crashlytics",
	recordError: jest.fn(),
}));

/** Loads the adapter as a release build does, and returns what it and Hermes are given. */
const loadInRelease = () => {
	const enablePromiseRejectionTracker = jest.fn();
	let releaseRecordError;
	Object.assign(globalThis, {
		__DEV__: false,
		HermesInternal: { enablePromiseRejectionTracker },
	});
	jest.isolateModules(() => {
		require("./crashReporter");
		releaseRecordError = require("@react-native-firebase/crashlytics").recordError;
	});
	Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
	return { tracker: enablePromiseRejectionTracker.mock.lastCall[0], releaseRecordError };
};

beforeEach(() => recordError.mockClear());

test("records an error", () => {
	const error = new TypeError("undefined is not a function");

	crashReporter.recordError(error);

	expect(recordError).toHaveBeenCalledWith("crashlytics", error);
});

test("records no failed request", () => {
	crashReporter.recordError(
		new ApiError({ code: "invalid_input", message: "text: Icy", status: 422 }),
	);

	expect(recordError).not.toHaveBeenCalled();
});

test("records only the type of a thrown value that is no error", () => {
	crashReporter.recordError("Bearer secret-token");

	expect(recordError.mock.lastCall[1].message).toBe("a value of type string was thrown");
});

test("records an unhandled rejection in a release build", () => {
	const { tracker, releaseRecordError } = loadInRelease();
	const error = new Error("rejected");

	tracker.onUnhandled(1, error);

	expect(releaseRecordError).toHaveBeenCalledWith("crashlytics", error);
});
