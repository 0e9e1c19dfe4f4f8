import { onlineManager } from "@tanstack/react-query";

import { uploadPhoto } from "./photos";
import { getWriteDefinition } from "./writeQueue";
import {
	photoUploaded,
	selectQueuedWrites,
	writeFailed,
	writeRemoved,
} from "../store/writeQueue";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
// After this many answers of 500 the item is marked failed, so that it cannot hold up the rest.
const MAX_SERVER_ERROR_COUNT = 5;

/** 401 keeps an item pending, because it can be sent when its account signs in again. */
const isPermanentFailure = (error) =>
	error.name !== "ApiError" || (error.isRefusal && error.status !== 401);

/**
 * Sends the store's pending writes one at a time, in order, whenever the app is online.
 * Returns a function that stops it and cancels the request under way.
 */
export const startWriteQueueRunner = ({
	store,
	queryClient,
	adapters,
	onSent,
	onFailed,
}) => {
	const abortController = new AbortController();
	const { signal } = abortController;
	let isSending = false;
	let retryTimer = null;
	let retryCount = 0;
	let serverErrorCount = 0;

	const uploadPhotos = async (item, purpose) => {
		const photoIds = [];
		for (const photo of item.photos) {
			const uploadedId =
				photo.uploadedId ??
				(await uploadPhoto(adapters.photos, photo, { purpose, signal })).id;
			store.dispatch(photoUploaded({ id: item.id, photoName: photo.name, uploadedId }));
			photoIds.push(uploadedId);
		}
		return photoIds;
	};

	const isQueued = (item) =>
		selectQueuedWrites(store.getState()).some(({ id }) => id === item.id);

	const sendItem = async (item) => {
		const definition = getWriteDefinition(item);
		const photoIds = await uploadPhotos(item, definition.photoPurpose);
		if (signal.aborted || !isQueued(item)) {
			return;
		}
		const config = { signal, headers: { "Idempotency-Key": item.id } };
		const response = await definition.send(item.payload, {
			id: item.id,
			config,
			photoIds,
		});
		definition.onSent?.(queryClient, response, item.payload);
		store.dispatch(writeRemoved(item.id));
		item.photos.forEach(adapters.photos.remove);
		onSent(item, response);
	};

	/** Returns whether the item is to be sent again. */
	const handleFailure = (item, error) => {
		if (error.name !== "ApiError") {
			adapters.crashReporter.recordError(error);
		}
		serverErrorCount += error.status === 500 ? 1 : 0;
		if (!isPermanentFailure(error) && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
			return true;
		}
		store.dispatch(
			writeFailed({ id: item.id, error: { code: error.code, details: error.details } }),
		);
		onFailed(item, error);
		return false;
	};

	const sendNextItem = async () => {
		const item = selectQueuedWrites(store.getState()).find(
			({ status }) => status === "pending",
		);
		if (!item || isSending || retryTimer || signal.aborted || !onlineManager.isOnline()) {
			return;
		}
		isSending = true;
		const shouldRetry = await sendItem(item).then(
			() => false,
			(error) => !signal.aborted && isQueued(item) && handleFailure(item, error),
		);
		isSending = false;
		if (shouldRetry) {
			const delayMs = Math.min(
				MAX_RETRY_DELAY_MS,
				FIRST_RETRY_DELAY_MS * 2 ** retryCount++,
			);
			retryTimer = setTimeout(resumeSending, delayMs);
		} else {
			retryCount = 0;
			serverErrorCount = 0;
			sendNextItem();
		}
	};

	const resumeSending = () => {
		clearTimeout(retryTimer);
		retryTimer = null;
		sendNextItem();
	};

	const unsubscribeFromStore = store.subscribe(sendNextItem);
	const unsubscribeFromConnectivity = onlineManager.subscribe(resumeSending);
	sendNextItem();

	return () => {
		abortController.abort();
		clearTimeout(retryTimer);
		unsubscribeFromStore();
		unsubscribeFromConnectivity();
	};
};
