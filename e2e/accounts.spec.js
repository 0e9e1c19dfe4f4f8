const { signIn } = require("./support/accounts");
const { fillField, findControl, findText, pressButton } = require("./support/controls");
const {
	DEV_PASSWORD,
	callApi,
	createDriver,
	expect,
	test,
} = require("./support/fixtures");
const { pressInDialog } = require("./support/moderation");
const { pickPhotos } = require("./support/photos");

const LIGHT_FOREGROUND = "rgb(27, 25, 22)";
const DARK_FOREGROUND = "rgb(244, 247, 252)";

const chooseTheme = async (page, name) => {
	await pressButton(page, /^Theme/);
	await pressInDialog(page, name);
	await expect(page.getByRole("dialog")).toBeHidden();
};

const expectForeground = (page, color) =>
	expect(findControl(page, "heading", "Profile")).toHaveCSS("color", color);

const listNearbyIds = async (viewer, position) => {
	const { items } = await viewer.callApi(
		"GET",
		`/nearby?${new URLSearchParams(position)}`,
	);
	return items.map(({ user }) => user.id);
};

test("a chosen theme overrides the phone's and survives a restart", async ({
	openApp,
}) => {
	const page = await openApp({ driver: await createDriver(), path: "/profile" });
	await expectForeground(page, LIGHT_FOREGROUND);

	await chooseTheme(page, "Dark");

	await expectForeground(page, DARK_FOREGROUND);
	await page.reload();
	await expectForeground(page, DARK_FOREGROUND);
});

test("Match the phone returns to the phone's theme", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/profile" });
	await page.emulateMedia({ colorScheme: "dark" });
	await chooseTheme(page, "Light");
	await expectForeground(page, LIGHT_FOREGROUND);

	await chooseTheme(page, "Match the phone");

	await expectForeground(page, DARK_FOREGROUND);
});

test("the profile's Nearby switch shows and hides the driver", async ({ openApp }) => {
	const position = { lat: 48.2325, lng: -101.2963 };
	const driver = await createDriver();
	const viewer = await createDriver();
	const page = await openApp({ driver, path: "/profile", device: { position } });
	const nearbySwitch = findControl(page, "switch", "Show me in Nearby");

	await nearbySwitch.click();
	await pressInDialog(page, "Make me visible");
	await expect(nearbySwitch).toBeChecked();
	await expect.poll(() => listNearbyIds(viewer, position)).toContain(driver.id);

	await nearbySwitch.click();
	await expect(nearbySwitch).not.toBeChecked();
	expect(await listNearbyIds(viewer, position)).not.toContain(driver.id);
});

test("profile, notification and password changes are stored", async ({ openApp }) => {
	const driver = await createDriver();
	const page = await openApp({ driver, path: "/profile" });

	await pressButton(page, "Edit profile");
	await pressButton(page, "Add a photo");
	await pickPhotos(page, /Choose from photos/);
	await findText(page, "Photo saved").waitFor();
	await fillField(page, "Display name", "Night Owl");
	await pressButton(page, "Save profile");
	await pressButton(page, /Notification settings/);
	await findControl(page, "switch", "Badges").click();
	await pressButton(page, "Back");
	await pressButton(page, /Change password/);
	await fillField(page, "Current password", DEV_PASSWORD);
	await fillField(page, "New password", "a-new-long-password");
	await pressButton(page, "Save password");
	await findText(page, "Password changed").waitFor();

	const body = { email: driver.email, password: "a-new-long-password" };
	expect((await callApi("POST", "/auth/login", { body })).user).toMatchObject({
		displayName: "Night Owl",
		avatarUrl: expect.any(String),
		mutedNotificationGroups: ["badges"],
	});
});

test("a deleted account leaves the feed and the phone, and cannot sign in", async ({
	openApp,
}) => {
	const driver = await createDriver();
	const post = await driver.callApi("POST", "/posts", { text: "Hanging up the keys" });
	await driver.callApi("PUT", "/badges/breaker/celebration");
	const page = await openApp({ driver, path: "/profile" });
	await pressButton(page, /Delete account/);

	await fillField(page, "Password", DEV_PASSWORD);
	await pressButton(page, "Delete my account");
	await pressInDialog(page, "Delete for good");

	await findControl(page, "button", "Sign in").waitFor();
	await signIn(page, driver.email, DEV_PASSWORD);
	await expect(findText(page, "That email and password don’t match.")).toBeVisible();
	expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
		driver.email,
	);
	await expect(
		(await createDriver()).callApi("GET", `/posts/${post.id}`),
	).rejects.toThrow("404");
});
