import { useIdempotentPost } from "./idempotentPost";
import { useInvalidatingMutation } from "./mutations";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { roundPosition } from "../utils/positions";

const DELIVERY_POLL_INTERVAL_MS = 3_000;

const hasQueuedRequest = (query) =>
	query.state.data?.pages[0].items.some(({ status }) => status === "queued");

/** Nearest first, or by name without a `place`. */
export const useLegalProvidersQuery = (place) =>
	usePagedQuery({
		queryKey: queryKeys.locations.part("legal", roundPosition(place)),
		path: "/legal-providers",
		params: roundPosition(place),
	});

export const useLegalRequestsQuery = () =>
	usePagedQuery({
		queryKey: queryKeys.legal.list(),
		path: "/legal-requests",
		refetchInterval: (query) => hasQueuedRequest(query) && DELIVERY_POLL_INTERVAL_MS,
	});

export const useSendLegalRequestMutation = () =>
	useInvalidatingMutation(useIdempotentPost("/legal-requests"), [queryKeys.legal.all]);
