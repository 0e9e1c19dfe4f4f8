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
const { createDriver, expect, setOffline, test } = require("./support/fixtures");
const { createFriend } = require("./support/friends");
const {
	chooseStop,
	enterRestedHours,
	openRouteTab,
	planTrip,
} = require("./support/trips");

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

test("planning without a destination asks for one", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/trip" });
	await chooseStop(page, "Origin", "Denver, CO", "Denver, CO");

	await pressButton(page, "Plan truck route");

	await expect(findControl(page, "heading", "Where to?")).toBeVisible();
});

test("the route stays readable when map tiles fail", async ({ openApp }) => {
	const device = { areTilesAvailable: false };
	const page = await openApp({ driver: await createDriver(), path: "/trip", device });

	await planTrip(page, "Denver, CO", "Omaha, NE");

	await expect(findText(page, "The map couldn’t load.")).toBeVisible();
	await expect(findText(page, "Always follow posted signs")).toBeVisible();
});

const addStop = async (page, searchText, label = searchText) => {
	await pressButton(page, "Add a stop");
	await fillField(page, "City, address or truck stop", searchText);
	await pressButton(page, label);
};

test("a trip with a fuel stop stays readable offline after a restart", async ({
	openApp,
}) => {
	const page = await openApp({ driver: await createDriver(), path: "/trip" });
	await addStop(page, "Memphis, TN");
	await planTrip(page, "Chicago, IL", "Dallas, TX");
	await pressButton(page, "Plan my day");
	await enterRestedHours(page);
	await openRouteTab(page, "Fuel");
	const addButton = page.getByRole("button", { name: /^Add .* to the route$/ }).first();
	const [, fuelStop] = /^Add (.*) to the route$/.exec(
		await addButton.getAttribute("aria-label"),
	);
	await addButton.click();
	await findText(page, `${fuelStop} is on your route.`).waitFor();
	await openRouteTab(page, "Plan");
	await findText(page, `Stop at ${fuelStop}`).waitFor();
	await pressButton(page, "Back");
	await findText(page, /2 stops/).waitFor();

	await setOffline(page, true);
	await page.reload();

	await expect(findText(page, "Planning a new route needs signal.")).toBeVisible();
	await pressButton(page, /^\W*Chicago, IL to Dallas, TX/);
	await openRouteTab(page, "Plan");
	for (const text of ["Stop at Memphis, TN", `Stop at ${fuelStop}`, "10-hour rest"]) {
		await expect(findText(page, text)).toBeVisible();
	}
	await openRouteTab(page, "Turns");
	await expect(findText(page, /^Drive \w+ on /)).toBeVisible();
	await openRouteTab(page, "Stops");
	await findControl(page, "radio", "Roadside").click();
	await expect(findText(page, /555-01\d\d/)).toBeVisible();
});

test("stops come from coordinates and can be reordered", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/trip" });
	await chooseStop(page, "Origin", "Denver, CO", "Denver, CO");
	await addStop(page, "41.14, -104.82", "41.14000, -104.82000");
	await addStop(page, "Omaha, NE");

	await pressButton(page, "Move or remove stop 2");
	await pressButton(page, "Move earlier");

	await expect(findControl(page, "button", "Stop 1: Omaha, NE")).toBeVisible();
	await expect(findControl(page, "button", "Stop 2: 41.14000, -104.82000")).toBeVisible();
});

test("a hazmat load for one trip avoids the tunnel", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/trip" });
	await pressButton(page, /^Truck:/);
	await pressButton(page, /Change weight or hazmat/);
	await findControl(page, "switch", "Placarded hazmat").click();
	await pressButton(page, "Use for this trip");

	await planTrip(page, "Glenwood Springs, CO", "Denver, CO");

	await expect(findText(page, "No hazmat")).toBeVisible();
});

test("hours are asked for, never assumed", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/trip" });
	await planTrip(page, "Denver, CO", "Omaha, NE");
	await pressButton(page, "Plan my day");

	await pressButton(page, "Save hours");

	await expect(findText(page, "Enter 0:00 to 11:00.")).toBeVisible();
});

test("ten hours off refill the day's clocks and not the cycle", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/trip" });
	await pressButton(page, /^Leave now/);

	await pressButton(page, "After 10 h off");

	await expect(findControl(page, "textbox", "Drive")).toHaveValue("11:00");
	await expect(findControl(page, "textbox", "Cycle")).toHaveValue("");
});

test("an arrival time can be sent to a friend", async ({ openApp }) => {
	const driver = await createDriver();
	const friend = await createFriend(driver, "Rosa Q.");
	const page = await openApp({ driver, path: "/trip" });
	await planTrip(page, "Denver, CO", "Omaha, NE");
	await pressButton(page, "Plan my day");
	await enterRestedHours(page);

	await pressButton(page, "Share ETA");
	await pressButton(page, "Send to a friend");
	await pressButton(page, "Send to Rosa Q.");

	await expect
		.poll(async () => JSON.stringify(await friend.callApi("GET", "/conversations")))
		.toContain("Omaha, NE");
});
