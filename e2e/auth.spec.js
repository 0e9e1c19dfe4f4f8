const { signIn } = require("./support/accounts");
const { fillField, findControl, findText, pressButton } = require("./support/controls");
const {
	DEV_PASSWORD,
	callApi,
	createDriver,
	expect,
	setOffline,
	test,
} = require("./support/fixtures");

test("a driver stays signed in after a restart", async ({ openApp }) => {
	const driver = await createDriver();
	const page = await openApp();
	await signIn(page, driver.email, DEV_PASSWORD);
	await expect(findControl(page, "button", "Your profile")).toBeVisible();

	await page.reload();

	await expect(findControl(page, "button", "Your profile")).toBeVisible();
});

test("the app opens offline for a signed-in driver", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver(), path: "/trip" });
	await expect(findText(page, "53 ft dry van")).toBeVisible();

	await setOffline(page, true);
	await page.reload();

	await expect(findText(page, "53 ft dry van")).toBeVisible();
	await expect(findText(page, "You’re offline")).toBeVisible();
});

test("a revoked token returns the driver to sign-in", async ({ openApp }) => {
	const driver = await createDriver();
	await driver.callApi("POST", "/auth/logout");

	const page = await openApp({ driver });

	await expect(findText(page, "You’ve been signed out")).toBeVisible();
});

test("signing out revokes the token", async ({ openApp }) => {
	const driver = await createDriver();
	const page = await openApp({ driver, path: "/profile" });

	await pressButton(page, "Sign out");
	await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

	await expect(findControl(page, "button", "Sign in")).toBeVisible();
	await expect(driver.callApi("GET", "/me")).rejects.toThrow("401");
});

test("an emailed code resets the password", async ({ openApp }) => {
	const { email } = await createDriver();
	const findCode = async () =>
		(await callApi("GET", "/dev/outboxes/emails"))
			.find(({ recipient }) => recipient === email)
			?.body.match(/\d{6}/)[0];
	const page = await openApp();
	await pressButton(page, "Forgot your password?");
	await fillField(page, "Email", email);
	await pressButton(page, "Email me a code");
	await expect.poll(findCode).toBeTruthy();

	await fillField(page, "6-digit code", await findCode());
	await fillField(page, "New password", "another-password");
	await pressButton(page, "Set new password");

	await expect(findControl(page, "button", "Your profile")).toBeVisible();
});
