const { findText, pressButton } = require("../support/controls");
const { sendText } = require("../support/conversations");
const {
	createDriver,
	setOffline,
	signInSeededDriver,
	test,
} = require("../support/fixtures");
const { dismissBadges } = require("../support/friends");
const { captureScreen } = require("../support/screenshots");

test("chats", async ({ openApp }) => {
	const driver = await signInSeededDriver();
	await dismissBadges(driver);
	const page = await openApp({ driver, path: "/chats" });
	await captureScreen(page, "chats");
	await pressButton(page, "New chat");
	await captureScreen(page, "chat-new");
	await pressButton(page, "New group");
	await captureScreen(page, "chat-new-group");
	await pressButton(page, "Back");

	await pressButton(page, /^I-70 night crew/);
	await captureScreen(page, "chat-group");
	await findText(page, "4 members").click();
	await captureScreen(page, "chat-group-details");
	await pressButton(page, "Back");
	await pressButton(page, "Back");

	await pressButton(page, /^Marisol O/);
	await captureScreen(page, "chat");
	await pressButton(page, "Attach");
	await captureScreen(page, "chat-attachments");
	await page.keyboard.press("Escape");
	await pressButton(page, "Chat options");
	await captureScreen(page, "chat-options");
	await page.keyboard.press("Escape");
	await setOffline(page, true);
	await findText(page, "You’re offline.").waitFor();
	await sendText(page, "Back row, by the light pole.");
	await captureScreen(page, "chat-offline");
});

test("no chats", async ({ openApp }) => {
	await captureScreen(
		await openApp({ driver: await createDriver(), path: "/chats" }),
		"chats-empty",
	);
});
