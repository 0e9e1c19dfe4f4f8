// Exports the iOS and Android bundles from the production entry, checks their size and content,
// and generates the native projects. It needs no phone SDK.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const FRONTEND_DIRECTORY = path.join(__dirname, "..", "frontend");
const OUTPUT_DIRECTORY = path.join(__dirname, "..", "build", "phone");
const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_STRINGS = [
	"haulpost-dev-login",
	"haulpost.test",
	"haulpostDevice",
	"leaflet",
	"react-native-web",
];
const PLACEHOLDER_FILES = {
	GOOGLE_SERVICES_JSON: ["google-services.json", "{}"],
	GOOGLE_SERVICES_PLIST: [
		"GoogleService-Info.plist",
		'<plist version="1.0"><dict/></plist>',
	],
};

const writePlaceholders = () =>
	Object.fromEntries(
		Object.entries(PLACEHOLDER_FILES).map(([variableName, [fileName, content]]) => {
			const filePath = path.join(OUTPUT_DIRECTORY, fileName);
			fs.writeFileSync(filePath, content);
			return [variableName, filePath];
		}),
	);

const checkBundle = (platform) => {
	const directory = path.join(
		OUTPUT_DIRECTORY,
		"export",
		"_expo",
		"static",
		"js",
		platform,
	);
	const bundle = fs.readFileSync(path.join(directory, fs.readdirSync(directory)[0]));
	const foundStrings = DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text));
	console.log(`${platform} bundle: ${(bundle.length / 1e6).toFixed(1)} MB`);
	if (bundle.length > MAX_BUNDLE_BYTES) {
		throw new Error(`the ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
	}
	if (foundStrings.length > 0) {
		throw new Error(`the ${platform} bundle contains ${foundStrings.join(", ")}`);
	}
};

/** Prebuild runs on a copy, so that a developer's own native projects stay as they are. */
const copyProject = () => {
	const projectDirectory = path.join(OUTPUT_DIRECTORY, "project");
	for (const name of [
		"app.config.js",
		"buildSettings.js",
		"package.json",
		"index.js",
		"assets",
	]) {
		fs.cpSync(path.join(FRONTEND_DIRECTORY, name), path.join(projectDirectory, name), {
			recursive: true,
		});
	}
	return projectDirectory;
};

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const env = {
	...process.env,
	...writePlaceholders(),
	EXPO_PUBLIC_API_URL: "https://api.example.com",
	EXPO_PUBLIC_MAPBOX_TOKEN: "pk.placeholder",
	EXPO_PUBLIC_MAPBOX_LOGO_URL: "https://example.com/mapbox-logo.svg",
	GOOGLE_MAPS_ANDROID_KEY: "placeholder",
};
const runExpo = (cwd, ...expoArguments) =>
	execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
		cwd,
		env,
		stdio: "inherit",
	});

runExpo(
	FRONTEND_DIRECTORY,
	"export",
	"--output-dir",
	path.join(OUTPUT_DIRECTORY, "export"),
);
["ios", "android"].forEach(checkBundle);
runExpo(copyProject(), "prebuild", "--no-install");
