// Copies chosen queries to the persisted store, and restores them before the first render.
import { offlineCopyRemoved, offlineCopySaved } from "../store/offlineCopies";

/**
 * Query options that keep the result for offline use. Of the queries whose keys share the first
 * two elements, the latest `maxCount` are kept. A paged query keeps its first page.
 */
export const keepOffline = (maxCount = 1) => ({
	gcTime: Infinity,
	meta: { offlineCopyCount: maxCount },
});

const trimToFirstPage = (data) =>
	data?.pages
		? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
		: data;

export const restoreOfflineCopies = (queryClient, store) => {
	for (const { queryKey, json, updatedAt } of store.getState().offlineCopies.entries) {
		const query = queryClient
			.getQueryCache()
			.build(
				queryClient,
				queryClient.defaultQueryOptions({ queryKey, gcTime: Infinity }),
			);
		query.setData(JSON.parse(json), { updatedAt, manual: true });
		// The copy is shown at once, and fetched again when a screen first uses it.
		query.invalidate();
	}
};

/** Returns a function that stops saving. */
export const saveOfflineCopies = (queryClient, store) =>
	queryClient.getQueryCache().subscribe(({ type, action, query }) => {
		const maxCount = query.meta?.offlineCopyCount;
		if (!maxCount) {
			return;
		}
		const { queryKey, queryHash, state } = query;
		if (type === "removed" || (action?.type === "error" && state.error?.status === 404)) {
			store.dispatch(offlineCopyRemoved(queryHash));
		} else if (action?.type === "success" || (type === "added" && state.data)) {
			const json = JSON.stringify(trimToFirstPage(state.data));
			const entry = { queryKey, queryHash, json, updatedAt: state.dataUpdatedAt };
			store.dispatch(offlineCopySaved({ entry, maxCount }));
		}
	});
