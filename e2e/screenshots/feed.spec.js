const { fillField, findControl, findText, pressButton } = require("../support/controls");
const {
	createDriver,
	setOffline,
	signInSeededDriver,
	test,
} = require("../support/fixtures");
const { pickPhotos } = require("../support/photos");
const { captureScreen } = require("../support/screenshots");
const { API_URL } = require("../support/settings");

test("feed, post and points", async ({ openApp }) => {
	const driver = await signInSeededDriver();
	const page = await openApp({ driver });
	await captureScreen(page, "feed");
	await pressButton(page, /this week/);
	await captureScreen(page, "leaderboard");
	await pressButton(page, "Badges");
	await captureScreen(page, "badges");
	await page.goto("/notifications");
	await captureScreen(page, "notifications");

	const [post] = (await driver.callApi("GET", "/posts?q=not+a+bad+office")).items;
	await page.goto(`/posts/${post.id}`);
	await captureScreen(page, "post");
	await pressButton(page, "Open photo 2 of 3");
	await captureScreen(page, "post-photo-viewer");
	await pressButton(page, "Close photo");
	await pressButton(page, "Options for this post");
	await pressButton(page, "Report this post");
	await captureScreen(page, "post-report");
	await page.goto(`/drivers/${post.author.id}`);
	await captureScreen(page, "driver");
});

test("compose and the queue", async ({ openApp }) => {
	const driver = await createDriver({
		display_name: "Maximiliana Featherstonehaugh-Villanueva",
	});
	const page = await openApp({ driver, device: { permissions: { camera: "denied" } } });
	await findControl(page, "checkbox", "Search").click();
	await fillField(page, "Search posts", "zzzz");
	await findText(page, "No posts match").waitFor();
	await captureScreen(page, "feed-search-empty");
	await pressButton(page, "New post");
	await fillField(page, "Your post", "Scale at Evanston is pulling everyone in.");
	await findControl(page, "checkbox", "Road conditions").click();
	await pickPhotos(page, "Add photos", 2);
	await pressButton(page, "Take a photo");
	await captureScreen(page, "compose");
	await pressButton(page, "Remove photo 2");
	await pressButton(page, "Remove photo 1");
	await setOffline(page, true);
	await pressButton(page, "Post");
	await captureScreen(page, "feed-offline");

	const refusal = { code: "rate_limited", details: { retryAfterSeconds: 660 } };
	await page.route(
		`${API_URL}/posts`,
		(route) => route.fulfill({ status: 429, json: refusal }),
		{ times: 1 },
	);
	await setOffline(page, false);
	await findText(page, "Try again in 11 minutes").waitFor();
	await captureScreen(page, "feed-refused");
	await page.goto("/unsent");
	await captureScreen(page, "write-queue");
	await pressButton(page, "Try again");
	await findText(page, "Badge earned").waitFor();
	await captureScreen(page, "badge-earned");
});

test("feed while loading and after a failure", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver() });
	await findControl(page, "checkbox", "Tip").waitFor();
	await page.route(/\/posts\?.*topic=tip/, () => {});
	await findControl(page, "checkbox", "Tip").click();
	await captureScreen(page, "feed-loading", { isLoading: true });
	await page.route(/\/posts\?.*topic=question/, (route) =>
		route.fulfill({ status: 500, json: {} }),
	);
	await findControl(page, "checkbox", "Question").click();
	await captureScreen(page, "feed-error");
	await pressButton(page, "Notifications");
	await captureScreen(page, "notifications-empty");
	await page.goto("/posts/00000000-0000-4000-8000-000000000000");
	await findText(page, "Not here").waitFor();
	await captureScreen(page, "post-missing");
});
