import { StyleSheet } from "react-native";

import { formatClockTime, formatDay } from "./chatTimes";
import { MessageContent } from "./MessageContent";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { QueuedWriteFailure, QueuedWriteTag } from "../../components/QueuedWriteStatus";
import { Column, Row } from "../../components/Stacks";

const Footnote = ({ row: { message, receipt, endsRun } }) => {
	const { queuedItem } = message;
	if (queuedItem) {
		return (
			(endsRun || queuedItem.status === "failed") && <QueuedWriteTag item={queuedItem} />
		);
	}
	if (receipt) {
		return (
			<Row gap={4}>
				<Icon
					name={receipt.isRead ? "checkmark-done" : "checkmark"}
					size={17}
					tone={receipt.isRead ? "info" : "neutral"}
				/>
				<AppText variant="secondary">{receipt.text}</AppText>
			</Row>
		);
	}
	return (
		endsRun && (
			<AppText variant="secondary" style={styles.time}>
				{formatClockTime(message.sentAt)}
			</AppText>
		)
	);
};

/** `row` comes from useThreadRows. */
export const MessageRow = ({ row, isGroup }) => {
	const { message, isOwn, startsDay, startsRun, endsRun } = row;
	return (
		<Column gap={4} style={startsRun ? styles.runStart : styles.continued}>
			{startsDay && (
				<AppText role="heading" variant="label" isCentered style={styles.day}>
					{formatDay(message.sentAt)}
				</AppText>
			)}
			<Column gap={3} style={isOwn ? styles.own : styles.other}>
				{isGroup && !isOwn && startsRun && (
					<AppText variant="tag" tone="neutral" numberOfLines={1} style={styles.sender}>
						{message.senderName}
					</AppText>
				)}
				<MessageContent message={message} isOwn={isOwn} endsRun={endsRun} />
				<Footnote row={row} />
			</Column>
			{message.queuedItem && <QueuedWriteFailure item={message.queuedItem} />}
		</Column>
	);
};

const styles = StyleSheet.create({
	runStart: { paddingTop: 8 },
	continued: { paddingTop: 4 },
	day: { paddingVertical: 6 },
	own: { alignItems: "flex-end" },
	other: { alignItems: "flex-start" },
	sender: { paddingHorizontal: 6 },
	time: { paddingHorizontal: 6, fontSize: 12, lineHeight: 16 },
});
