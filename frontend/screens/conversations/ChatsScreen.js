import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { formatTimeOrDay } from "./chatTimes";
import { ConversationAvatar } from "./ConversationAvatar";
import { useQueuedMessages } from "./useThreadRows";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { CountBadge } from "../../components/CountBadge";
import { Icon } from "../../components/Icon";
import { PagedPanelList } from "../../components/PagedPanelList";
import { QueuedWriteTag } from "../../components/QueuedWriteStatus";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { VerificationNotice } from "../../components/VerificationNotice";
import { useVerificationGate } from "../../hooks/useVerificationGate";
import { useAccount } from "../../queries/accounts";
import { useConversationsQuery } from "../../queries/conversations";
import { describeMessage, getConversationName } from "../../utils/conversations";
import { joinDetails } from "../../utils/format";

const formatPreview = ({ lastMessage, peer }, accountId) => {
	if (!lastMessage) {
		return "No messages yet";
	}
	const text = describeMessage(lastMessage);
	if (lastMessage.senderId === accountId) {
		return `You: ${text}`;
	}
	return peer ? text : `${lastMessage.senderName}: ${text}`;
};

const ConversationRow = ({ conversation }) => {
	const navigation = useNavigation();
	const [queuedMessage] = useQueuedMessages(conversation);
	const { id, lastMessage, unreadCount, isMuted } = conversation;
	const name = getConversationName(conversation);
	const preview = formatPreview(conversation, useAccount().id);
	const isUnread = unreadCount > 0;
	return (
		<Touchable
			isSubtle
			label={joinDetails(
				name,
				isUnread && `${unreadCount} unread`,
				isMuted && "muted",
				preview,
			)}
			onPress={() => navigation.navigate("Conversation", { conversationId: id })}
			style={styles.row}
		>
			<ConversationAvatar conversation={conversation} size={50} />
			<Column gap={3} isFlexible>
				<Row gap={6}>
					<AppText variant="itemTitle" numberOfLines={1} style={styles.stretched}>
						{name}
					</AppText>
					{isMuted && <Icon name="notifications-off" size={15} tone="neutral" />}
					<AppText
						variant="secondary"
						tone={isUnread ? "info" : undefined}
						style={styles.fixed}
					>
						{lastMessage && formatTimeOrDay(lastMessage.sentAt)}
					</AppText>
				</Row>
				<Row gap={6}>
					<AppText
						variant={isUnread ? "control" : "secondary"}
						numberOfLines={1}
						style={styles.stretched}
					>
						{preview}
					</AppText>
					{queuedMessage && <QueuedWriteTag item={queuedMessage} />}
					<CountBadge count={unreadCount} />
				</Row>
			</Column>
		</Touchable>
	);
};

export const ChatsScreen = ({ navigation }) => {
	const runIfVerified = useVerificationGate();
	const startChat = () =>
		runIfVerified("send messages", () => navigation.navigate("NewChat"));
	return (
		<Screen
			title="Chats"
			isScrollable={false}
			footer={<Button label="New chat" icon="create" onPress={startChat} />}
		>
			<PagedPanelList
				query={useConversationsQuery()}
				header={useAccount().isVerified ? undefined : <VerificationNotice />}
				renderRow={(conversation) => <ConversationRow conversation={conversation} />}
				empty={{
					icon: "chatbubbles",
					title: "No chats yet",
					message: "Message a friend, or start a group for the drivers you run with.",
				}}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	row: { paddingVertical: 11, flexDirection: "row", alignItems: "center", gap: 12 },
	stretched: { flex: 1 },
	fixed: { flexShrink: 0 },
});
