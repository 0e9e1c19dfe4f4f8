const { fillField, findControl, openTab, pressButton } = require("../support/controls");
const { createDriver, signInSeededDriver, test } = require("../support/fixtures");
const { openModeration, pressInDialog } = require("../support/moderation");
const { captureScreen } = require("../support/screenshots");

const captureSection = async (page, buttonName, fileName) => {
	await pressButton(page, buttonName);
	await captureScreen(page, fileName);
	await pressButton(page, "Back");
};

test("profile and settings", async ({ openApp }) => {
	const device = { permissions: { push: "denied" } };
	const page = await openApp({
		driver: await signInSeededDriver(),
		path: "/profile",
		device,
	});
	await captureScreen(page, "account-profile");
	await captureSection(page, "Edit profile", "account-edit");
	await captureSection(page, /Notification settings/, "account-notifications");
	await captureSection(page, /About Haulpost/, "account-about");
	await captureSection(page, /Change password/, "account-password");
	await findControl(page, "button", /Delete account/).scrollIntoViewIfNeeded();
	await captureScreen(page, "account-settings");
	await pressButton(page, /^Theme/);
	await captureScreen(page, "account-theme");
	await page.keyboard.press("Escape");
	await pressButton(page, /Delete account/);
	await fillField(page, "Password", "not-the-password");
	await pressButton(page, "Delete my account");
	await pressInDialog(page, "Delete for good");
	await captureScreen(page, "account-delete");
});

test("moderation queues", async ({ openApp }) => {
	const page = await openModeration(openApp, /Reports/);
	await captureScreen(page, "moderation-reports");
	await page.getByRole("button", { name: "Suspend", exact: true }).first().click();
	await captureScreen(page, "moderation-suspend");
	await pressInDialog(page, "Cancel");
	await pressButton(page, "Back");
	await captureScreen(page, "moderation-home");
	await captureSection(page, /Suspended drivers/, "moderation-suspended");
});

test("moderation editors", async ({ openApp }) => {
	const driver = await createDriver({ role: "moderator", display_name: "Morgan T." });
	const page = await openApp({ driver, path: "/moderation" });
	await pressButton(page, /Locations/);
	await captureScreen(page, "moderation-locations");
	await openTab(page, "Hidden");
	await captureScreen(page, "moderation-locations-hidden");
	await openTab(page, "Listed");
	await page
		.getByRole("button", { name: /Truck stop ·/ })
		.first()
		.click();
	await captureScreen(page, "moderation-location-editor");
	await openTab(page, "Set hours");
	await pressButton(page, /^Wednesday/);
	await findControl(page, "button", /^Friday/).scrollIntoViewIfNeeded();
	await captureScreen(page, "moderation-location-hours");
	await page.goto("/moderation");
	await pressButton(page, /News sources/);
	await captureScreen(page, "moderation-sources");
	await pressButton(page, /Sample Lane Report/);
	await captureScreen(page, "moderation-source-editor");
	await pressButton(page, "Save and check");
	await findControl(page, "button", "Add a source").waitFor();
	await page.goto("/moderation");
	await captureSection(page, /History/, "moderation-history");
	await pressButton(page, /Job listings/);
	await captureScreen(page, "moderation-jobs");
	await pressButton(page, /Food-grade tanker/);
	await captureScreen(page, "moderation-job-editor");
});
