import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { invalidateKeys } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { updatePagedItems, usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { defineQueuedWrite } from "./writeQueue";
import { httpClient } from "../services/httpClient";

/** @typedef {import("../services/apiTypes").components["schemas"]["PostResponse"]} Post */

// The All and the Friends feed.
const OFFLINE_FEED_COUNT = 2;
const OFFLINE_POST_COUNT = 10;

/** `filters` is { filter, topic, q, authorId }, each optional. */
export const usePostsQuery = (filters) =>
	usePagedQuery({
		queryKey: queryKeys.posts.list(filters),
		path: "/posts",
		params: filters,
		...(!filters.topic &&
			!filters.q &&
			!filters.authorId &&
			keepOffline(OFFLINE_FEED_COUNT)),
	});

const findListedPost = (queryClient, postId) =>
	queryClient
		.getQueriesData({ queryKey: queryKeys.posts.lists })
		.flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
		.find(({ id }) => id === postId);

export const usePostQuery = (postId) => {
	const queryClient = useQueryClient();
	return useQuery({
		queryKey: queryKeys.posts.detail(postId),
		/** @returns {Promise<Post>} */
		queryFn: () => httpClient.get(`/posts/${postId}`),
		initialData: () => findListedPost(queryClient, postId),
		staleTime: 0,
		...keepOffline(OFFLINE_POST_COUNT),
	});
};

/** Merges `getChanges(post)` into each cached copy of one post. Other posts keep their identity. */
export const updateCachedPost = (queryClient, postId, getChanges) => {
	const updatePost = (post) =>
		post?.id === postId ? { ...post, ...getChanges(post) } : post;
	updatePagedItems(queryClient, queryKeys.posts.lists, (posts) => posts.map(updatePost));
	queryClient.setQueryData(queryKeys.posts.detail(postId), updatePost);
};

const getLikeChanges = (isLiked) => (post) => ({
	isLiked,
	likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
});

/** Shows the like at once. After the last of several quick taps, it shows what the API accepted. */
export const useLikeMutation = (postId, onError) => {
	const queryClient = useQueryClient();
	const path = `/posts/${postId}/like`;
	// A recycled list row gets another postId, and the new key detaches a request under way.
	const mutationKey = ["like", postId];
	const listPendingTaps = () =>
		queryClient.getMutationCache().findAll({ mutationKey, status: "pending" });
	const showLike = (isLiked) =>
		updateCachedPost(queryClient, postId, getLikeChanges(isLiked));

	return useMutation({
		mutationKey,
		// Quick taps on one post reach the API in order.
		scope: { id: `like-${postId}` },
		mutationFn: (isLiked) => (isLiked ? httpClient.put(path) : httpClient.delete(path)),
		// Overlapping taps share one context, which holds the last accepted state.
		onMutate: (isLiked) => {
			showLike(isLiked);
			return listPendingTaps()[0].state.context ?? { isLiked: !isLiked };
		},
		onSuccess: (_, isLiked, accepted) => {
			accepted.isLiked = isLiked;
		},
		onError: (error, _, accepted) => {
			if (listPendingTaps().length === 1) {
				showLike(accepted.isLiked);
			}
			onError(error);
		},
	});
};

export const useDeletePostMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (postId) => httpClient.delete(`/posts/${postId}`),
		onSuccess: (_, postId) => {
			updatePagedItems(queryClient, queryKeys.posts.lists, (posts) =>
				posts.filter(({ id }) => id !== postId),
			);
			invalidateKeys(queryClient, [queryKeys.points.all]);
		},
	});
};

/** Whether the driver's own new post belongs at the top of the list with `filters`. */
const matchesFilters = (post, { topic, q, authorId }) =>
	!q && (!topic || topic === post.topic) && (!authorId || authorId === post.author.id);

/** Keeps only the first page, since the driver is taken to the top of the feed. */
const prependPost = ({ pages: [page], pageParams }, post) => ({
	pages: [{ ...page, items: [post, ...page.items.filter(({ id }) => id !== post.id)] }],
	pageParams: pageParams.slice(0, 1),
});

/** The payload is { text, topic, position, town }, where `town` is only for display. */
export const postWrite = defineQueuedWrite({
	kind: "post",
	label: "Post",
	describe: ({ text }) => text,
	photoPurpose: "post",
	send: ({ text, topic, position }, { config, photoIds }) =>
		httpClient.post("/posts", { text, topic, position, photoIds }, config),
	onSent: (queryClient, post) => {
		for (const [queryKey] of queryClient.getQueriesData({
			queryKey: queryKeys.posts.lists,
		})) {
			if (matchesFilters(post, queryKey.at(-1))) {
				queryClient.setQueryData(queryKey, (data) => data && prependPost(data, post));
			}
		}
		invalidateKeys(queryClient, [queryKeys.posts.lists]);
	},
});
