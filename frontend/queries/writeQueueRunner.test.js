import { onlineManager } from "@tanstack/react-query";
import AxiosMockAdapter from "axios-mock-adapter";

import { ApiError, httpClient } from "../services/httpClient";
import { openAccountStore } from "../store";
import { defineQueuedWrite } from "./writeQueue";
import { startWriteQueueRunner } from "./writeQueueRunner";
import {
	selectQueuedWrites,
	writeQueued,
	writeRemoved,
	writeRetried,
} from "../store/writeQueue";
import { createFakeAdapters } from "../test/fakeAdapters";

const send = jest.fn();
const onFailed = jest.fn();
defineQueuedWrite({ kind: "note", label: "Note", photoPurpose: "post", send });

const api = new AxiosMockAdapter(httpClient);
const createError = (status) => new ApiError({ code: "some_code", status });

let store;
let stopRunner;

beforeEach(async () => {
	({ store } = await openAccountStore("driver-1"));
	jest.useFakeTimers();
	send.mockReset();
	onFailed.mockReset();
	api.reset();
	stopRunner = startWriteQueueRunner({
		store,
		adapters: createFakeAdapters(),
		onSent: () => {},
		onFailed,
	});
});

afterEach(async () => {
	stopRunner();
	await jest.runOnlyPendingTimersAsync();
	jest.useRealTimers();
	await new Promise((resolve) => setTimeout(resolve, 10));
});

const enqueueNotes = async (ids, photos = []) => {
	ids.forEach((id) =>
		store.dispatch(writeQueued({ id, kind: "note", payload: id, photos })),
	);
	await jest.advanceTimersByTimeAsync(10);
};
const listSentIds = () => send.mock.calls.map(([payload]) => payload);
const listStatuses = () =>
	selectQueuedWrites(store.getState()).map(({ status }) => status);

test("holds writes while offline and sends them in order on reconnect", async () => {
	onlineManager.setOnline(false);
	await enqueueNotes(["a", "b"]);
	expect(listSentIds()).toEqual([]);

	onlineManager.setOnline(true);
	await jest.advanceTimersByTimeAsync(10);

	expect(listSentIds()).toEqual(["a", "b"]);
});

test("retries with the same idempotency key before it sends the next write", async () => {
	send.mockRejectedValueOnce(createError(undefined));

	await enqueueNotes(["a", "b"]);
	await jest.advanceTimersByTimeAsync(1_000);

	const keys = send.mock.calls.map(([, { config }]) => config.headers["Idempotency-Key"]);
	expect(keys).toEqual(["a", "a", "b"]);
});

test("marks a refused write failed and goes on", async () => {
	send.mockRejectedValueOnce(createError(422));

	await enqueueNotes(["a", "b"]);

	expect([listSentIds(), listStatuses()]).toEqual([["a", "b"], ["failed"]]);
});

test("reports no failure for a write that was discarded while it was sent", async () => {
	send.mockImplementation(async () => {
		store.dispatch(writeRemoved("a"));
		throw createError(422);
	});

	await enqueueNotes(["a"]);

	expect(onFailed).not.toHaveBeenCalled();
});

test("sends a failed write again on request", async () => {
	send.mockRejectedValueOnce(createError(429));
	await enqueueNotes(["a"]);

	store.dispatch(writeRetried("a"));
	await jest.advanceTimersByTimeAsync(10);

	expect(listStatuses()).toEqual([]);
});

test.each([401, 503])(
	"keeps a write pending through any number of %i answers",
	async (status) => {
		send.mockRejectedValue(createError(status));

		await enqueueNotes(["a"]);
		await jest.advanceTimersByTimeAsync(600_000);

		expect(listStatuses()).toEqual(["pending"]);
	},
);

test("fails a write that keeps causing server errors", async () => {
	send.mockRejectedValue(createError(500));

	await enqueueNotes(["a"]);
	await jest.advanceTimersByTimeAsync(60_000);

	expect(listStatuses()).toEqual(["failed"]);
});

test("uploads a photo once across retries", async () => {
	api.onPost("/photos").reply(201, { id: "photo-1" });
	send.mockRejectedValueOnce(createError(503));

	await enqueueNotes(["a"], [{ name: "photo.jpg" }]);
	await jest.advanceTimersByTimeAsync(1_000);

	expect([api.history.post.length, send.mock.lastCall[1].photoIds]).toEqual([
		1,
		["photo-1"],
	]);
});
