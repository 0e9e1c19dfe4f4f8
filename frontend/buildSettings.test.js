import { checkReleaseSettings, withRequiredMapsKey } from "./buildSettings";

jest.mock("expo/config-plugins", () => ({
	withAndroidManifest: (config, modifyManifest) => modifyManifest(config),
}));

const RELEASE_ENVIRONMENT = {
	NODE_ENV: "production",
	EXPO_PUBLIC_API_URL: "https://api.example.com",
	EXPO_PUBLIC_MAPBOX_TOKEN: "pk.token",
	EXPO_PUBLIC_MAPBOX_LOGO_URL: "https://example.com/logo.svg",
};

test("accepts a release with every setting", () => {
	expect(() => checkReleaseSettings(RELEASE_ENVIRONMENT)).not.toThrow();
});

test("accepts a development bundle with no setting", () => {
	expect(() => checkReleaseSettings({ NODE_ENV: "development" })).not.toThrow();
});

test.each([
	["EXPO_PUBLIC_API_URL", undefined],
	["EXPO_PUBLIC_API_URL", "http://api.example.com"],
	["EXPO_PUBLIC_MAPBOX_TOKEN", "sk.secret"],
	["EXPO_PUBLIC_MAPBOX_LOGO_URL", ""],
])("refuses a release whose %s is %p", (name, value) => {
	expect(() => checkReleaseSettings({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(
		name,
	);
});

test("refuses an Android project without the maps key", () => {
	expect(() => withRequiredMapsKey({}, undefined)).toThrow("GOOGLE_MAPS_ANDROID_KEY");
});

test("accepts an Android project with the maps key", () => {
	expect(withRequiredMapsKey({ name: "Haulpost" }, "key")).toEqual({ name: "Haulpost" });
});
