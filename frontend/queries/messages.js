import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import {
	OFFLINE_CONVERSATION_COUNT,
	OVERVIEW_KEYS,
	fetchDirectConversation,
} from "./conversations";
import { invalidateKeys } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { queryKeys } from "./queryKeys";
import { defineQueuedWrite } from "./writeQueue";
import { httpClient } from "../services/httpClient";
import { requestOverSocket } from "../services/socketConnection";
import { describeMessage } from "../utils/conversations";
import {
	addLiveMessage,
	addMissedMessages,
	addOlderPage,
	createThread,
	isSyncedThrough,
	trimThread,
} from "../utils/threads";

const CATCH_UP_PAGE_SIZE = 50;
const KEPT_MESSAGE_COUNT = 100;
// For a network that lets requests through and not the socket.
const POLL_INTERVAL_MS = 30_000;

const getThreadKey = (conversationId) =>
	queryKeys.conversations.part("thread", conversationId);

const fetchMessages = (conversationId, params) =>
	httpClient.get(`/conversations/${conversationId}/messages`, { params });

/** Resolves to null when the message `after` no longer exists. */
const fetchMissedMessages = async (conversationId, after) => {
	const messages = [];
	let cursor;
	try {
		do {
			const page = await fetchMessages(conversationId, {
				after,
				cursor,
				limit: CATCH_UP_PAGE_SIZE,
			});
			messages.push(...page.items);
			cursor = page.nextCursor;
		} while (cursor);
	} catch (error) {
		if (error.code === "message_not_found") {
			return null;
		}
		throw error;
	}
	return messages;
};

/** The one catch-up path. It reads the cache after each request, since events change it meanwhile. */
const syncThread = async (queryClient, conversationId) => {
	const getThread = () => queryClient.getQueryData(getThreadKey(conversationId));
	const synced = getThread()?.synced;
	const missedMessages = synced && (await fetchMissedMessages(conversationId, synced.id));
	if (missedMessages && getThread()?.synced) {
		return addMissedMessages(getThread(), missedMessages);
	}
	// Only messages that arrive during the request can be newer than the page. Any other message
	// that the page lacks belongs to a driver who is no longer visible.
	const knownIds = new Set(getThread()?.messages.map(({ id }) => id));
	const page = await fetchMessages(conversationId);
	return createThread(page, {
		messages: getThread()?.messages.filter(({ id }) => !knownIds.has(id)),
	});
};

/** `data` is a thread of utils/threads.js. It reloads on mount, and catches up on foreground and reconnection. */
export const useThreadQuery = (conversationId) => {
	const queryClient = useQueryClient();
	useEffect(
		() => () =>
			void queryClient.setQueryData(
				getThreadKey(conversationId),
				(thread) => thread && trimThread(thread, KEPT_MESSAGE_COUNT),
			),
		[queryClient, conversationId],
	);
	return useQuery({
		queryKey: getThreadKey(conversationId),
		queryFn: () => syncThread(queryClient, conversationId),
		staleTime: 0,
		refetchInterval: POLL_INTERVAL_MS,
		...keepOffline(OFFLINE_CONVERSATION_COUNT),
	});
};

/** Its variable is the thread's `olderCursor`. */
export const useOlderMessagesMutation = (conversationId) => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (cursor) => fetchMessages(conversationId, { cursor }),
		onSuccess: (page, cursor) =>
			queryClient.setQueryData(getThreadKey(conversationId), (thread) =>
				thread?.olderCursor === cursor ? addOlderPage(thread, page) : undefined,
			),
	});
};

/** Shows a stored message, and catches up if its number leaves a gap. */
export const receiveMessage = async (queryClient, message) => {
	const queryKey = getThreadKey(message.conversationId);
	queryClient.setQueryData(
		queryKey,
		(thread) => thread && addLiveMessage(thread, message),
	);
	// The first attempt may join a request that began before the message was stored.
	for (let attempt = 0; attempt < 2; attempt++) {
		if (!isSyncedThrough(queryClient.getQueryData(queryKey), message.sequence)) {
			await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
		}
	}
};

export const removeMessagesOfSender = (queryClient, senderId) =>
	queryClient.setQueriesData(
		{ queryKey: queryKeys.conversations.part("thread") },
		(thread) =>
			thread && {
				...thread,
				messages: thread.messages.filter((message) => message.senderId !== senderId),
			},
	);

/** Falls back to HTTP when the socket gives no answer. Both events are safe to repeat. */
const requestOverEitherTransport = (name, payload, requestOverHttp) =>
	requestOverSocket(name, payload).catch((error) =>
		error.status === undefined ? requestOverHttp() : Promise.reject(error),
	);

export const useMarkReadMutation = (conversationId) => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (sequence) =>
			requestOverEitherTransport("read.receipt", { conversationId, sequence }, () =>
				httpClient.put(`/conversations/${conversationId}/read-receipt`, { sequence }),
			),
		onSuccess: () => void invalidateKeys(queryClient, OVERVIEW_KEYS),
	});
};

/** The payload is { conversationId, message } or, for a friend, { driverId, message }. */
export const messageWrite = defineQueuedWrite({
	kind: "message",
	label: "Message",
	photoPurpose: "message",
	describe: ({ message }) => describeMessage(message),
	send: async (payload, { id, config, photoIds }) => {
		const conversationId =
			payload.conversationId ??
			(await fetchDirectConversation(payload.driverId, config)).id;
		const body = { ...payload.message, clientId: id, photoId: photoIds[0] };
		return requestOverEitherTransport("message.send", { ...body, conversationId }, () =>
			httpClient.post(`/conversations/${conversationId}/messages`, body, config),
		);
	},
	onSent: (queryClient, message) => {
		receiveMessage(queryClient, message);
		invalidateKeys(queryClient, OVERVIEW_KEYS);
	},
});
