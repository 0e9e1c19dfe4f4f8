const { randomUUID } = require("node:crypto");

const { findText, openTab, pressButton } = require("../support/controls");
const { createDriver, test } = require("../support/fixtures");
const { createFriend, dismissBadges } = require("../support/friends");
const { captureScreen } = require("../support/screenshots");

// Each has the 40 characters that a display name may have.
const OWN_NAME = "Maximiliana Featherstonehaugh-Villanueva";
const FRIEND_NAME = "Bartholomew Wojciechowski-Vandersloot II";
const UNBROKEN_NAME = "TheNightHaulerOfInterstateEightyWestward";
const POSITION = { lat: 44.08, lng: -103.23 };

test("long names among friends", async ({ openApp }) => {
	const driver = await createDriver({ display_name: OWN_NAME });
	const friend = await createFriend(driver, FRIEND_NAME);
	const requester = await createDriver({ display_name: UNBROKEN_NAME });
	const blocked = await createDriver({ display_name: UNBROKEN_NAME });
	await requester.callApi("POST", "/friends", { driverId: driver.id });
	await driver.callApi("PUT", `/blocks/${blocked.id}`);
	const meetup = await driver.callApi("POST", "/meetups", {
		...POSITION,
		title: "Breakfast before the long pull over the Black Hills",
		placeName: "Pin near Rapid City, SD",
		startsAt: new Date(Date.now() + 2 * 86_400_000).toISOString(),
		inviteeIds: [friend.id],
	});
	await dismissBadges(driver);

	const page = await openApp({ driver, path: "/friends" });
	await captureScreen(page, "long-friends");
	for (const [name, path] of [
		["long-profile", "/profile"],
		["long-driver", `/drivers/${requester.id}`],
		["long-blocked", "/blocked-drivers"],
		["long-meetup-host", `/meetups/${meetup.id}`],
	]) {
		await page.goto(path);
		await captureScreen(page, name);
	}
	await pressButton(page, "Cancel meetup");
	await pressButton(page, "Yes, cancel it");
	await findText(page, "This meetup was cancelled.").waitFor();
	await captureScreen(page, "long-meetup-cancelled");
	await page.goto("/meetups");
	await openTab(page, "Past");
	await captureScreen(page, "meetups-past");
});

test("long names in a chat", async ({ openApp }) => {
	const driver = await createDriver({ display_name: OWN_NAME });
	const friend = await createFriend(driver, FRIEND_NAME);
	const { id } = await driver.callApi("PUT", `/conversations/direct/${friend.id}`);
	const page = await openApp({ driver, path: `/chats/${id}` });
	await findText(page, "Say hello").waitFor();
	await captureScreen(page, "long-chat-empty");

	for (const message of [
		{ body: UNBROKEN_NAME.repeat(3) },
		{ type: "location", body: "Near Rapid City, SD", ...POSITION },
	]) {
		await friend.callApi("POST", `/conversations/${id}/messages`, {
			clientId: randomUUID(),
			...message,
		});
	}
	await findText(page, "Shared position").waitFor();
	await captureScreen(page, "long-chat");
	await findText(page, "Shared position").click();
	await captureScreen(page, "chat-shared-position");
});
