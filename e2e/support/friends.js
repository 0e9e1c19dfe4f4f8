const { callApi, createDriver } = require("./fixtures");

/** A new driver who is a friend of `driver`. */
const createFriend = async (driver, displayName) => {
	const friend = await createDriver({ display_name: displayName });
	await driver.callApi("POST", "/friends", { driverId: friend.id });
	await friend.callApi("POST", `/friends/${driver.id}/accept`);
	// The first friend's badge would otherwise open over the screen under test.
	await Promise.all([driver, friend].map(dismissBadges));
	return friend;
};

const dismissBadges = async (driver) => {
	const { items } = await driver.callApi("GET", "/badges");
	for (const badge of items.filter(({ isNew }) => isNew)) {
		await driver.callApi("PUT", `/badges/${badge.id}/celebration`);
	}
};

const getFriendCode = (driver) => `haulpost://add-friend/${driver.id}`;

/** Holds `text` in front of the preview's camera. */
const showToCamera = (page, text) =>
	page.evaluate((scannedText) => (window.haulpostDevice.scannedText = scannedText), text);

const listPushes = async (driver, pathPrefix) =>
	(await callApi("GET", "/dev/outboxes/pushes")).filter(
		({ userId, data }) => userId === driver.id && data.path.startsWith(pathPrefix),
	);

module.exports = { createFriend, dismissBadges, getFriendCode, listPushes, showToCamera };
