// Checks that stop a build whose app would crash or be unusable on a phone. It runs in Node.
const { withAndroidManifest } = require("expo/config-plugins");

const RELEASE_SETTINGS = {
	EXPO_PUBLIC_API_URL: { pattern: /^https:\/\/\S+$/, expected: "the API's https URL" },
	EXPO_PUBLIC_MAPBOX_TOKEN: {
		pattern: /^pk\.\S+$/,
		expected: 'a public Mapbox token, which starts with "pk."',
	},
	EXPO_PUBLIC_MAPBOX_LOGO_URL: {
		pattern: /^https:\/\/\S+$/,
		expected: "the https URL of the Mapbox logo",
	},
};

/** Throws for a production bundle, naming each variable that is missing or malformed. */
const checkReleaseSettings = (environment) => {
	const problems = Object.entries(RELEASE_SETTINGS)
		.filter(([name, { pattern }]) => !pattern.test(environment[name] ?? ""))
		.map(([name, { expected }]) => `${name} must be ${expected}`);
	if (environment.NODE_ENV === "production" && problems.length > 0) {
		throw new Error(
			`A release build needs its settings (docs/configuration.md):\n${problems.join("\n")}`,
		);
	}
};

/** A config plugin. Prebuild writes the key, and does not know whether a release will follow. */
const withRequiredMapsKey = (config, apiKey) =>
	withAndroidManifest(config, (manifestConfig) => {
		if (!apiKey?.trim()) {
			throw new Error(
				"GOOGLE_MAPS_ANDROID_KEY must be set for an Android build, which otherwise crashes on its first map (docs/configuration.md)",
			);
		}
		return manifestConfig;
	});

module.exports = { checkReleaseSettings, withRequiredMapsKey };
