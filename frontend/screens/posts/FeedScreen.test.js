import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { PostTags } from "./PostTags";
import { createFakeAdapters } from "../../test/fakeAdapters";
import {
	api,
	createErrorBody,
	createPage,
	createPost,
	renderApp,
} from "../../test/renderApp";

// Each row renders one PostTags, whose calls therefore count the row's renders.
jest.mock("./PostTags", () => ({ PostTags: jest.fn(() => null) }));

const renderFeed = async (options) => {
	api
		.onGet("/posts")
		.reply(200, createPage([createPost("first", 3), createPost("second", 8)]));
	await renderApp(options);
	await screen.findByText("Text of second");
};

test("a like shows before the API answers", async () => {
	api.onPut("/posts/first/like").reply(() => new Promise(() => {}));
	await renderFeed();

	fireEvent.press(screen.getByLabelText("Like, 3 likes"));

	expect(await screen.findByLabelText("Unlike, 4 likes")).toBeVisible();
});

test("a refused like is taken back", async () => {
	api.onPut("/posts/first/like").reply(404, createErrorBody("not_found"));
	await renderFeed();

	fireEvent.press(screen.getByLabelText("Like, 3 likes"));

	await screen.findByText("This is no longer available.");
	expect(await screen.findByLabelText("Like, 3 likes")).toBeVisible();
});

test("a like and an unlike that both fail leave the post unliked", async () => {
	let failLike;
	api
		.onPut("/posts/first/like")
		.reply(() => new Promise((resolve) => (failLike = () => resolve([503]))));
	api.onDelete("/posts/first/like").reply(404, createErrorBody("not_found"));
	await renderFeed();
	fireEvent.press(screen.getByLabelText("Like, 3 likes"));
	fireEvent.press(await screen.findByLabelText("Unlike, 4 likes"));
	await screen.findByLabelText("Like, 3 likes");

	failLike();

	await screen.findByText("This is no longer available.");
	await act(() => jest.advanceTimersByTimeAsync(100));
	expect(screen.getByLabelText("Like, 3 likes")).toBeVisible();
});

test("a like renders only its own row again", async () => {
	api.onPut("/posts/first/like").reply(200, {});
	await renderFeed();
	PostTags.mockClear();

	fireEvent.press(screen.getByLabelText("Like, 3 likes"));

	await screen.findByLabelText("Unlike, 4 likes");
	expect(new Set(PostTags.mock.calls.map(([{ town }]) => town))).toEqual(
		new Set(["first"]),
	);
});

test("a refused post keeps its text and offers Try again", async () => {
	api
		.onPost("/posts")
		.reply(429, createErrorBody("rate_limited", { details: { retryAfterSeconds: 60 } }));
	await renderFeed({ path: "feed" });
	fireEvent.press(screen.getByLabelText("New post"));
	fireEvent.changeText(await screen.findByLabelText("Your post"), "Icy bridge");

	fireEvent.press(screen.getByLabelText("Post"));

	expect(await screen.findByLabelText("Try again")).toBeVisible();
	expect(screen.getByText("Icy bridge")).toBeVisible();
});

test("denied photo access disables attachments", async () => {
	const photos = {
		...createFakeAdapters().photos,
		pick: async () => ({ status: "denied", photos: [] }),
	};
	await renderApp({ path: "compose", adapters: { photos } });

	fireEvent.press(await screen.findByLabelText("Add photos"));

	await waitFor(() => expect(screen.getByLabelText("Add photos")).toBeDisabled());
});
