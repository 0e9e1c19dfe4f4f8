const { checkReleaseSettings, withRequiredMapsKey } = require("./buildSettings");

const BRAND_COLOR = "#1560F0";
const NIGHT_COLOR = "#070C19";
const APPLICATION_ID = "com.haulpost.app";

const APP_CONFIG = {
	name: "Haulpost",
	slug: "haulpost",
	scheme: "haulpost",
	version: require("./package.json").version,
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: APPLICATION_ID,
		googleServicesFile: process.env.GOOGLE_SERVICES_PLIST ?? "./GoogleService-Info.plist",
		config: { usesNonExemptEncryption: false },
	},
	android: {
		package: APPLICATION_ID,
		googleServicesFile: process.env.GOOGLE_SERVICES_JSON ?? "./google-services.json",
		// The template requests it for the development menu only.
		blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			monochromeImage: "./assets/adaptive-icon.png",
			backgroundColor: BRAND_COLOR,
		},
	},
	plugins: [
		"@react-native-community/datetimepicker",
		"@react-native-firebase/app",
		"@react-native-firebase/crashlytics",
		["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
		[
			"expo-camera",
			{
				cameraPermission:
					"Haulpost uses the camera to scan drivers’ codes and take photos.",
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		[
			"expo-image-picker",
			{
				photosPermission:
					"Haulpost uses the photos you pick for posts, messages, your profile and license verification.",
				microphonePermission: false,
			},
		],
		[
			"expo-location",
			{
				locationWhenInUsePermission:
					"Haulpost uses your position to start routes and find parking, fuel and drivers near you.",
				locationAlwaysPermission: false,
				locationAlwaysAndWhenInUsePermission: false,
				motionUsagePermission: false,
			},
		],
		[
			"expo-notifications",
			{
				icon: "./assets/notification-icon.png",
				color: BRAND_COLOR,
				defaultChannel: "default",
			},
		],
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-splash-screen",
			{
				image: "./assets/splash-icon.png",
				imageWidth: 120,
				backgroundColor: NIGHT_COLOR,
			},
		],
		[
			"react-native-maps",
			{ androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY },
		],
		[withRequiredMapsKey, process.env.GOOGLE_MAPS_ANDROID_KEY],
	],
};

// A function, because Expo loads this file once, which can be before it sets NODE_ENV.
module.exports = () => {
	checkReleaseSettings(process.env);
	return APP_CONFIG;
};
