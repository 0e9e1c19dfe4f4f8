// Importing Crashlytics also installs its handlers for native and uncaught JavaScript errors.
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

const crashlytics = getCrashlytics();

export const crashReporter = {
	recordError: (error) =>
		recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
};
