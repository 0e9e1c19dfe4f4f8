import { useEffect, useRef } from "react";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";

import { MessageRow } from "./MessageRow";
import { useReadReceipts } from "./useReadReceipts";
import { useThreadRows } from "./useThreadRows";
import { Button } from "../../components/Button";
import { QueryState } from "../../components/QueryState";
import { usePalette } from "../../context/PaletteContext";
import { useOlderMessagesMutation } from "../../queries/messages";
import { GUTTER } from "../../theme/metrics";

const NO_MESSAGES = [];
// A new message scrolls into view only while the driver is this close to the bottom.
const SCROLL_BEHAVIOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export const MessageList = ({ conversation, threadQuery }) => {
	const palette = usePalette();
	const listRef = useRef(null);
	const thread = threadQuery.data;
	const rows = useThreadRows(conversation, thread?.messages ?? NO_MESSAGES);
	const loadOlder = useOlderMessagesMutation(conversation.id);
	const newestQueuedId = rows[0]?.message.queuedItem?.id;
	const isGroup = conversation.type === "group";

	useReadReceipts(conversation.id, thread);
	useEffect(() => {
		if (newestQueuedId) {
			listRef.current?.scrollToOffset({ offset: 0 });
		}
	}, [newestQueuedId]);

	if (rows.length === 0) {
		return (
			<View style={styles.empty}>
				<QueryState
					query={threadQuery}
					placeholder={{ shape: "row" }}
					offlineMessage="You can write now. It goes out when you have signal."
					isEmpty={() => true}
					empty={{
						icon: "chatbubbles",
						title: "Say hello",
						message: "Send a message, a photo or a good place to park.",
					}}
				/>
			</View>
		);
	}

	const loadOlderMessages = () =>
		thread?.olderCursor && !loadOlder.isPending && loadOlder.mutate(thread.olderCursor);
	const olderState = loadOlder.isError ? (
		<Button variant="link" label="Load earlier messages" onPress={loadOlderMessages} />
	) : (
		<ActivityIndicator
			color={palette.secondaryForeground}
			animating={loadOlder.isPending}
			style={styles.spinner}
		/>
	);

	// FlashList 2 cannot be inverted, and inversion is what keeps the newest row above the keyboard.
	return (
		<FlatList
			ref={listRef}
			inverted
			role="log"
			aria-label="Messages"
			data={rows}
			renderItem={({ item }) => <MessageRow row={item} isGroup={isGroup} />}
			ListFooterComponent={thread?.olderCursor ? olderState : null}
			onEndReached={loadOlderMessages}
			onEndReachedThreshold={1}
			initialNumToRender={15}
			maintainVisibleContentPosition={SCROLL_BEHAVIOR}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={styles.content}
		/>
	);
};

const styles = StyleSheet.create({
	content: { paddingHorizontal: GUTTER, paddingVertical: 10 },
	empty: {
		flex: 1,
		justifyContent: "center",
		paddingHorizontal: GUTTER,
		overflow: "hidden",
	},
	spinner: { padding: GUTTER },
});
