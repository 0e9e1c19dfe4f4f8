import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
	ACCOUNT,
	api,
	createErrorBody,
	createPage,
	renderApp,
} from "../../test/renderApp";
import { serverSocket } from "../../test/socketMock";

const MESSAGES_PATH = "/conversations/chat-1/messages";
const PEER = { id: "driver-2", displayName: "Marisol O.", homeState: "WY" };
const CONVERSATION = {
	id: "chat-1",
	type: "direct",
	name: null,
	peer: PEER,
	canSend: true,
	members: [ACCOUNT, PEER].map((driver) => ({
		driver,
		joinedSequence: 0,
		lastReadSequence: 0,
	})),
};

const createMessage = (sequence) => ({
	id: `message-${sequence}`,
	clientId: `client-${sequence}`,
	conversationId: "chat-1",
	sequence,
	senderId: PEER.id,
	type: "text",
	body: `Mile ${sequence}`,
	sentAt: "2027-01-10T12:00:00Z",
});

/** Returns the server's messages, which a test can extend. */
const openConversation = async () => {
	const messages = [createMessage(1)];
	api.onGet("/conversations/chat-1").reply(200, CONVERSATION);
	api
		.onGet(MESSAGES_PATH)
		.reply(({ params }) => [
			200,
			createPage(
				messages.slice(messages.findIndex(({ id }) => id === params?.after) + 1),
			),
		]);
	serverSocket.handleEvent.mockReset().mockReturnValue({ data: null });
	await renderApp({ path: "chats/chat-1" });
	await act(async () => serverSocket.accept());
	await screen.findByText("Mile 1");
	return messages;
};

const sendText = (text) => {
	fireEvent.changeText(screen.getByLabelText("Message"), text);
	fireEvent.press(screen.getByRole("button", { name: "Send" }));
};

test("a gap in the numbering fetches what is missing", async () => {
	const messages = await openConversation();
	messages.push(createMessage(2), createMessage(3));

	await act(async () => serverSocket.emit("message.new", messages[2]));

	expect(await screen.findByText("Mile 2")).toBeVisible();
});

test("a message seen just before leaving is marked as read", async () => {
	await openConversation();
	await act(async () => serverSocket.emit("message.new", createMessage(2)));
	await screen.findByText("Mile 2");

	fireEvent.press(screen.getByRole("button", { name: "Back" }));

	await waitFor(() =>
		expect(serverSocket.handleEvent).toHaveBeenCalledWith("read.receipt", {
			conversationId: "chat-1",
			sequence: 2,
		}),
	);
});

test("a message that the API no longer shows is gone when the chat is reopened", async () => {
	const messages = await openConversation();
	await act(async () => serverSocket.emit("message.new", createMessage(2)));
	await screen.findByText("Mile 2");
	fireEvent.press(screen.getByRole("button", { name: "Back" }));
	await act(() => jest.advanceTimersByTimeAsync(1_000));
	screen.unmount();
	messages[0].body = "Reloaded";

	await renderApp({ path: "chats/chat-1" });

	await screen.findByText("Reloaded");
	expect(screen.queryByText("Mile 2")).toBeNull();
});

test("an unacknowledged message is repeated over HTTP with the same client id", async () => {
	await openConversation();
	serverSocket.handleEvent.mockImplementation((name) =>
		name === "message.send" ? Promise.reject(new Error("timed out")) : { data: null },
	);

	sendText("Hello");

	await waitFor(() => expect(api.history.post).toHaveLength(1));
	const [, { clientId }] = serverSocket.handleEvent.mock.calls.find(
		([name]) => name === "message.send",
	);
	expect(JSON.parse(api.history.post[0].data).clientId).toBe(clientId);
});

test("a refused message keeps its text and shows the reason", async () => {
	await openConversation();
	serverSocket.handleEvent.mockReturnValue({
		error: createErrorBody("not_a_friend", { status: 403 }),
	});

	sendText("Hello");

	expect(
		await screen.findByText("That only works with drivers who are your friends."),
	).toBeVisible();
	expect(screen.getByText("Hello")).toBeVisible();
});

test("a message over the limit cannot be sent", async () => {
	await openConversation();

	fireEvent.changeText(screen.getByLabelText("Message"), "🚛".repeat(2001));

	expect(screen.getByText("Too long by 1 character.")).toBeVisible();
	expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});
