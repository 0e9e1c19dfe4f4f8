const { randomUUID } = require("node:crypto");

const { signIn } = require("./support/accounts");
const { fillField, findControl, findText, pressButton } = require("./support/controls");
const {
	DEV_PASSWORD,
	createDriver,
	expect,
	setOffline,
	test,
} = require("./support/fixtures");
const { createFriend, dismissBadges } = require("./support/friends");
const { pickPhotos } = require("./support/photos");
const { API_URL } = require("./support/settings");

const writePost = async (page, text) => {
	await pressButton(page, "New post");
	await fillField(page, "Your post", text);
};

const listOwnPosts = async (driver) =>
	(await driver.callApi("GET", `/posts?authorId=${driver.id}`)).items;

test("acceptance check 1: feed post", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver() });
	// The Friends feed, whose top no parallel test can post to.
	await page.getByRole("tab", { name: "Friends" }).first().click();

	await writePost(page, "Icy on I-80 near exit 12");
	await pressButton(page, "Post");

	await expect(page.getByRole("article").first()).toContainText(
		"Icy on I-80 near exit 12",
	);
	await expect(findText(page, "Badge earned")).toBeVisible();
	await pressButton(page, /this week/);
	await expect(page.getByLabel("You have 5 points this week")).toBeVisible();
});

test("acceptance check 5: weekly reset", async ({ openApp }) => {
	const driver = await createDriver();
	for (let index = 0; index < 8; index++) {
		await driver.callApi("POST", "/posts", { text: `Mile marker ${index}` });
	}
	const page = await openApp({ driver, path: "/leaderboard" });
	await expect(page.getByLabel("You have 40 points this week")).toBeVisible();

	await driver.callApi("POST", "/dev/points/move-to-last-sunday");
	await page.reload();

	await expect(page.getByLabel("You have 0 points this week")).toBeVisible();
});

test("a post with a photo survives a restart offline and sends on reconnect", async ({
	openApp,
}) => {
	const driver = await createDriver();
	const page = await openApp({ driver });
	await expect(page.getByRole("article").first()).toBeVisible();
	await setOffline(page, true);
	await writePost(page, "Scale is pulling everyone in");
	await pickPhotos(page, "Add photos");
	await findControl(page, "button", "Remove photo 1").waitFor();
	await pressButton(page, "Post");
	await expect(findText(page, "1 item will send")).toBeVisible();

	await page.reload();
	await expect(findText(page, "Waiting to send")).toBeVisible();
	await expect(page.getByRole("article").first()).toBeVisible();
	await setOffline(page, false);

	await expect
		.poll(async () => (await listOwnPosts(driver)).map(({ photos }) => photos.length))
		.toEqual([1]);
});

test("a connection lost after the commit gives one post and 5 points", async ({
	openApp,
}) => {
	const driver = await createDriver();
	const page = await openApp({ driver });
	const dropResponse = async (route) => {
		await route.fetch();
		await route.abort("connectionreset");
	};
	await page.route(`${API_URL}/posts`, dropResponse, { times: 1 });

	await writePost(page, "Sent exactly once");
	await pressButton(page, "Post");

	await expect(findText(page, "+5 points")).toBeVisible();
	expect(await listOwnPosts(driver)).toHaveLength(1);
	expect((await driver.callApi("GET", "/leaderboard/me")).points).toBe(5);
});

test("another account on the phone neither sees nor sends the first one's queue", async ({
	openApp,
}) => {
	const [first, second] = [await createDriver(), await createDriver()];
	const text = randomUUID();
	const page = await openApp({ driver: first });
	await writePost(page, text);
	await setOffline(page, true);
	await pressButton(page, "Post");
	await first.callApi("POST", "/auth/logout");
	await setOffline(page, false);
	await expect(findText(page, "You’ve been signed out")).toBeVisible();

	await signIn(page, second.email, DEV_PASSWORD);

	await expect(page.getByRole("article").first()).toBeVisible();
	await expect(page.getByText(text)).toHaveCount(0);
	expect(await listOwnPosts(second)).toEqual([]);
});

test("the author deletes a post from its screen", async ({ openApp }) => {
	const driver = await createDriver();
	const post = await driver.callApi("POST", "/posts", { text: "Wrong exit, sorry" });
	await dismissBadges(driver);
	const page = await openApp({ driver, path: `/posts/${post.id}` });

	await pressButton(page, "Options for this post");
	await pressButton(page, "Delete");
	await pressButton(page, "Delete post");

	await expect(findControl(page, "heading", "Feed")).toBeVisible();
	await expect(findText(page, "Wrong exit, sorry")).toBeHidden();
});

test("the Friends filter leaves out other drivers' posts", async ({ openApp }) => {
	const driver = await createDriver();
	const friend = await createFriend(driver, "Fay Friend");
	await friend.callApi("POST", "/posts", { text: "Coffee is on at exit 9" });
	await (await createDriver()).callApi("POST", "/posts", { text: "Tolls went up" });
	const page = await openApp({ driver });
	await findText(page, "Tolls went up").waitFor();

	await page.getByRole("tab", { name: "Friends" }).first().click();

	await expect(findText(page, "Tolls went up")).toBeHidden();
	await expect(findText(page, "Coffee is on at exit 9")).toBeVisible();
});

test("a draft survives a restart", async ({ openApp }) => {
	const page = await openApp({ driver: await createDriver() });
	await writePost(page, "Half a thought");
	await findText(page, "Your draft is saved").waitFor();

	await page.reload();

	await expect(page.getByLabel("Your post")).toHaveValue("Half a thought");
});

test("a comment's notification opens the post", async ({ openApp }) => {
	const author = await createDriver();
	const post = await author.callApi("POST", "/posts", { text: "Singles or doubles?" });
	const commenterPage = await openApp({
		driver: await createDriver({ display_name: "Rosa Q." }),
		path: `/posts/${post.id}`,
	});
	await fillField(commenterPage, "Add a comment", "Singles on the drives");
	await pressButton(commenterPage, "Send comment");
	await expect(findText(commenterPage, "+2 points")).toBeVisible();

	const authorPage = await openApp({ driver: author });
	await pressButton(authorPage, "Notifications, 2");
	await pressButton(authorPage, /^Rosa Q. commented/);

	await expect(findText(authorPage, "1 comment")).toBeVisible();
});
