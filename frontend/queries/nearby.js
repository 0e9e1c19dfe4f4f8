import { useQueryClient } from "@tanstack/react-query";

import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { useAdapters } from "../context/AdaptersContext";
import { ApiError, httpClient } from "../services/httpClient";
import { snapToGrid } from "../utils/grid";

export const NEARBY_RADIUS_MI = 25;
const REFRESH_INTERVAL_MS = 60_000;

/**
 * Each refresh reads the position anew, and sends only its grid cell. A position cached before a
 * drive would make the next, true one look like a jump, which the API refuses.
 */
export const useNearbyQuery = ({ enabled = true, isWatched = false }) => {
	const { position: positionAdapter } = useAdapters();
	const queryClient = useQueryClient();

	const readCell = async () => {
		const reading = await positionAdapter.getCurrentPosition({ shouldAsk: false });
		queryClient.setQueryData(queryKeys.position.part("current"), reading);
		if (!reading.position) {
			throw new ApiError({ code: "position_unavailable", message: reading.status });
		}
		return snapToGrid(reading.position);
	};

	return usePagedQuery({
		queryKey: queryKeys.nearby.list(),
		queryFn: async ({ pageParam, signal }) => {
			const params = pageParam ?? (await readCell());
			return { ...(await httpClient.get("/nearby", { params, signal })), params };
		},
		getNextPageParam: ({ nextCursor, params }) =>
			nextCursor && { ...params, cursor: nextCursor },
		enabled,
		...(isWatched && { staleTime: 0, refetchInterval: REFRESH_INTERVAL_MS }),
	});
};

export const sendPosition = (position) =>
	httpClient.put("/me/position", snapToGrid(position));
