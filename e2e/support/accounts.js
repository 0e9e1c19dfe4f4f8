const { randomUUID } = require("node:crypto");

const { fillField, findControl, pressButton } = require("./controls");

const registerAccount = async (page) => {
	await pressButton(page, "Create an account");
	await fillField(page, "Email", `${randomUUID()}@example.com`);
	await fillField(page, "Password", "a-long-password");
	await pressButton(page, "Create account");
};

const completeIdentityStep = async (page) => {
	await fillField(page, "Display name", "Jo Miles");
	await pressButton(page, /^Home state/);
	await pressButton(page, "Arizona");
	await pressButton(page, "Continue");
};

const completeCareerStep = async (page) => {
	await fillField(page, "Years of experience", "6");
	await findControl(page, "radio", "Regional").click();
	await findControl(page, "checkbox", "Tanker (N)").click();
	await pressButton(page, "Continue");
};

const signIn = async (page, email, password) => {
	await fillField(page, "Email", email);
	await fillField(page, "Password", password);
	await pressButton(page, "Sign in");
};

module.exports = { completeCareerStep, completeIdentityStep, registerAccount, signIn };
