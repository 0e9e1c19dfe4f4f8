import { StyleSheet } from "react-native";

import { AuthorLine } from "./AuthorLine";
import { ContentMenu } from "./ContentMenu";
import { AppText } from "../../components/AppText";
import { Panel } from "../../components/Panel";
import { useSnackbar } from "../../components/Snackbar";
import { useDeleteCommentMutation } from "../../queries/comments";

export const COMMENT_AVATAR_SIZE = 36;

export const CommentPanel = ({ comment }) => {
	const { showError } = useSnackbar();
	const deleteComment = useDeleteCommentMutation();
	const menu = (
		<ContentMenu
			key={comment.id}
			noun="comment"
			author={comment.author}
			reportsPath={`/posts/${comment.postId}/comments/${comment.id}/reports`}
			onDelete={() => deleteComment.mutate(comment, { onError: showError })}
		/>
	);
	return (
		<Panel style={styles.panel}>
			<AuthorLine
				author={comment.author}
				createdAt={comment.createdAt}
				avatarSize={COMMENT_AVATAR_SIZE}
				trailing={menu}
			/>
			<AppText selectable>{comment.text}</AppText>
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { paddingTop: 8, paddingBottom: 12, gap: 4 },
});
