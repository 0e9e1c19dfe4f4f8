const { fillField, findControl, findText, pressButton } = require("./support/controls");
const { createChat, listMessageTexts, sendText } = require("./support/conversations");
const { expect, setOffline, test } = require("./support/fixtures");
const { createFriend, listPushes } = require("./support/friends");
const { createLocation, reportAsOtherDriver } = require("./support/locations");
const { pickPhotos } = require("./support/photos");

test("acceptance check 3: friends exchange every message type", async ({ openApp }) => {
	const position = { lat: 44.0805, lng: -103.231 };
	const stop = await createLocation({ name: "Badlands Chat Stop", ...position });
	await reportAsOtherDriver(stop, { kind: "parking", level: "few" });
	const { abe, bea, path } = await createChat();
	const abePage = await openApp({ driver: abe, path, device: { position } });
	const beaPage = await openApp({ driver: bea, path });
	await findText(beaPage, "Say hello").waitFor();

	await sendText(abePage, "Where are you parking?");
	await expect(findText(beaPage, "Where are you parking?")).toBeVisible();
	await expect(findText(abePage, /^Read \d/)).toBeVisible();

	await fillField(beaPage, "Message", "Look");
	await expect(findText(abePage, "typing…")).toBeVisible();
	await pressButton(beaPage, "Attach");
	await pickPhotos(beaPage, "Photos");
	await expect(findControl(abePage, "button", "Open photo")).toBeVisible();

	await pressButton(abePage, "Attach");
	await pressButton(abePage, "My position");
	await pressButton(abePage, "Share my position");
	await expect(findText(beaPage, "Near Rapid City, SD")).toBeVisible();

	await pressButton(abePage, "Attach");
	await pressButton(abePage, /^A stop/);
	await pressButton(abePage, /^Badlands Chat Stop/);
	await expect(findText(beaPage, "Badlands Chat Stop")).toBeVisible();
	await expect(findText(beaPage, "Few spots")).toBeVisible();
});

test("messages missed while disconnected appear once, in order", async ({ openApp }) => {
	const { abe, bea, path, postMessage } = await createChat();
	await postMessage(abe, "Mile 0");
	const page = await openApp({ driver: bea, path });
	await findText(page, "Mile 0").waitFor();
	await setOffline(page, true);
	await findText(page, "You’re offline.").waitFor();

	for (const body of ["Mile 1", "Mile 2", "Mile 3"]) {
		await postMessage(abe, body);
	}
	await setOffline(page, false);
	await postMessage(abe, "Mile 4");

	await expect
		.poll(() => listMessageTexts(page, /^Mile/))
		.toEqual(["Mile 0", "Mile 1", "Mile 2", "Mile 3", "Mile 4"]);
});

test("a message written offline waits and is sent once", async ({ openApp }) => {
	const { abe, bea, id, path } = await createChat();
	const page = await openApp({ driver: abe, path });
	await findText(page, "Say hello").waitFor();
	await setOffline(page, true);

	await sendText(page, "No bars out here");
	await expect(findText(page, "Waiting to send")).toBeVisible();
	await setOffline(page, false);

	await expect(findText(page, /^Sent \d/)).toBeVisible();
	expect((await bea.callApi("GET", `/conversations/${id}/messages`)).items).toHaveLength(
		1,
	);
	await expect.poll(() => listPushes(bea, path)).toHaveLength(1);
});

test("the header counts unread messages until they are read", async ({ openApp }) => {
	const { abe, bea, postMessage } = await createChat();
	const page = await openApp({ driver: bea, path: "/friends" });

	await postMessage(abe, "One");
	await postMessage(abe, "Two");
	await pressButton(page, "Chats, 2");
	await pressButton(page, "Abe Hauler · 2 unread · Two");
	await findText(page, "One").waitFor();
	await pressButton(page, "Back");

	await expect(findControl(page, "button", "Abe Hauler · Two")).toBeVisible();
});

test("scrolling up loads the history", async ({ openApp }) => {
	const { abe, bea, path, postMessage } = await createChat();
	for (let number = 1; number <= 70; number++) {
		await postMessage(abe, `Exit ${number}`);
	}
	const page = await openApp({ driver: bea, path });

	await expect(async () => {
		await page.getByRole("log").evaluate((list) => (list.scrollTop = list.scrollHeight));
		await expect(findText(page, /^Exit 1$/)).toBeVisible({ timeout: 500 });
	}).toPass({ timeout: 30_000 });
});

test("a driver creates a group, adds a friend and leaves", async ({ openApp }) => {
	const { abe } = await createChat();
	const cal = await createFriend(abe, "Cal Latecomer");
	const page = await openApp({ driver: abe, path: "/chats" });

	await pressButton(page, "New chat");
	await pressButton(page, "New group");
	await fillField(page, "Group name", "Reefer crew");
	await pressButton(page, "Choose friends");
	await findControl(page, "checkbox", "Bea Roller").click();
	await pressButton(page, "Done (1)");
	await pressButton(page, "Create group");
	await findText(page, "2 members").click();
	await pressButton(page, /^Add friends/);
	await findControl(page, "checkbox", "Cal Latecomer").click();
	await pressButton(page, "Done (1)");
	await findText(page, "3 members").waitFor();
	await pressButton(page, "Leave group");
	await pressButton(page, "Yes, leave");

	await expect(findText(page, "No chats yet")).toBeVisible();
	expect((await cal.callApi("GET", "/conversations")).items[0].name).toBe("Reefer crew");
});
