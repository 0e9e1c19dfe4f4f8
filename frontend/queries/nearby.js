import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";
import { snapToGrid } from "../utils/grid";

export const NEARBY_RADIUS_MI = 25;
const REFRESH_INTERVAL_MS = 60_000;

/** Waits while `position` is undefined. Only its grid cell leaves the phone. */
export const useNearbyQuery = (position, { isWatched = false } = {}) => {
	const cell = position && snapToGrid(position);
	return usePagedQuery({
		queryKey: queryKeys.nearby.list(cell),
		path: "/nearby",
		params: cell,
		enabled: Boolean(cell),
		...(isWatched && { staleTime: 0, refetchInterval: REFRESH_INTERVAL_MS }),
	});
};

export const sendPosition = (position) =>
	httpClient.put("/me/position", snapToGrid(position));
