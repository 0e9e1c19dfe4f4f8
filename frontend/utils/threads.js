// A thread is the phone's copy of one conversation: { messages, olderCursor, synced }.
// `messages` ascend by sequence. `synced` is { id, sequence } of the message up to which none is
// missing, or null when the latest page has to be loaded.

const mergeMessages = (...lists) =>
	[...new Map(lists.flat().map((message) => [message.id, message])).values()].sort(
		(first, second) => first.sequence - second.sequence,
	);

/** Moves `synced` from the later of itself and `lastFetched` across consecutive numbers. */
const advanceSynced = (thread, lastFetched) => {
	let synced =
		lastFetched?.sequence > (thread.synced?.sequence ?? 0) ? lastFetched : thread.synced;
	for (const message of thread.messages) {
		if (synced && message.sequence === synced.sequence + 1) {
			synced = message;
		}
	}
	return { ...thread, synced: synced && { id: synced.id, sequence: synced.sequence } };
};

/** Starts over from the latest `page`. Of `previous`, only messages newer than the page stay. */
export const createThread = (page, previous) => {
	const lastFetched = page.items.at(-1);
	const newerMessages = (previous?.messages ?? []).filter(
		({ sequence }) => lastFetched && sequence > lastFetched.sequence,
	);
	const messages = mergeMessages(page.items, newerMessages);
	return advanceSynced(
		{ messages, olderCursor: page.nextCursor, synced: null },
		lastFetched,
	);
};

/** `messages` are all that the API had after `thread.synced`. */
export const addMissedMessages = (thread, messages) =>
	advanceSynced(
		{ ...thread, messages: mergeMessages(thread.messages, messages) },
		messages.at(-1),
	);

export const addLiveMessage = (thread, message) =>
	advanceSynced({ ...thread, messages: mergeMessages(thread.messages, [message]) });

export const addOlderPage = (thread, page) => ({
	...thread,
	messages: mergeMessages(page.items, thread.messages),
	olderCursor: page.nextCursor,
});

export const isSyncedThrough = (thread, sequence) => thread?.synced?.sequence >= sequence;

/**
 * For a closed conversation. Its next opening reloads the latest page, since a catch-up would
 * keep the messages of a driver who has since blocked this one or deleted the account.
 */
export const trimThread = (thread, maxCount) => ({
	messages: thread.messages.slice(-maxCount),
	olderCursor: null,
	synced: null,
});
