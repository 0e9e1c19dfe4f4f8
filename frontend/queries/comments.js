import { useMutation, useQueryClient } from "@tanstack/react-query";

import { invalidateKeys } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { updatePagedItems, usePagedQuery } from "./paging";
import { updateCachedPost } from "./posts";
import { queryKeys } from "./queryKeys";
import { defineQueuedWrite } from "./writeQueue";
import { httpClient } from "../services/httpClient";

const OFFLINE_THREAD_COUNT = 10;

const getCommentsKey = (postId) => queryKeys.posts.part("comments", postId);

/** A sent comment is added to the loaded pages, and arrives again with the last page. */
const listDistinctComments = ({ pages }) =>
	[
		...new Map(
			pages.flatMap((page) => page.items).map((comment) => [comment.id, comment]),
		).values(),
	].sort((first, second) => new Date(first.createdAt) - new Date(second.createdAt));

export const useCommentsQuery = (postId) =>
	usePagedQuery({
		queryKey: getCommentsKey(postId),
		path: `/posts/${postId}/comments`,
		select: listDistinctComments,
		staleTime: 0,
		...keepOffline(OFFLINE_THREAD_COUNT),
	});

const changeCommentCount = (queryClient, postId, change) =>
	updateCachedPost(queryClient, postId, (post) => ({
		commentCount: post.commentCount + change,
	}));

export const useDeleteCommentMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ postId, id }) => httpClient.delete(`/posts/${postId}/comments/${id}`),
		onSuccess: (_, { postId, id }) => {
			updatePagedItems(queryClient, getCommentsKey(postId), (comments) =>
				comments.filter((comment) => comment.id !== id),
			);
			changeCommentCount(queryClient, postId, -1);
			invalidateKeys(queryClient, [queryKeys.points.all]);
		},
	});
};

/** The payload is { postId, text }. */
export const commentWrite = defineQueuedWrite({
	kind: "comment",
	label: "Comment",
	describe: ({ text }) => text,
	send: ({ postId, text }, { config }) =>
		httpClient.post(`/posts/${postId}/comments`, { text }, config),
	onSent: (queryClient, comment, { postId }) => {
		const queryKey = getCommentsKey(postId);
		const wasFetching = queryClient.isFetching({ queryKey }) > 0;
		updatePagedItems(queryClient, queryKey, (comments, pageIndex) =>
			pageIndex === 0 ? [...comments, comment] : comments,
		);
		changeCommentCount(queryClient, postId, 1);
		// A response under way may predate the comment, and would replace it.
		invalidateKeys(queryClient, [
			queryKeys.posts.detail(postId),
			...(wasFetching ? [queryKey] : []),
		]);
	},
});
