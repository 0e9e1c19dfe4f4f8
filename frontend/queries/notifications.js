import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { keepOffline } from "./offlineCopies";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

const UNREAD_KEY = queryKeys.notifications.part("unread");
const UNREAD_POLL_INTERVAL_MS = 120_000;

export const useNotificationsQuery = () =>
	usePagedQuery({
		queryKey: queryKeys.notifications.list(),
		path: "/notifications",
		staleTime: 0,
		...keepOffline(),
	});

export const useUnreadNotificationCount = () =>
	useQuery({
		queryKey: UNREAD_KEY,
		queryFn: () => httpClient.get("/notifications/unread-count"),
		refetchInterval: UNREAD_POLL_INTERVAL_MS,
	}).data?.unreadCount ?? 0;

/** Marks the notifications up to the time `until`. The open list keeps showing which were new. */
export const useMarkNotificationsReadMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (until) => httpClient.post("/notifications/read", { until }),
		onSuccess: (unread) => queryClient.setQueryData(UNREAD_KEY, unread),
	});
};
