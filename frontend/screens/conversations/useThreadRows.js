import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";
import { useMemo } from "react";

import { formatClockTime, formatTimeOrDay } from "./chatTimes";
import { useAccount } from "../../queries/accounts";
import { messageWrite } from "../../queries/messages";
import { useQueuedWrites } from "../../queries/writeQueue";

const RUN_GAP_MINUTES = 10;

/** The conversation's items of the write queue, oldest first. */
export const useQueuedMessages = ({ id, peer }) => {
	const items = useQueuedWrites(messageWrite);
	const peerId = peer?.id;
	return useMemo(
		() =>
			items.filter(
				({ payload }) =>
					payload.conversationId === id || (peerId && payload.driverId === peerId),
			),
		[items, id, peerId],
	);
};

const isSameRun = (earlier, later) =>
	Boolean(earlier && later) &&
	earlier.senderId === later.senderId &&
	isSameDay(earlier.sentAt, later.sentAt) &&
	differenceInMinutes(later.sentAt, earlier.sentAt) < RUN_GAP_MINUTES;

const describeReceipt = (message, { peer, members }) => {
	const recipients = members.filter(
		({ driver, joinedSequence }) =>
			driver.id !== message.senderId && joinedSequence < message.sequence,
	);
	const readers = recipients.filter(
		({ lastReadSequence }) => lastReadSequence >= message.sequence,
	);
	if (readers.length === 0) {
		return { isRead: false, text: `Sent ${formatClockTime(message.sentAt)}` };
	}
	if (!peer) {
		const isReadByAll = readers.length === recipients.length;
		const countText = isReadByAll
			? "everyone"
			: `${readers.length} of ${recipients.length}`;
		return { isRead: true, text: `Read by ${countText}` };
	}
	// lastReadAt belongs to the last message that the peer read, which may be a later one.
	const [{ lastReadSequence, lastReadAt }] = readers;
	const isTimeKnown = lastReadSequence === message.sequence;
	return {
		isRead: true,
		text: isTimeKnown ? `Read ${formatTimeOrDay(lastReadAt)}` : "Read",
	};
};

/**
 * The stored and the queued messages, newest first, each as
 * { key, message, isOwn, startsDay, startsRun, endsRun, receipt }. A queued one has `queuedItem`.
 */
export const useThreadRows = (conversation, storedMessages) => {
	const accountId = useAccount().id;
	const queuedItems = useQueuedMessages(conversation);

	return useMemo(() => {
		const ownMessages = storedMessages.filter(({ senderId }) => senderId === accountId);
		// message.new can arrive before the acknowledgement takes the item out of the queue.
		const storedClientIds = new Set(ownMessages.map(({ clientId }) => clientId));
		const queuedMessages = queuedItems
			.filter(({ id }) => !storedClientIds.has(id))
			.map((item) => ({
				...item.payload.message,
				clientId: item.id,
				senderId: accountId,
				sentAt: item.createdAt,
				queuedItem: item,
			}));
		const messages = [...storedMessages, ...queuedMessages];
		return messages
			.map((message, index) => ({
				key: `${message.senderId} ${message.clientId}`,
				message,
				isOwn: message.senderId === accountId,
				startsDay: index === 0 || !isSameDay(messages[index - 1].sentAt, message.sentAt),
				startsRun: !isSameRun(messages[index - 1], message),
				endsRun: !isSameRun(message, messages[index + 1]),
				receipt:
					message === ownMessages.at(-1) ? describeReceipt(message, conversation) : null,
			}))
			.reverse();
	}, [conversation, storedMessages, queuedItems, accountId]);
};
