const { test: baseTest, expect } = require("@playwright/test");

const { API_URL } = require("./settings");

const DEV_PASSWORD = "haulpost-dev-login";

/** Calls the API and resolves to the response body. Throws on an error status. */
const callApi = async (method, path, { token, body } = {}) => {
	const isForm = body instanceof FormData;
	const response = await fetch(API_URL + path, {
		method,
		headers: {
			...(!isForm && { "Content-Type": "application/json" }),
			...(token && { Authorization: `Bearer ${token}` }),
		},
		body: isForm ? body : body && JSON.stringify(body),
	});
	if (!response.ok) {
		throw new Error(
			`${method} ${path} answered ${response.status}: ${await response.text()}`,
		);
	}
	return response.status === 204 ? null : response.json();
};

const createDriverHandle = ({ token, user }) => ({
	...user,
	token,
	callApi: (method, path, body) => callApi(method, path, { token, body }),
});

/** A new, onboarded and verified driver. `columns` overrides columns of the users table. */
const createDriver = async (columns = {}) =>
	createDriverHandle(await callApi("POST", "/dev/drivers", { body: columns }));

/** One of the seeded logins: "driver", "newdriver", "moderator" or "sample00" to "sample23". */
const signInSeededDriver = async (name = "driver") => {
	const body = { email: `${name}@haulpost.test`, password: DEV_PASSWORD };
	return createDriverHandle(await callApi("POST", "/auth/login", { body }));
};

const initializeDevice = ({ device, session }) => {
	window.haulpostDevice = device;
	if (session && !localStorage.getItem("isInitialized")) {
		localStorage.setItem("secure:session", JSON.stringify(session));
		localStorage.setItem("isInitialized", "true");
	}
};

/** Cuts or restores a page's connection to the API. The app itself can still be reloaded. */
const setOffline = async (page, isOffline) => {
	const pattern = `${API_URL}/**`;
	await (isOffline
		? page.route(pattern, (route) => route.abort())
		: page.unroute(pattern));
	await page.evaluate(
		(name) => window.dispatchEvent(new Event(name)),
		isOffline ? "offline" : "online",
	);
};

const test = baseTest.extend({
	/** Opens the app on a phone of its own. `device` is described in dev/preview/settings.js. */
	openApp: async ({ browser }, use) => {
		const contexts = [];
		const pageErrors = [];
		await use(async ({ driver, path = "/", device = {} } = {}) => {
			const context = await browser.newContext();
			contexts.push(context);
			await context.addInitScript(initializeDevice, {
				device: { apiUrl: API_URL, ...device },
				session: driver && { token: driver.token, userId: driver.id },
			});
			const page = await context.newPage();
			page.on("pageerror", (error) => pageErrors.push(error.stack));
			page.on("console", (message) => {
				if (message.text().startsWith("Crash report")) {
					pageErrors.push(message.text());
				}
			});
			await page.goto(path);
			return page;
		});
		await Promise.all(contexts.map((context) => context.close()));
		expect(pageErrors).toEqual([]);
	},
});

module.exports = {
	DEV_PASSWORD,
	callApi,
	createDriver,
	expect,
	setOffline,
	signInSeededDriver,
	test,
};
