// Writes that wait on the phone until the API has them. writeQueueRunner.js sends them.
import { randomUUID } from "expo-crypto";
import { useCallback, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useAdapters } from "../context/AdaptersContext";
import {
	selectQueuedWrites,
	writeQueued,
	writeRemoved,
	writeRetried,
} from "../store/writeQueue";

const definitionsByKind = new Map();

/**
 * Declares a kind of write, at module level. Queued items are stored, so a released `kind` and the
 * shape of its payload change only with a migration (store/index.js).
 *
 * kind          a unique name
 * label         the driver's word for it: "Post", "Fuel price"
 * describe      (payload) => a line of its content, for the list of unsent items
 * photoPurpose  the purpose of its photos, which are uploaded first
 * send          (payload, { id, config, photoIds }) => the response. `config` is for httpClient and
 *               carries the Idempotency-Key. It rejects with ApiError.
 * onSent        (queryClient, response, payload) updates the cache just before the item is removed.
 *               It must not wait for the network.
 */
export const defineQueuedWrite = (definition) => {
	definitionsByKind.set(definition.kind, definition);
	return definition;
};

export const getWriteDefinition = (item) => definitionsByKind.get(item.kind);

/** Returns a function of (payload, localPhotos) that queues the write and returns its id. */
export const useEnqueueWrite = ({ kind }) => {
	const dispatch = useDispatch();
	return useCallback(
		(payload, photos = []) => {
			const id = randomUUID();
			dispatch(
				writeQueued({ id, kind, payload, photos, createdAt: new Date().toISOString() }),
			);
			return id;
		},
		[dispatch, kind],
	);
};

/** The pending and failed items of one definition, or of all, oldest first. */
export const useQueuedWrites = (definition) => {
	const items = useSelector(selectQueuedWrites);
	return useMemo(
		() => (definition ? items.filter(({ kind }) => kind === definition.kind) : items),
		[items, definition],
	);
};

export const useQueuedWriteActions = (item) => {
	const dispatch = useDispatch();
	const { photos } = useAdapters();
	return {
		retryWrite: () => dispatch(writeRetried(item.id)),
		discardWrite: () => {
			dispatch(writeRemoved(item.id));
			item.photos.forEach(photos.remove);
		},
	};
};
