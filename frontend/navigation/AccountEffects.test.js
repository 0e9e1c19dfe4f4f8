import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeAdapters } from "../test/fakeAdapters";
import {
	ACCOUNT,
	api,
	createErrorBody,
	createPage,
	createPost,
	renderApp,
} from "../test/renderApp";
import { serverSocket } from "../test/socketMock";

const VISIBLE_ACCOUNT = { ...ACCOUNT, nearbyVisible: true };

const createPush = (overrides) => ({ ...createFakeAdapters().push, ...overrides });
const tapPush = (adapters, path) =>
	act(async () => adapters.push.subscribeToTaps.mock.lastCall[0]({ path }));
const listBodies = (method, url) =>
	api.history[method]
		.filter((request) => request.url === url)
		.map(({ data }) => JSON.parse(data));

test("sends only the grid cell of a visible driver", async () => {
	await renderApp({ account: VISIBLE_ACCOUNT });

	await waitFor(() =>
		expect(listBodies("put", "/me/position")).toEqual([{ lat: 39.1328125, lng: -88.55 }]),
	);
});

test("turns Nearby off when location is denied", async () => {
	const position = { getCurrentPosition: async () => ({ status: "denied" }) };

	await renderApp({ account: VISIBLE_ACCOUNT, adapters: { position } });

	await waitFor(() =>
		expect(listBodies("patch", "/me")).toEqual([{ nearbyVisible: false }]),
	);
});

test("registers the push token without asking when permission exists", async () => {
	const push = createPush({ getPermissionStatus: jest.fn(async () => "granted") });

	await renderApp({ adapters: { push } });

	await waitFor(() =>
		expect(listBodies("put", "/me/push-token")[0]).toEqual({
			platform: "ios",
			token: "push-token",
		}),
	);
	expect(push.getPermissionStatus).not.toHaveBeenCalledWith({ shouldAsk: true });
});

test("opens the screen of the push that started the app", async () => {
	api.onGet("/meetups").reply(200, createPage([]));
	const subscribeToTaps = (onTap) => {
		onTap({ path: "/meetups" });
		return () => {};
	};

	await renderApp({ adapters: { push: createPush({ subscribeToTaps }) } });

	expect(await screen.findByText("Nothing planned")).toBeVisible();
});

test("opens Notifications for a push with an unknown path", async () => {
	const { adapters } = await renderApp();

	await tapPush(adapters, "/newer-feature");

	expect(await screen.findByRole("heading", { name: "Notifications" })).toBeVisible();
});

test("a push for another post does not take over the typed comment", async () => {
	api.onGet(/^\/posts\/\w+$/).reply(({ url }) => [200, createPost(url.split("/")[2])]);
	const { adapters } = await renderApp({ path: "posts/first" });
	fireEvent.changeText(await screen.findByLabelText("Add a comment"), "For the first");

	await tapPush(adapters, "/posts/second");

	await screen.findByText("Text of second");
	expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue("");
});

test("invalidates the phone's push token when the session ends", async () => {
	const { adapters } = await renderApp();
	api.onGet("/me").reply(401, createErrorBody("unauthenticated"));

	await act(async () => serverSocket.accept());

	await waitFor(() => expect(adapters.push.unregister).toHaveBeenCalledTimes(1));
});
