import { useRef } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { COMMENT_AVATAR_SIZE, CommentPanel } from "./CommentPanel";
import { PostPanel } from "./PostPanel";
import { QueuedContentPanel } from "./QueuedContentPanel";
import { FormField } from "../../components/fields/FormField";
import { IconButton } from "../../components/IconButton";
import { PagedList } from "../../components/PagedList";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { Row } from "../../components/Stacks";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { commentWrite, useCommentsQuery } from "../../queries/comments";
import { usePostQuery } from "../../queries/posts";
import { useEnqueueWrite, useQueuedWrites } from "../../queries/writeQueue";
import { formatCount } from "../../utils/format";
import { playLightHaptic } from "../../utils/haptics";
import { createTextRules } from "../../utils/validation";

const TEXT_RULES = createTextRules("CommentRequest", "text", "Write something first.");
const NO_COMMENTS = {
	icon: "chatbubble-ellipses",
	title: "No comments yet",
	message: "Be the first to answer.",
};

const renderComment = ({ item }) => <CommentPanel comment={item} />;

export const PostScreen = ({ navigation, route }) => {
	const { postId } = route.params;
	const listRef = useRef(null);
	const shouldScrollToEnd = useRef(false);
	const keyboardHeight = useKeyboardState((state) => state.height);
	const postQuery = usePostQuery(postId);
	const commentsQuery = useCommentsQuery(postId);
	const queuedComments = useQueuedWrites(commentWrite).filter(
		({ payload }) => payload.postId === postId,
	);
	const enqueueComment = useEnqueueWrite(commentWrite);
	const form = useForm({ defaultValues: { text: "" } });
	const allowLeaving = useDiscardGuard(form.formState.isDirty);
	const post = postQuery.data;

	if (!post || postQuery.error?.status === 404) {
		return (
			<Screen title="Post">
				<QueryState query={postQuery} placeholder={{ count: 1 }} />
			</Screen>
		);
	}

	const sendComment = ({ text }) => {
		enqueueComment({ postId, text: text.trim() });
		playLightHaptic();
		form.reset();
		shouldScrollToEnd.current = true;
	};
	const revealNewComment = () => {
		if (shouldScrollToEnd.current) {
			shouldScrollToEnd.current = false;
			listRef.current.scrollToEnd();
		}
	};
	const detail = {
		onComment: () => form.setFocus("text"),
		onDeleted: () => {
			allowLeaving();
			navigation.goBack();
		},
	};
	const composer = (
		<Row gap={8} style={styles.composer}>
			<FormField
				form={form}
				name="text"
				rules={TEXT_RULES}
				accessibilityLabel="Add a comment"
				placeholder="Add a comment"
				multiline
				numberOfLines={form.formState.isDirty ? undefined : 1}
				isFlexible
				style={styles.input}
			/>
			<IconButton
				variant="primary"
				icon="arrow-up"
				label="Send comment"
				disabled={!form.formState.isDirty}
				onPress={() => form.handleSubmit(sendComment)()}
				style={styles.send}
			/>
		</Row>
	);

	return (
		<Screen title="Post" isScrollable={false} footer={composer}>
			<PagedList
				ref={listRef}
				query={commentsQuery}
				onRefresh={() => Promise.all([postQuery.refetch(), commentsQuery.refetch()])}
				onContentSizeChange={revealNewComment}
				bottomClearance={keyboardHeight}
				header={
					<>
						<PostPanel post={post} detail={detail} />
						{post.commentCount > 0 && (
							<SectionLabel label={formatCount(post.commentCount, "comment")} />
						)}
					</>
				}
				footer={queuedComments.map((item) => (
					<QueuedContentPanel
						key={item.id}
						item={item}
						avatarSize={COMMENT_AVATAR_SIZE}
					/>
				))}
				renderItem={renderComment}
				placeholder={{ count: 2 }}
				offlineMessage="Comments will load when you have signal again."
				empty={queuedComments.length === 0 ? NO_COMMENTS : undefined}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	composer: { alignItems: "flex-start" },
	input: { minHeight: 48, maxHeight: 120, textAlignVertical: "center" },
	send: { width: 54, height: 54, borderRadius: 27 },
});
