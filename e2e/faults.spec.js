// What the driver sees of the failures that `npm run check:faults` causes on a real stack.
const { fillField, findText, pressButton } = require("./support/controls");
const { createDriver, expect, test } = require("./support/fixtures");
const { API_URL } = require("./support/settings");
const { planTrip } = require("./support/trips");

const failNextPost = (page, path, code) => {
	let hasFailed = false;
	return page.route(API_URL + path, (route) => {
		if (hasFailed || route.request().method() !== "POST") {
			return route.fallback();
		}
		hasFailed = true;
		return route.fulfill({ status: 503, json: { code, message: "", details: {} } });
	});
};

test("a post is sent by itself after a database outage", async ({ openApp }) => {
	const driver = await createDriver();
	const page = await openApp({ driver });
	await failNextPost(page, "/posts", "database_unavailable");
	const retry = page.waitForResponse(
		(response) => response.url() === `${API_URL}/posts` && response.status() === 201,
	);

	await pressButton(page, "New post");
	await fillField(page, "Your post", "Chains required at the summit");
	await pressButton(page, "Post");
	await retry;

	const { items } = await driver.callApi("GET", `/posts?authorId=${driver.id}`);
	expect(items).toHaveLength(1);
});

test("the planner says that it is down, and works once it is back", async ({
	openApp,
}) => {
	const page = await openApp({ driver: await createDriver(), path: "/trip" });
	await failNextPost(page, "/routes", "routing_unavailable");

	await planTrip(page, "Denver, CO", "Omaha, NE");
	await expect(findText(page, "The route planner is down right now")).toBeVisible();
	await pressButton(page, "Plan truck route");

	await expect(findText(page, "Routed for")).toBeVisible();
});
