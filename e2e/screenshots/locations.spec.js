const { fillField, findControl, findText, pressButton } = require("../support/controls");
const { createDriver, setOffline, test } = require("../support/fixtures");
const { createLocation } = require("../support/locations");
const { captureScreen } = require("../support/screenshots");

const findBusyTruckStop = async (driver) => {
	const path = "/locations?type=truck_stop&lat=39.13&lng=-88.56&limit=30";
	for (const { id, parking, fuel, reviewCount } of (await driver.callApi("GET", path))
		.items) {
		const { typicalParking } = await driver.callApi("GET", `/locations/${id}`);
		if (parking && fuel && reviewCount > 0 && typicalParking) {
			return id;
		}
	}
	throw new Error("the seed has no truck stop with a status, a history and reviews");
};

test("directory", async ({ openApp }) => {
	const page = await openApp({
		driver: await createDriver(),
		path: "/directory?preset=fuel",
	});
	await captureScreen(page, "directory-fuel");
	await findControl(page, "checkbox", "Parking").click();
	await captureScreen(page, "directory-parking");
	await findControl(page, "checkbox", "Parking").click();
	await pressButton(page, "Show the whole list");
	await captureScreen(page, "directory-list");
	await pressButton(page, "Filters");
	await findControl(page, "checkbox", "APU service").click();
	await captureScreen(page, "directory-filters");
	await pressButton(page, "Show places");
	await fillField(page, "Stop, brand or city", "02134");
	await findText(page, "Nothing found").waitFor();
	await captureScreen(page, "directory-empty");
	await setOffline(page, true);
	await pressButton(page, /^Look around/);
	await captureScreen(page, "directory-offline");
});

test("location", async ({ openApp }) => {
	const driver = await createDriver();
	const page = await openApp({
		driver,
		path: `/locations/${await findBusyTruckStop(driver)}`,
	});
	await captureScreen(page, "location");
	await pressButton(page, "Satellite view");
	await captureScreen(page, "location-satellite");
	await pressButton(page, "Back");
	await pressButton(page, "Report");
	await captureScreen(page, "location-report");
	await fillField(page, "Diesel price", "12.50");
	await pressButton(page, "Send price");
	await captureScreen(page, "location-report-error");
	await page.keyboard.press("Escape");
	await setOffline(page, true);
	await pressButton(page, "Write a review");
	await findControl(page, "radio", "4 stars").click();
	await fillField(page, "Your review (optional)", "Easy in and out.");
	await captureScreen(page, "location-review-form");
	await pressButton(page, "Post review");
	await findText(page, "Waiting to send").scrollIntoViewIfNeeded();
	await captureScreen(page, "location-reviews");
});

test("location with a long name and few facts", async ({ openApp }) => {
	const location = await createLocation({
		name: "State Highway Patrol - Mountain Pass Joint Port of Entry Commercial Vehicle Enforcement Facility",
		type: "weigh_station",
		lat: 35.5,
		lng: -115.4,
	});
	const page = await openApp({
		driver: await createDriver(),
		path: `/locations/${location.id}`,
	});
	await captureScreen(page, "location-sparse");
});
