const { fillField, findText, pressButton } = require("../support/controls");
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
	await fillField(page, "City or ZIP code", "spring");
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

test("trucks", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/trucks" });
	await pressButton(page, /^Truck:/);
	await captureScreen(page, "trucks-menu");
	await pressButton(page, "Edit");
	await fillField(page, "Gross weight", "800000");
	await pressButton(page, "Save truck");
	await captureScreen(page, "trucks-form-error");
});
