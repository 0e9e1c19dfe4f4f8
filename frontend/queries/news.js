import { useQuery } from "@tanstack/react-query";

import { keepOffline } from "./offlineCopies";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

/** @typedef {import("../services/apiTypes").components["schemas"]} Schemas */

const OFFLINE_FILTER_COUNT = 10;

export const useArticlesQuery = (sourceId) =>
	usePagedQuery({
		queryKey: queryKeys.news.list({ sourceId }),
		path: "/articles",
		params: { sourceId },
		...keepOffline(OFFLINE_FILTER_COUNT),
	});

export const useNewsSourcesQuery = () =>
	useQuery({
		queryKey: queryKeys.news.part("sources"),
		/** @returns {Promise<Schemas["NewsSourceResponse"][]>} */
		queryFn: async () => (await httpClient.get("/news-sources")).items,
		...keepOffline(),
	});
