import { reviewWrite } from "../../queries/locations";
import { useQueuedWrites } from "../../queries/writeQueue";

export const useQueuedReviews = (locationId) =>
	useQueuedWrites(reviewWrite).filter(({ payload }) => payload.locationId === locationId);
