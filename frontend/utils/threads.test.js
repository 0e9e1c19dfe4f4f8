import {
	addLiveMessage,
	addMissedMessages,
	addOlderPage,
	createThread,
	trimThread,
} from "./threads";

const createMessages = (...sequences) =>
	sequences.map((sequence) => ({ id: `id-${sequence}`, sequence }));
const createPage = (...sequences) => ({
	items: createMessages(...sequences),
	nextCursor: "older",
});
const addLive = (thread, ...sequences) =>
	createMessages(...sequences).reduce(addLiveMessage, thread);
const listSequences = (thread) => thread.messages.map(({ sequence }) => sequence);

const THREAD = createThread(createPage(4, 5));

test("keeps repeated and reordered messages once, in order", () => {
	expect(listSequences(addLive(THREAD, 7, 6, 7, 5))).toEqual([4, 5, 6, 7]);
});

test("stays synced at the last message before a gap", () => {
	expect(addLive(THREAD, 6, 9).synced).toEqual({ id: "id-6", sequence: 6 });
});

test("a catch-up closes a gap that hidden messages left", () => {
	expect(addMissedMessages(addLive(THREAD, 9), createMessages(9)).synced.sequence).toBe(
		9,
	);
});

test("a catch-up does not skip a gap that opened while it ran", () => {
	expect(
		addMissedMessages(addLive(THREAD, 9), createMessages(6, 7)).synced.sequence,
	).toBe(7);
});

test("a reload keeps a message that arrived while it ran", () => {
	expect(listSequences(createThread(createPage(20, 21), addLive(THREAD, 22)))).toEqual([
		20, 21, 22,
	]);
});

test("an older page goes in front", () => {
	expect(listSequences(addOlderPage(THREAD, createPage(2, 3)))).toEqual([2, 3, 4, 5]);
});

test("a trimmed thread has to be reloaded", () => {
	expect(trimThread(THREAD, 1)).toEqual({
		messages: createMessages(5),
		olderCursor: null,
		synced: null,
	});
});
