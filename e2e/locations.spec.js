const { fillField, findControl, findText, pressButton } = require("./support/controls");
const { createDriver, expect, setOffline, test } = require("./support/fixtures");
const { createLocation, reportAsOtherDriver } = require("./support/locations");

// Each test has a spot of its own in Alaska, far from the sample roads and from the other tests.
const createRemoteLocation = (name, lng, columns) =>
	createLocation({ name, lat: 65, lng, ...columns });

const openLocation = async (openApp, location) =>
	openApp({ driver: await createDriver(), path: `/locations/${location.id}` });

const writeReview = async (page, text) => {
	await pressButton(page, "Write a review");
	await findControl(page, "radio", "4 stars").click();
	await fillField(page, "Your review (optional)", text);
	await pressButton(page, "Post review");
};

test("acceptance check 6: parking freshness", async ({ openApp }) => {
	const location = await createRemoteLocation("Tundra Truck Stop", -142);
	await reportAsOtherDriver(location, { kind: "parking", level: "few" }, 180);
	const page = await openLocation(openApp, location);
	await expect(findControl(page, "button", "Parking: unknown")).toBeVisible();

	await pressButton(page, "Report parking full");

	await expect(findControl(page, "button", "Parking: Full, just now")).toBeVisible();
});

test("acceptance check 7: fuel validation", async ({ openApp }) => {
	const location = await createRemoteLocation("Aurora Fuel", -146);
	for (const [name, dieselPerGal] of [
		["Birch Fuel", 3.59],
		["Caribou Fuel", 4.19],
	]) {
		const other = await createRemoteLocation(name, -146.1);
		await reportAsOtherDriver(other, { kind: "fuel", dieselPerGal });
	}
	const device = { position: location };
	const page = await openApp({ driver: await createDriver(), path: "/trip", device });
	await pressButton(page, "Find fuel");
	await pressButton(page, /^Aurora Fuel.*Truck stop/);
	await pressButton(page, "Diesel: unknown");

	await fillField(page, "Diesel price", "$12.50");
	await pressButton(page, "Send price");
	await expect(findText(page, "Enter a price from $2.00 to $9.99.")).toBeVisible();
	await fillField(page, "Diesel price", "$3.89");
	await pressButton(page, "Send price");
	await expect(findControl(page, "button", "Diesel: $3.89, just now")).toBeVisible();
	await pressButton(page, "Back");

	// The list recycles its rows, so their order on the screen is not their order in the document.
	const readOrder = async () => {
		const tops = {};
		for (const name of ["Aurora", "Birch", "Caribou"]) {
			const row = findControl(page, "button", new RegExp(`^${name} Fuel.*Truck stop`));
			tops[name] = (await row.boundingBox()).y;
		}
		return Object.keys(tops).sort((first, second) => tops[first] - tops[second]);
	};
	await expect.poll(readOrder).toEqual(["Birch", "Aurora", "Caribou"]);
});

test("acceptance check 10: offline queue", async ({ openApp }) => {
	const location = await createRemoteLocation("Glacier Plaza", -150);
	const page = await openLocation(openApp, location);
	await findText(page, "No reviews yet").waitFor();
	await setOffline(page, true);

	await writeReview(page, "Plowed and level");
	await expect(findText(page, "Waiting to send")).toBeVisible();
	await page.reload();
	await expect(findText(page, "Plowed and level")).toBeVisible();
	await setOffline(page, false);

	await expect(findControl(page, "button", "Edit or delete your review")).toBeVisible();
	const reader = await createDriver();
	const { items } = await reader.callApi("GET", `/locations/${location.id}/reviews`);
	expect(items.map(({ text }) => text)).toEqual(["Plowed and level"]);
});

test("a viewed location opens from the directory after a restart without signal", async ({
	openApp,
}) => {
	const page = await openLocation(
		openApp,
		await createRemoteLocation("Caribou Plaza", -162),
	);
	await findText(page, "No reviews yet").waitFor();
	await setOffline(page, true);

	await page.goto("/directory");
	await findText(page, "Places you opened before").waitFor();
	await pressButton(page, /^Caribou Plaza.*Truck stop/);

	await expect(findControl(page, "button", "Add to route")).toBeVisible();
});

test("acceptance check 11: review limit", async ({ openApp }) => {
	const page = await openLocation(
		openApp,
		await createRemoteLocation("Spruce Stop", -154),
	);
	await writeReview(page, "Good coffee");
	await findControl(page, "button", "Edit or delete your review").waitFor();

	await pressButton(page, "Edit your review");

	await expect(findControl(page, "textbox", "Your review (optional)")).toHaveValue(
		"Good coffee",
	);
	await expect(findControl(page, "radio", "4 stars")).toBeChecked();
	await expect(findControl(page, "button", "Save changes")).toBeVisible();
});

test("a misspelled search finds a stop, which joins the trip", async ({ openApp }) => {
	await createRemoteLocation("Ptarmigan’s Roost", -158);
	const page = await openApp({ driver: await createDriver(), path: "/directory" });

	await fillField(page, "Stop, brand or city", "ptarmigens");
	await pressButton(page, /^Ptarmigan’s Roost.*Truck stop/);
	await pressButton(page, "Add to route");

	await expect(
		findControl(page, "button", "Destination: Ptarmigan’s Roost"),
	).toBeVisible();
});

test("a fuel list gives the direction and says that a price is missing", async ({
	openApp,
}) => {
	await createRemoteLocation("Muskeg Fuel", -162);
	const device = { position: { lat: 64.9, lng: -162 } };

	const page = await openApp({
		driver: await createDriver(),
		path: "/directory?preset=fuel",
		device,
	});

	await expect(
		findControl(page, "button", /^Muskeg Fuel.* mi N · .*No price reported/),
	).toBeVisible();
});

test("a moved map offers to search its area", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/directory" });
	await findText(page, /\d+\+ places/).waitFor();

	await page.mouse.move(30, 170);
	await page.mouse.down();
	await page.mouse.move(330, 380, { steps: 5 });
	await page.mouse.up();
	await pressButton(page, "Search this area");

	await expect(findText(page, "In this area")).toBeVisible();
});
