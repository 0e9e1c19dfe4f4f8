const {
	fillField,
	findControl,
	findText,
	openTab,
	pressButton,
} = require("../support/controls");
const { createDriver, setOffline, test } = require("../support/fixtures");
const { captureScreen } = require("../support/screenshots");
const { API_URL } = require("../support/settings");

const createSampleDriver = () =>
	createDriver({ display_name: "Dana R.", endorsements: ["N", "T"] });

test("services, weather and roadside", async ({ openApp }) => {
	const page = await openApp({ driver: await createSampleDriver(), path: "/services" });
	await findText(page, "Newest job match").waitFor();
	await captureScreen(page, "services-hub");
	await pressButton(page, /^Weather/);
	await captureScreen(page, "services-weather-hourly");
	await openTab(page, "7 days");
	await captureScreen(page, "services-weather-daily");
	await openTab(page, "Radar");
	await captureScreen(page, "services-weather-radar");
	await pressButton(page, "Open the full radar");
	await captureScreen(page, "services-weather-radar-full");
	await pressButton(page, "Back");
	await findControl(page, "heading", "Radar").waitFor({ state: "hidden" });
	await pressButton(page, "Back");
	await pressButton(page, /^Roadside/);
	await captureScreen(page, "services-roadside");
	await pressButton(page, "Back");
	await setOffline(page, true);
	await captureScreen(page, "services-hub-offline");
	await page.goto("/weather");
	await findText(page, "No signal").waitFor();
	await captureScreen(page, "services-weather-offline");
});

test("legal services and jobs", async ({ openApp }) => {
	const page = await openApp({ driver: await createSampleDriver(), path: "/legal" });
	await captureScreen(page, "services-legal");
	await page
		.getByRole("button", { name: /^Request contact/ })
		.first()
		.click();
	await findControl(page, "radio", "Traffic ticket").click();
	await fillField(
		page,
		"Message",
		"Cited for following too close on I-70 in Ohio. Court is on the 28th.",
	);
	await pressButton(page, "Send request");
	await captureScreen(page, "services-legal-form");
	await fillField(page, "Phone number", "(217) 555-0142");
	await pressButton(page, "Send request");
	await findText(page, "They’ll reach you").waitFor();
	await captureScreen(page, "services-legal-requests");
	await page.goto("/jobs");
	await pressButton(page, "Save Food-grade tanker");
	await captureScreen(page, "services-jobs");
	await pressButton(page, /^Food-grade tanker/);
	await captureScreen(page, "services-job");
	await pressButton(page, "Back");
	await fillField(page, "Title, employer or region", "ice road");
	await findText(page, "No jobs match").waitFor();
	await captureScreen(page, "services-jobs-empty");
	await openTab(page, "Saved");
	await captureScreen(page, "services-jobs-saved");
});

test("news, a failure and a denied position", async ({ openApp }) => {
	const device = { permissions: { location: "denied" } };
	const page = await openApp({
		driver: await createSampleDriver(),
		path: "/news",
		device,
	});
	await captureScreen(page, "services-news");
	await page.goto("/roadside");
	await captureScreen(page, "services-roadside-denied");
	await pressButton(page, "Enter a city or ZIP");
	await fillField(page, "City or ZIP code", "Amarillo");
	await pressButton(page, "Amarillo, TX");
	await captureScreen(page, "services-roadside-typed-city");
	await page.route(`${API_URL}/weather*`, (route) =>
		route.fulfill({ status: 503, json: { code: "weather_unavailable" } }),
	);
	await page.goto("/weather");
	await findText(page, "That didn’t load").waitFor();
	await captureScreen(page, "services-weather-error");
});
