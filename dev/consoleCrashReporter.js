/** Stands in for Crashlytics, which needs the app's own native build. */
export const consoleCrashReporter = {
	recordError: (error) => console.error("Crash report:", error),
};
