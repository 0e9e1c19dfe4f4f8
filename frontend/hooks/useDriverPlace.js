import { useQuery, useQueryClient } from "@tanstack/react-query";

import { usePreference } from "./usePreference";
import { useAdapters } from "../context/AdaptersContext";
import { queryKeys } from "../queries/queryKeys";

const POSITION_KEY = queryKeys.position.part("current");
const POSITION_MAX_AGE_MS = 60_000;

/**
 * Where the driver is. It never asks for permission by itself.
 *
 * status           "loading", or the position adapter's status
 * position         the phone's { lat, lng } when status is "granted"
 * isApproximate    whether the position may be miles off, as without the precise-location permission
 * place            { lat, lng, label? }: the position, or else the city that the driver typed
 * requestPosition  asks for permission, and resolves to { status, position }
 */
export const useDriverPlace = () => {
	const { position: positionAdapter } = useAdapters();
	const queryClient = useQueryClient();
	const [typedPlace, saveTypedPlace] = usePreference("typedPlace");
	const { data } = useQuery({
		queryKey: POSITION_KEY,
		queryFn: () => positionAdapter.getCurrentPosition({ shouldAsk: false }),
		networkMode: "always",
		staleTime: (query) => (query.state.data?.position ? POSITION_MAX_AGE_MS : 0),
	});

	const requestPosition = async () => {
		const result = await positionAdapter.getCurrentPosition({ shouldAsk: true });
		queryClient.setQueryData(POSITION_KEY, result);
		return result;
	};

	return {
		status: data?.status ?? "loading",
		position: data?.position,
		isApproximate: data?.isApproximate ?? false,
		place: data ? (data.position ?? typedPlace) : null,
		requestPosition,
		saveTypedPlace,
	};
};
