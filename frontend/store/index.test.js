import AsyncStorage from "@react-native-async-storage/async-storage";

import { openAccountStore } from ".";
import { offlineCopySaved } from "./offlineCopies";
import { selectQueuedWrites, writeQueued } from "./writeQueue";

const ITEM = { id: "write-1", kind: "post", payload: { text: "Icy" }, photos: [] };

const queueItem = async (userId) => {
	const { store, persistor } = await openAccountStore(userId);
	store.dispatch(writeQueued(ITEM));
	await persistor.flush();
};
const loadQueue = async (userId) =>
	selectQueuedWrites((await openAccountStore(userId)).store.getState());

const saveCopy = (store, queryKey, json, maxCount) =>
	store.dispatch(
		offlineCopySaved({ entry: { queryKey, queryHash: queryKey.join(), json }, maxCount }),
	);
const listCopyHashes = (store) =>
	store.getState().offlineCopies.entries.map(({ queryHash }) => queryHash);

test("the queue survives a restart", async () => {
	await queueItem("first");

	expect(await loadQueue("first")).toMatchObject([ITEM]);
});

test("another account has its own queue", async () => {
	await queueItem("first");

	expect(await loadQueue("second")).toEqual([]);
});

test("a queue stored as version 1 opens whole", async () => {
	const item = {
		...ITEM,
		status: "pending",
		error: null,
		createdAt: "2027-01-10T12:00:00Z",
	};
	const stored = {
		items: JSON.stringify([item]),
		_persist: '{"version":1,"rehydrated":true}',
	};
	await AsyncStorage.setItem("persist:third/writeQueue", JSON.stringify(stored));

	expect(await loadQueue("third")).toEqual([item]);
});

test("only the latest copies of a group are kept", async () => {
	const { store } = await openAccountStore("fourth");

	["a", "b", "c"].forEach((id) => saveCopy(store, ["posts", "detail", id], "{}", 2));

	expect(listCopyHashes(store)).toEqual(["posts,detail,c", "posts,detail,b"]);
});

test("an oversized copy does not evict the account", async () => {
	const { store } = await openAccountStore("fifth");
	saveCopy(store, ["account", "me"], "{}", 1);

	saveCopy(store, ["trips", "detail"], "x".repeat(2_000_000), 1);

	expect(listCopyHashes(store)).toEqual(["account,me"]);
});
