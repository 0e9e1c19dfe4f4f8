import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { invalidateKeys, useInvalidatingMutation } from "./mutations";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

/** @typedef {import("../services/apiTypes").components["schemas"]} Schemas */

const FETCH_POLL_INTERVAL_MS = 2_000;
const COMMUNITY_KEYS = [
	queryKeys.moderation.all,
	queryKeys.posts.all,
	queryKeys.drivers.all,
	queryKeys.locations.all,
];

const useModerationList = (name, params) =>
	usePagedQuery({
		queryKey: queryKeys.moderation.part(name, params),
		path: `/moderation/${name}`,
		params,
		staleTime: 0,
	});

/** Updates the record with `id`, or creates one. */
const useSaveMutation = (name, driverKey) =>
	useInvalidatingMutation(
		({ id, ...body }) =>
			id
				? httpClient.put(`/moderation/${name}/${id}`, body)
				: httpClient.post(`/moderation/${name}`, body),
		[queryKeys.moderation.all, driverKey],
	);

const useDeleteMutation = (name, driverKey) =>
	useInvalidatingMutation(
		(id) => httpClient.delete(`/moderation/${name}/${id}`),
		[queryKeys.moderation.all, driverKey],
	);

export const useModerationSummaryQuery = () =>
	useQuery({
		queryKey: queryKeys.moderation.part("summary"),
		/** @returns {Promise<Schemas["ModerationSummaryResponse"]>} */
		queryFn: () => httpClient.get("/moderation/summary"),
		staleTime: 0,
	});

export const useReportedTargetsQuery = () => useModerationList("reports");

/** The queue is fetched again after a refusal too: another moderator may have decided first. */
export const useDecisionMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ targetId, action }) =>
			httpClient.post(`/moderation/reports/${targetId}/decision`, { action }),
		onSettled: (_, error) =>
			(!error || error.isRefusal) && invalidateKeys(queryClient, COMMUNITY_KEYS),
	});
};

export const useSuspendedDriversQuery = () => useModerationList("suspensions");

export const useReinstateDriverMutation = () =>
	useInvalidatingMutation(
		(driverId) => httpClient.delete(`/moderation/suspensions/${driverId}`),
		COMMUNITY_KEYS,
	);

export const useModerationLogQuery = () => useModerationList("actions");

export const useHiddenLocationsQuery = () => useModerationList("locations/hidden");

/** Never cached, so that the editor starts from what is stored now. */
export const useManagedLocationQuery = (locationId) =>
	useQuery({
		queryKey: queryKeys.moderation.detail(locationId),
		/** @returns {Promise<Schemas["ManagedLocationResponse"]>} */
		queryFn: () => httpClient.get(`/moderation/locations/${locationId}`),
		enabled: Boolean(locationId),
		gcTime: 0,
	});

export const useSaveLocationMutation = () =>
	useSaveMutation("locations", queryKeys.locations.all);

export const useManagedSourcesQuery = () =>
	useQuery({
		queryKey: queryKeys.moderation.part("news-sources"),
		/** @returns {Promise<Schemas["ManagedNewsSourceResponse"][]>} */
		queryFn: async () => (await httpClient.get("/moderation/news-sources")).items,
		staleTime: 0,
		refetchInterval: (query) =>
			query.state.data?.some((source) => source.active && !source.lastFetchResult) &&
			FETCH_POLL_INTERVAL_MS,
	});

export const useSaveSourceMutation = () =>
	useSaveMutation("news-sources", queryKeys.news.all);

export const useDeleteSourceMutation = () =>
	useDeleteMutation("news-sources", queryKeys.news.all);

export const useJobListingsQuery = (text) => useModerationList("jobs", { q: text });

export const useSaveListingMutation = () => useSaveMutation("jobs", queryKeys.jobs.all);

export const useDeleteListingMutation = () =>
	useDeleteMutation("jobs", queryKeys.jobs.all);
