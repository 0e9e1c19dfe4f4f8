import { keepOffline } from "./offlineCopies";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { roundPosition } from "../utils/positions";

/** `filter` holds parameters of GET /locations. The nearest match comes first. */
export const useNearestLocationsQuery = (place, filter) =>
	usePagedQuery({
		queryKey: queryKeys.locations.part("nearest", roundPosition(place), filter),
		path: "/locations",
		params: { ...roundPosition(place), ...filter },
		enabled: Boolean(place),
		...keepOffline(4),
	});
