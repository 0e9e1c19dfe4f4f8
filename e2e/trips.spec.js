const {
	completeCareerStep,
	completeIdentityStep,
	registerAccount,
} = require("./support/accounts");
const {
	fillField,
	findControl,
	findText,
	openTab,
	pressButton,
} = require("./support/controls");
const { createDriver, expect, test } = require("./support/fixtures");
const { planTrip } = require("./support/trips");

test("acceptance check 8: truck route", async ({ openApp }) => {
	const page = await openApp();
	await registerAccount(page);
	await completeIdentityStep(page);
	await completeCareerStep(page);
	await fillField(page, "Height, feet", "13");
	await fillField(page, "Height, inches", "6");
	await fillField(page, "Gross weight", "80,000");
	await pressButton(page, "Finish");
	await openTab(page, "Trip");

	await planTrip(page, "Chicago, IL", "Dallas, TX");

	await expect(findText(page, `Routed for 13'6", 80,000 lb`)).toBeVisible();
	await expect(findText(page, "Low clearance 12 ft 6 in")).toBeVisible();
	await expect(findText(page, "Weight limit 20 tons")).toBeVisible();
	await expect(findText(page, "Sample roads")).toBeVisible();

	await pressButton(page, "Back");
	await planTrip(page, "Chicago, IL", "Sample Depot, IL");

	await expect(findText(page, "No truck-legal route")).toBeVisible();
	await expect(findText(page, "Low clearance 11 ft")).toBeVisible();
});

test("the current position can be the origin", async ({ openApp }) => {
	const device = { position: { lat: 41.32, lng: -105.6 } };
	const page = await openApp({ driver: await createDriver(), path: "/trip", device });

	await pressButton(page, /^Origin:/);
	await pressButton(page, "Use my current position");

	await expect(findControl(page, "button", "Origin: Near Laramie, WY")).toBeVisible();
});

test("the route stays readable when map tiles fail", async ({ openApp }) => {
	const device = { areTilesAvailable: false };
	const page = await openApp({ driver: await createDriver(), path: "/trip", device });

	await planTrip(page, "Denver, CO", "Omaha, NE");

	await expect(findText(page, "The map couldn’t load.")).toBeVisible();
	await expect(findText(page, "Always follow posted signs")).toBeVisible();
});
