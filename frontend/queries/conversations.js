import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useIdempotentPost } from "./idempotentPost";
import { invalidateKeys } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

export const OFFLINE_CONVERSATION_COUNT = 15;

const UNREAD_KEY = queryKeys.conversations.part("unread");
/** What a new message or a receipt changes outside its own thread. */
export const OVERVIEW_KEYS = [queryKeys.conversations.lists, UNREAD_KEY];

export const useConversationsQuery = () =>
	usePagedQuery({
		queryKey: queryKeys.conversations.list(),
		path: "/conversations",
		...keepOffline(),
	});

export const useUnreadMessageCount = () =>
	useQuery({
		queryKey: UNREAD_KEY,
		queryFn: () => httpClient.get("/conversations/unread-count"),
	}).data?.unreadCount ?? 0;

export const useConversationQuery = (conversationId) =>
	useQuery({
		queryKey: queryKeys.conversations.detail(conversationId),
		/** @returns {Promise<import("../services/apiTypes").components["schemas"]["ConversationResponse"]>} */
		queryFn: () => httpClient.get(`/conversations/${conversationId}`),
		staleTime: 0,
		...keepOffline(OFFLINE_CONVERSATION_COUNT),
	});

export const applyReadReceipt = (
	queryClient,
	{ conversationId, userId, sequence, readAt },
) =>
	queryClient.setQueryData(
		queryKeys.conversations.detail(conversationId),
		(conversation) =>
			conversation && {
				...conversation,
				members: conversation.members.map((member) =>
					member.driver.id === userId && member.lastReadSequence < sequence
						? { ...member, lastReadSequence: sequence, lastReadAt: readAt }
						: member,
				),
			},
	);

const useConversationMutation = (mutationFn) => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn,
		onSuccess: (conversation) => {
			queryClient.setQueryData(
				queryKeys.conversations.detail(conversation.id),
				conversation,
			);
			invalidateKeys(queryClient, OVERVIEW_KEYS);
		},
	});
};

export const fetchDirectConversation = (driverId, config) =>
	httpClient.put(`/conversations/direct/${driverId}`, null, config);

/** Its variable is { driverId } or { meetupId }. A conversation on the phone opens offline too. */
export const useOpenConversationMutation = () => {
	const queryClient = useQueryClient();
	const findCachedConversation = (driverId) =>
		queryClient
			.getQueriesData({ queryKey: queryKeys.conversations.part("detail") })
			.map(([, conversation]) => conversation)
			.find((conversation) => conversation?.peer?.id === driverId);
	return useConversationMutation(async ({ driverId, meetupId }) =>
		meetupId
			? httpClient.put(`/meetups/${meetupId}/conversation`)
			: (findCachedConversation(driverId) ?? fetchDirectConversation(driverId)),
	);
};

export const useCreateGroupMutation = () =>
	useConversationMutation(useIdempotentPost("/conversations"));

/** Its variable holds `name` or `isMuted`. */
export const useUpdateConversationMutation = (conversationId) =>
	useConversationMutation((changes) =>
		httpClient.patch(`/conversations/${conversationId}`, changes),
	);

export const useAddMembersMutation = (conversationId) =>
	useConversationMutation((memberIds) =>
		httpClient.post(`/conversations/${conversationId}/members`, { memberIds }),
	);

export const useLeaveGroupMutation = (conversationId) => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => httpClient.delete(`/conversations/${conversationId}/members/me`),
		onSuccess: () => void invalidateKeys(queryClient, [queryKeys.conversations.all]),
	});
};
