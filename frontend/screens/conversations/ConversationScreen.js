import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Composer } from "./Composer";
import { ConversationHeader } from "./ConversationHeader";
import { MessageList } from "./MessageList";
import { ActionBar } from "../../components/ActionBar";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { VerificationNotice } from "../../components/VerificationNotice";
import { useAccount } from "../../queries/accounts";
import { useConversationQuery } from "../../queries/conversations";
import { useThreadQuery } from "../../queries/messages";

const ComposerArea = ({ conversation }) => {
	if (!useAccount().isVerified) {
		return <VerificationNotice />;
	}
	return conversation.canSend ? (
		<Composer conversation={conversation} />
	) : (
		<Notice message="You’re no longer friends, so this chat is read-only." />
	);
};

const Conversation = ({ conversationId }) => {
	const insets = useSafeAreaInsets();
	const conversationQuery = useConversationQuery(conversationId);
	const threadQuery = useThreadQuery(conversationId);
	const conversation = conversationQuery.data;

	if (!conversation || conversationQuery.error?.status === 404) {
		return (
			<Screen title="Chat">
				<QueryState query={conversationQuery} placeholder={{ shape: "row" }} />
			</Screen>
		);
	}
	// The keyboard covers the home bar, so the action bar's padding for it is taken back.
	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-insets.bottom}
			style={styles.fill}
		>
			<Screen
				header={<ConversationHeader conversation={conversation} />}
				isScrollable={false}
			>
				<MessageList conversation={conversation} threadQuery={threadQuery} />
				<ActionBar>
					<ComposerArea conversation={conversation} />
				</ActionBar>
			</Screen>
		</KeyboardAvoidingView>
	);
};

// The key resets the draft when a push opens another conversation in this screen.
export const ConversationScreen = ({ route: { params } }) => (
	<Conversation key={params.conversationId} conversationId={params.conversationId} />
);

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
