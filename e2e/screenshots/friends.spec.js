const { fillField, findControl, findText, pressButton } = require("../support/controls");
const {
	createDriver,
	setOffline,
	signInSeededDriver,
	test,
} = require("../support/fixtures");
const { dismissBadges, getFriendCode, showToCamera } = require("../support/friends");
const { pickPhotos } = require("../support/photos");
const { captureScreen } = require("../support/screenshots");

test("friends, nearby and meetups", async ({ openApp }) => {
	const driver = await signInSeededDriver();
	await dismissBadges(driver);
	const page = await openApp({ driver, path: "/friends" });
	await captureScreen(page, "friends");
	await pressButton(page, /request sent/);
	await captureScreen(page, "friends-requests");
	await pressButton(page, "Back");
	await pressButton(page, "My QR");
	await captureScreen(page, "friends-my-code");
	await pressButton(page, "Scan QR");
	await showToCamera(page, "https://example.com/menu");
	await captureScreen(page, "friends-scan-foreign-code");
	await showToCamera(page, getFriendCode(await signInSeededDriver("sample10")));
	await findControl(page, "button", "Add friend").waitFor();
	await captureScreen(page, "friends-scanned");
	await pressButton(page, "Back");

	await findText(page, "Dinner near Effingham").click();
	await captureScreen(page, "meetup");
	await pressButton(page, "Back");
	await pressButton(page, "All meetups");
	await captureScreen(page, "meetups");
	await pressButton(page, "Back");

	await pressButton(page, /^See who’s nearby/);
	await captureScreen(page, "nearby");
	await pressButton(page, "You’re hidden");
	await captureScreen(page, "nearby-privacy");
	await pressButton(page, "Stay hidden");
	await setOffline(page, true);
	await captureScreen(page, "nearby-offline");
	await setOffline(page, false);
	await findText(page, "within 25 miles").waitFor();

	await pressButton(page, "Schedule a meetup");
	await pressButton(page, "Send invitations");
	await captureScreen(page, "meetup-form-errors");
	await fillField(page, "Title", "Breakfast before the scales");
	await pressButton(page, "Drop a pin");
	await page.getByTestId("map").last().click();
	await captureScreen(page, "meetup-pin");
	await pressButton(page, "Use this spot");
	await pressButton(page, "Choose friends");
	await captureScreen(page, "meetup-invitees");
	await pressButton(page, /^Done/);
	await pressButton(page, "Find a stop");
	await captureScreen(page, "meetup-stop-search");
	await pressButton(page, / mi \w+ · /);
	await captureScreen(page, "meetup-form");
});

test("verification and denied permissions", async ({ openApp }) => {
	const driver = await createDriver({ verification: "none" });
	const device = {
		permissions: { camera: "denied", location: "denied", push: "undetermined" },
	};
	const page = await openApp({ driver, path: "/friends", device });
	await captureScreen(page, "friends-unverified");
	await pressButton(page, "Scan QR");
	await captureScreen(page, "friends-camera-denied");
	await pressButton(page, "Back");
	await pressButton(page, /^See who’s nearby/);
	await captureScreen(page, "nearby-location-denied");
	await pressButton(page, "Back");
	await pressButton(page, /^Schedule a meetup/);
	await captureScreen(page, "verification-gate");
	await pressButton(page, "Verify my license");
	await captureScreen(page, "verification");
	await pickPhotos(page, "Choose photo");
	await captureScreen(page, "verification-photo");
	await pressButton(page, "Send for review");
	await findText(page, "Turn on notifications?").waitFor();
	await captureScreen(page, "verification-pending");
	await page.goto("/add-friend/damaged");
	await findText(page, "No driver found").waitFor();
	await captureScreen(page, "friends-damaged-link");
});

test("verification outcomes", async ({ openApp }) => {
	for (const verification of ["rejected", "verified"]) {
		const page = await openApp({
			driver: await createDriver({ verification }),
			path: "/verification",
		});
		await captureScreen(page, `verification-${verification}`);
	}
});

test("verification queue", async ({ openApp }) => {
	const driver = await signInSeededDriver("moderator");
	const page = await openApp({ driver, path: "/moderation/verifications" });
	await captureScreen(page, "verification-queue");
	await pressButton(page, "Reject Jordan B.");
	await pressButton(page, "Expired");
	await captureScreen(page, "verification-rejection");
});
