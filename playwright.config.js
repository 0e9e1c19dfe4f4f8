const { defineConfig } = require("@playwright/test");

const { launchOptions } = require("./e2e/support/chromium");
const { API_URL, PREVIEW_PORT, PREVIEW_URL } = require("./e2e/support/settings");

const SERVER_OPTIONS = {
	reuseExistingServer: !process.env.CI,
	gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
	timeout: 600_000,
};

const createScreenshotProject = (colorScheme) => ({
	name: colorScheme,
	testDir: "e2e/screenshots",
	use: {
		colorScheme,
		deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
		viewport: { width: Number(process.env.SCREENSHOT_WIDTH ?? 390), height: 844 },
	},
});

module.exports = defineConfig({
	outputDir: "build/playwright",
	reporter: "list",
	fullyParallel: true,
	workers: 2,
	timeout: 180_000,
	expect: { timeout: 20_000 },
	use: {
		baseURL: PREVIEW_URL,
		viewport: { width: 390, height: 844 },
		timezoneId: "America/Chicago",
		locale: "en-US",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
		launchOptions,
	},
	projects: [
		{ name: "e2e", testDir: "e2e", testIgnore: ["benchmarks/**", "screenshots/**"] },
		{
			name: "benchmark",
			testDir: "e2e/benchmarks",
			fullyParallel: false,
			timeout: 600_000,
		},
		createScreenshotProject("light"),
		createScreenshotProject("dark"),
	],
	webServer: [
		{
			command: "node e2e/support/startBackend.js",
			url: `${API_URL}/health`,
			...SERVER_OPTIONS,
		},
		{
			command:
				"npm run export --workspace dev/preview && npx sirv dev/preview/dist --single --quiet",
			env: { HOST: "127.0.0.1", PORT: String(PREVIEW_PORT) },
			url: PREVIEW_URL,
			...SERVER_OPTIONS,
		},
	],
});
