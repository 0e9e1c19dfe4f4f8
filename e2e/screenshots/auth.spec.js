const {
	completeCareerStep,
	completeIdentityStep,
	registerAccount,
	signIn,
} = require("../support/accounts");
const { fillField, findText, pressButton } = require("../support/controls");
const { test } = require("../support/fixtures");
const { captureScreen } = require("../support/screenshots");

test("sign-in and password reset", async ({ openApp }) => {
	const page = await openApp();
	await captureScreen(page, "auth-sign-in");
	await signIn(page, "driver@haulpost.test", "wrong-password");
	await findText(page, "don’t match").waitFor();
	await captureScreen(page, "auth-sign-in-error");
	await pressButton(page, "Forgot your password?");
	await captureScreen(page, "auth-reset-email");
	await pressButton(page, "Email me a code");
	await findText(page, "Check your email").waitFor();
	await captureScreen(page, "auth-reset-code");
});

test("registration and onboarding", async ({ openApp }) => {
	const page = await openApp();
	await pressButton(page, "Create an account");
	await pressButton(page, "Create account");
	await captureScreen(page, "auth-create-account-errors");
	await pressButton(page, "Back");
	await registerAccount(page);
	await findText(page, "Welcome aboard").waitFor();
	await captureScreen(page, "onboarding-1");
	await completeIdentityStep(page);
	await captureScreen(page, "onboarding-2");
	await completeCareerStep(page);
	await findText(page, "Start from a common rig").waitFor();
	await captureScreen(page, "onboarding-3");
	await fillField(page, "Length", "53");
	await pressButton(page, "Finish");
	await captureScreen(page, "onboarding-trailer-question");
});
