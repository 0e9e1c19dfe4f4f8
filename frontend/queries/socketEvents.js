// What each of the server's events does to the query cache.
import { OVERVIEW_KEYS, applyReadReceipt } from "./conversations";
import { FRIENDSHIP_KEYS } from "./friends";
import { receiveMessage } from "./messages";
import { invalidateKeys } from "./mutations";
import { queryKeys } from "./queryKeys";
import { VERIFICATION_KEYS } from "./verification";
import { subscribeToEvent } from "../services/socketConnection";

// A burst of messages refetches the list once.
const OVERVIEW_DELAY_MS = 400;

/** Returns a function that stops it. */
export const applySocketEvents = (queryClient) => {
	let overviewTimer = null;
	const refetchKeys = (...keys) => invalidateKeys(queryClient, keys);
	const scheduleOverviewRefetch = () => {
		overviewTimer ??= setTimeout(() => {
			overviewTimer = null;
			refetchKeys(...OVERVIEW_KEYS);
		}, OVERVIEW_DELAY_MS);
	};

	const handlers = {
		"message.new": (message) => {
			receiveMessage(queryClient, message);
			applyReadReceipt(queryClient, {
				conversationId: message.conversationId,
				userId: message.senderId,
				sequence: message.sequence,
				readAt: message.sentAt,
			});
			scheduleOverviewRefetch();
		},
		"read.receipt": (receipt) => {
			applyReadReceipt(queryClient, receipt);
			scheduleOverviewRefetch();
		},
		"conversation.changed": ({ conversationId }) =>
			refetchKeys(queryKeys.conversations.detail(conversationId), ...OVERVIEW_KEYS),
		"friends.changed": () => refetchKeys(...FRIENDSHIP_KEYS),
		"meetup.changed": () =>
			refetchKeys(queryKeys.meetups.all, queryKeys.notifications.all),
		"verification.changed": () =>
			refetchKeys(...VERIFICATION_KEYS, queryKeys.notifications.all),
		resync: async () => {
			// A request that is under way may predate what was missed, so it is awaited first.
			const threads = {
				queryKey: queryKeys.conversations.part("thread"),
				fetchStatus: "fetching",
			};
			await queryClient.refetchQueries(threads, { cancelRefetch: false });
			refetchKeys(
				queryKeys.conversations.all,
				queryKeys.friends.all,
				queryKeys.meetups.all,
				...VERIFICATION_KEYS,
			);
		},
	};
	const subscriptions = Object.entries(handlers).map(([name, handler]) =>
		subscribeToEvent(name, handler),
	);
	return () => {
		clearTimeout(overviewTimer);
		subscriptions.forEach((unsubscribe) => unsubscribe());
	};
};
