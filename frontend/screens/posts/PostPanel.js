import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { AuthorLine } from "./AuthorLine";
import { ContentMenu } from "./ContentMenu";
import { PhotoGrid } from "./PhotoGrid";
import { PostTags } from "./PostTags";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { useSnackbar } from "../../components/Snackbar";
import { Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { useDeletePostMutation, useLikeMutation } from "../../queries/posts";
import { formatCount, formatNumber } from "../../utils/format";
import { playLightHaptic } from "../../utils/haptics";

const PREVIEW_LINE_COUNT = 7;

const CountButton = ({ icon, tone = "neutral", count, ...props }) => (
	<Touchable hitSlop={4} style={styles.countButton} {...props}>
		<Icon name={icon} tone={tone} />
		<AppText variant="control" tone={tone}>
			{formatNumber(count)}
		</AppText>
	</Touchable>
);

/** In a list it opens the post. The post's own screen passes `detail`: { onComment, onDeleted }. */
export const PostPanel = memo(function PostPanel({ post, detail }) {
	const navigation = useNavigation();
	const { showError } = useSnackbar();
	const like = useLikeMutation(post.id, showError);
	const deletePost = useDeletePostMutation();
	const openPost = () => navigation.navigate("Post", { postId: post.id });

	const toggleLike = () => {
		playLightHaptic();
		like.mutate(!post.isLiked);
	};

	return (
		<Panel role="article" style={styles.panel}>
			<AuthorLine
				hasBadge
				author={post.author}
				createdAt={post.createdAt}
				trailing={
					<ContentMenu
						key={post.id}
						noun="post"
						author={post.author}
						reportsPath={`/posts/${post.id}/reports`}
						onDelete={() =>
							deletePost.mutate(post.id, {
								onSuccess: detail?.onDeleted,
								onError: showError,
							})
						}
					/>
				}
			/>
			{post.hidden && (
				<Notice
					tone="warning"
					icon="eye-off"
					message="Hidden from other drivers until a moderator reviews it."
				/>
			)}
			{detail ? (
				<AppText selectable>{post.text}</AppText>
			) : (
				<Touchable isSubtle onPress={openPost}>
					<AppText numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</AppText>
				</Touchable>
			)}
			{post.photos.length > 0 && <PhotoGrid photos={post.photos} />}
			<PostTags topic={post.topic} town={post.town} />
			<Row gap={4} style={styles.actions}>
				<CountButton
					label={`${post.isLiked ? "Unlike" : "Like"}, ${formatCount(post.likeCount, "like")}`}
					icon={post.isLiked ? "heart" : "heart-outline"}
					tone={post.isLiked ? "error" : "neutral"}
					count={post.likeCount}
					onPress={toggleLike}
				/>
				<CountButton
					label={formatCount(post.commentCount, "comment")}
					icon="chatbubble-outline"
					count={post.commentCount}
					onPress={detail?.onComment ?? openPost}
				/>
			</Row>
		</Panel>
	);
});

export const renderPost = ({ item }) => <PostPanel post={item} />;

const styles = StyleSheet.create({
	panel: { paddingTop: 12, paddingBottom: 6 },
	actions: { marginTop: -6 },
	countButton: {
		minWidth: 64,
		minHeight: 40,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
	},
});
