import { NEARBY_RADIUS_MI } from "../../queries/nearby";
import { formatCount } from "../../utils/format";

/** "4 drivers within 25 miles" for a query that has loaded. */
export const formatNearbyCount = ({ data, hasNextPage }) => {
	const countText = hasNextPage
		? `${data.length}+ drivers`
		: formatCount(data.length, "driver");
	return `${data.length > 0 ? countText : "No drivers"} within ${NEARBY_RADIUS_MI} miles`;
};
