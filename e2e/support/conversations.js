const { randomUUID } = require("node:crypto");

const { fillField, pressButton } = require("./controls");
const { createDriver } = require("./fixtures");
const { createFriend } = require("./friends");

/** Two new friends and their direct conversation. `postMessage(sender, body)` uses the API. */
const createChat = async () => {
	const abe = await createDriver({ display_name: "Abe Hauler" });
	const bea = await createFriend(abe, "Bea Roller");
	const { id } = await abe.callApi("PUT", `/conversations/direct/${bea.id}`);
	const postMessage = (sender, body) =>
		sender.callApi("POST", `/conversations/${id}/messages`, {
			clientId: randomUUID(),
			body,
		});
	return { abe, bea, id, path: `/chats/${id}`, postMessage };
};

const sendText = async (page, text) => {
	await fillField(page, "Message", text);
	await pressButton(page, "Send");
};

/** The texts that match `pattern`, oldest first. The inverted list has the newest first. */
const listMessageTexts = async (page, pattern) =>
	(await page.getByRole("log").getByText(pattern).allTextContents()).reverse();

module.exports = { createChat, listMessageTexts, sendText };
