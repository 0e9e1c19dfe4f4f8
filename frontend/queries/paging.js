import { useInfiniteQuery } from "@tanstack/react-query";

import { httpClient } from "../services/httpClient";

const flattenPages = (data) => data.pages.flatMap((page) => page.items);

/** A list endpoint with `nextCursor`, for PagedList. `data` is the items of all loaded pages. */
export const usePagedQuery = ({ path, params, ...options }) =>
	useInfiniteQuery({
		queryFn: ({ pageParam, signal }) =>
			httpClient.get(path, { params: { ...params, cursor: pageParam }, signal }),
		initialPageParam: null,
		getNextPageParam: (page) => page.nextCursor,
		select: flattenPages,
		...options,
	});

/** Applies `transform(items)` to each page of every paged query under `queryKey`. */
export const updatePagedItems = (queryClient, queryKey, transform) =>
	queryClient.setQueriesData({ queryKey }, (data) =>
		data?.pages
			? {
					...data,
					pages: data.pages.map((page, index) => ({
						...page,
						items: transform(page.items, index),
					})),
				}
			: undefined,
	);
