import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { keepOffline } from "./offlineCopies";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

const BADGES_KEY = queryKeys.points.part("badges");

export const useLeaderboardQuery = () =>
	useQuery({
		queryKey: queryKeys.points.part("leaderboard"),
		queryFn: () => httpClient.get("/leaderboard"),
		staleTime: 0,
		...keepOffline(),
	});

export const useStandingQuery = () =>
	useQuery({
		queryKey: queryKeys.points.part("standing"),
		queryFn: () => httpClient.get("/leaderboard/me"),
		...keepOffline(),
	});

export const useBadgesQuery = () =>
	useQuery({
		queryKey: BADGES_KEY,
		queryFn: async () => (await httpClient.get("/badges")).items,
		...keepOffline(),
	});

export const useBadgeCelebratedMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (badgeId) => httpClient.put(`/badges/${badgeId}/celebration`),
		onMutate: (badgeId) =>
			queryClient.setQueryData(BADGES_KEY, (badges) =>
				badges.map((badge) =>
					badge.id === badgeId ? { ...badge, isNew: false } : badge,
				),
			),
	});
};
