const {
	fillField,
	findControl,
	findText,
	openTab,
	pressButton,
} = require("../support/controls");
const { createDriver, setOffline, test } = require("../support/fixtures");
const { captureScreen } = require("../support/screenshots");
const { planTrip } = require("../support/trips");

test("trip planner", async ({ openApp }) => {
	const device = { permissions: { location: "denied" } };
	const page = await openApp({ driver: await createDriver(), path: "/trip", device });
	await captureScreen(page, "trip-empty");
	await pressButton(page, /^Origin:/);
	await pressButton(page, "Use my current position");
	await captureScreen(page, "trip-place-location-denied");
	await fillField(page, "City, address or truck stop", "spring");
	await findText(page, "Springfield, MO").waitFor();
	await captureScreen(page, "trip-place-search");
	await pressButton(page, "Back");
	await planTrip(page, "Chicago, IL", "Dallas, TX");
	await findText(page, "Routed for").waitFor();
	await captureScreen(page, "trip-route");
	await pressButton(page, "Back");
	await planTrip(page, "Chicago, IL", "Sample Depot, IL");
	await findText(page, "No truck-legal route").waitFor();
	await captureScreen(page, "trip-no-route");
	await setOffline(page, true);
	await captureScreen(page, "trip-offline");
});

test("route with a day plan", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/trip" });
	await pressButton(page, "Add a stop");
	await fillField(page, "City, address or truck stop", "memphis");
	await findText(page, "In the directory").waitFor();
	await captureScreen(page, "route-stop-search");
	await pressButton(page, "Memphis, TN");
	await planTrip(page, "Chicago, IL", "Dallas, TX");
	await openTab(page, "Plan");
	await captureScreen(page, "route-no-hours");
	await pressButton(page, "Set my hours");
	await pressButton(page, "After 34 h off");
	await captureScreen(page, "route-hours");
	await pressButton(page, "Save hours");
	await findText(page, "10-hour rest").waitFor();
	await captureScreen(page, "route-day-plan");
	for (const tab of ["Fuel", "Stops", "Turns", "Route"]) {
		await openTab(page, tab);
		await captureScreen(page, `route-tab-${tab.toLowerCase()}`);
	}
	await pressButton(page, "Show the whole route");
	await captureScreen(page, "route-map");
	await findControl(page, "checkbox", "Parking").click();
	await pressButton(page, "Show the satellite map");
	await captureScreen(page, "route-map-layers");
	await pressButton(page, "Share ETA");
	await captureScreen(page, "route-share");
	await page.keyboard.press("Escape");
	await pressButton(page, "See gate");
	await captureScreen(page, "route-gate");
	await pressButton(page, "Back");
	await findControl(page, "button", "See gate").waitFor();
	await page.goto("/trip");
	await captureScreen(page, "route-planner");
	await pressButton(page, /^Truck:/);
	await pressButton(page, /Change weight or hazmat/);
	await captureScreen(page, "route-load");
});

test("trucks", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/trucks" });
	await pressButton(page, /^Truck:/);

	await fillField(page, "Gross weight", "800000");
	await pressButton(page, "Save truck");
	await captureScreen(page, "trucks-form-error");
	await page.goto("/trucks");
	await pressButton(page, "Add a truck");
	await findControl(page, "radio", "Fuel tanker").click();
	await pressButton(page, "Save truck");
	await pressButton(page, /^Truck: Fuel tanker/);
	await captureScreen(page, "trucks-menu");
});
