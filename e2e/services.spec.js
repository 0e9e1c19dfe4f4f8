const { randomUUID } = require("node:crypto");

const {
	fillField,
	findControl,
	findText,
	openTab,
	pressButton,
} = require("./support/controls");
const { callApi, createDriver, expect, setOffline, test } = require("./support/fixtures");
const { createLocation } = require("./support/locations");

const chooseCity = async (page, label) => {
	await fillField(page, "City or ZIP code", label);
	await pressButton(page, label);
};

test("acceptance check 9: job matching", async ({ openApp }) => {
	const driver = await createDriver({ experience_years: 1, endorsements: ["N"] });
	const page = await openApp({ driver, path: "/services" });

	await pressButton(page, /^Jobs.*match your profile/);
	await findControl(page, "radio", "Any type").click();

	await expect(findText(page, "Regional van, home weekly")).toBeVisible();
	await expect(findText(page, /[2-9]\+ years|hazmat/i)).toBeHidden();
	await fillField(page, "Title, employer or region", "hazmat");
	await expect(findText(page, "No jobs match")).toBeVisible();
});

test("a job says why it matches and opens the employer's page", async ({ openApp }) => {
	const page = await openApp({
		driver: await createDriver({ endorsements: ["X"] }),
		path: "/jobs",
	});
	await pressButton(page, /^Hazmat team driver/);
	await expect(findText(page, "Covered by your license")).toBeVisible();

	const employerPage = page.waitForEvent("popup");
	await pressButton(page, "Apply");

	await expect(await employerPage).toHaveURL(/\/samples\/pages\/job-/);
});

test("a saved job and the news can be read after an offline restart", async ({
	openApp,
}) => {
	const page = await openApp({ driver: await createDriver(), path: "/news" });
	await findText(page, "Prairie states add").waitFor();
	await openTab(page, "Services");
	await pressButton(page, /^Jobs/);
	await pressButton(page, "Save Reefer, home every 2 weeks");
	await findControl(page, "tab", "Saved").click();
	await findText(page, "Frostgate Lines").waitFor();
	await setOffline(page, true);

	await page.goto("/jobs");
	await findControl(page, "tab", "Saved").click();
	await pressButton(page, /^Reefer, home every 2 weeks/);
	await expect(findText(page, "Why it matches")).toBeVisible();
	await page.goto("/news");
	await expect(findText(page, "Prairie states add")).toBeVisible();
});

test("news is filtered by source and opens in the browser", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/news" });

	await findControl(page, "radio", "Sample Diesel Daily").click();
	await expect(findText(page, "Prairie states add")).toBeHidden();
	const articlePage = page.waitForEvent("popup");
	await findControl(page, "link", /Diesel slips four cents/).click();

	await expect(await articlePage).toHaveURL(/\/samples\/pages\/article-/);
});

test("weather for a typed city has its hours, days and radar", async ({ openApp }) => {
	const device = { permissions: { location: "denied" } };
	const page = await openApp({ driver: await createDriver(), path: "/weather", device });

	await pressButton(page, "Enter a city or ZIP");
	await chooseCity(page, "Phoenix, AZ");

	await expect(page.getByRole("listitem")).toHaveCount(24);
	await expect(findText(page, "Times in MST")).toBeVisible();
	await findControl(page, "tab", "7 days").click();
	await expect(page.getByRole("listitem")).toHaveCount(7);
	const radarTile = page.waitForResponse(/\/samples\/radar\//);
	await findControl(page, "tab", "Radar").click();
	expect((await radarTile).ok()).toBe(true);
});

test("roadside assistance has the position and the nearest provider first", async ({
	openApp,
}) => {
	const provider = {
		type: "roadside",
		lng: -147.7,
		phone: "907-555-0100",
		hours: "24/7",
	};
	await createLocation({ ...provider, name: "Far Towing", lat: 64.9 });
	await createLocation({ ...provider, name: "Near Towing", lat: 64.82 });
	const device = { position: { lat: 64.8123, lng: -147.7 } };

	const page = await openApp({ driver: await createDriver(), path: "/roadside", device });

	await expect(findText(page, /64\.8123 North\s+147\.7000 West/)).toBeVisible();
	await expect(
		page.getByRole("button", { name: /^Call .* Towing/ }).first(),
	).toHaveAccessibleName("Call Near Towing");
});

test("a provider is found under Towing by its name alone", async ({ openApp }) => {
	const position = { lat: 61.2, lng: -149.9 };
	await createLocation({ type: "maintenance", name: "Inlet Diesel", ...position });
	await createLocation({
		type: "maintenance",
		name: "Inlet Towing",
		amenities: [],
		...position,
	});
	const page = await openApp({
		driver: await createDriver(),
		path: "/roadside",
		device: { position },
	});
	await findText(page, "Inlet Diesel").waitFor();

	await findControl(page, "radio", "Towing").click();

	await expect(findText(page, "Inlet Diesel")).toBeHidden();
	await expect(findText(page, "Inlet Towing")).toBeVisible();
});

test("a typed city can be changed", async ({ openApp }) => {
	const device = { permissions: { location: "denied" } };
	const page = await openApp({ driver: await createDriver(), path: "/roadside", device });
	await pressButton(page, "Enter a city or ZIP");
	await chooseCity(page, "Amarillo, TX");

	await pressButton(page, /^Using Amarillo, TX/);
	await chooseCity(page, "Tulsa, OK");

	await expect(findText(page, "Using Tulsa, OK")).toBeVisible();
});

test("a legal request is emailed and listed as sent", async ({ openApp }) => {
	const position = { lat: 21.3, lng: -157.85 };
	const email = `${randomUUID()}@example.com`;
	await createLocation({ type: "legal", name: "Island CDL Law", email, ...position });
	const page = await openApp({
		driver: await createDriver(),
		path: "/legal",
		device: { position },
	});

	await pressButton(page, "Request contact from Island CDL Law");
	await findControl(page, "radio", "Traffic ticket").click();
	await fillField(page, "Message", "Cited for a lane change.");
	await fillField(page, "Phone number", "(808) 555-0142");
	await pressButton(page, "Send request");

	await expect(findText(page, /Sent$/)).toBeVisible();
	const emails = await callApi("GET", "/dev/outboxes/emails");
	expect(emails.find(({ recipient }) => recipient === email).body).toContain(
		"Cited for a lane change.",
	);
});
