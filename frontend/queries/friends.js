import {
	keepPreviousData,
	useMutation,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";

import { removeMessagesOfSender } from "./messages";
import { invalidateKeys, useInvalidatingMutation } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

/** Everything that a friendship or a block can change. */
export const FRIENDSHIP_KEYS = [
	queryKeys.friends.all,
	queryKeys.nearby.all,
	queryKeys.conversations.all,
	queryKeys.meetups.all,
	queryKeys.drivers.all,
	queryKeys.posts.all,
	queryKeys.points.all,
	queryKeys.notifications.all,
];

const ALL_FRIENDS = {
	queryKey: queryKeys.friends.list(),
	path: "/friends",
	...keepOffline(),
};
const selectTotalCount = ({ pages }) => pages[0].totalCount;

const getRequestsOptions = (direction) => ({
	queryKey: queryKeys.friends.part("requests", direction),
	path: "/friends/requests",
	params: { direction },
});

export const useFriendsQuery = (q = "") =>
	usePagedQuery({
		placeholderData: keepPreviousData,
		...(q
			? { queryKey: queryKeys.friends.part("search", q), path: "/friends", params: { q } }
			: ALL_FRIENDS),
	});

export const useFriendCount = () =>
	usePagedQuery({ ...ALL_FRIENDS, select: selectTotalCount }).data ?? 0;

/** `direction` is "incoming" or "outgoing". */
export const useFriendRequestsQuery = (direction) =>
	usePagedQuery(getRequestsOptions(direction));

export const useFriendRequestCount = (direction) =>
	usePagedQuery({ ...getRequestsOptions(direction), select: selectTotalCount }).data ?? 0;

export const useBlockedDriversQuery = () =>
	usePagedQuery({ queryKey: queryKeys.friends.part("blocked"), path: "/blocks" });

export const useRelationshipQuery = (driverId, options) =>
	useQuery({
		queryKey: queryKeys.friends.detail(driverId),
		/** @returns {Promise<import("../services/apiTypes").components["schemas"]["RelationshipResponse"]>} */
		queryFn: () => httpClient.get(`/friends/${driverId}`),
		staleTime: 0,
		...options,
	});

const FRIENDSHIP_CALLS = {
	request: (driverId) => httpClient.post("/friends", { driverId }),
	accept: (driverId) => httpClient.post(`/friends/${driverId}/accept`),
	decline: (driverId) => httpClient.post(`/friends/${driverId}/decline`),
	end: (driverId) => httpClient.delete(`/friends/${driverId}`),
	unblock: (driverId) => httpClient.delete(`/blocks/${driverId}`),
};

/** Its variable is a key of FRIENDSHIP_CALLS. */
export const useFriendshipMutation = (driverId) =>
	useInvalidatingMutation(
		(action) => FRIENDSHIP_CALLS[action](driverId),
		FRIENDSHIP_KEYS,
	);

export const useBlockMutation = (driverId) => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => httpClient.put(`/blocks/${driverId}`),
		onSuccess: () => {
			removeMessagesOfSender(queryClient, driverId);
			invalidateKeys(queryClient, [...FRIENDSHIP_KEYS, queryKeys.locations.all]);
		},
	});
};
