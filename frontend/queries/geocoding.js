import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";
import { useAdapters } from "../context/AdaptersContext";
import { httpClient } from "../services/httpClient";
import { snapToGrid } from "../utils/grid";

export const usePlaceSearchQuery = (text) =>
	useQuery({
		queryKey: queryKeys.geocoding.list({ text }),
		queryFn: async ({ signal }) =>
			(await httpClient.get("/geocoding/search", { params: { q: text }, signal })).items,
		enabled: text !== "",
		staleTime: Infinity,
		placeholderData: keepPreviousData,
	});

/** Names the town near a position. Only the position's grid cell leaves the phone. */
export const fetchNearestCity = (position) =>
	httpClient.get("/geocoding/reverse", { params: snapToGrid(position) });

/** Asks for permission if needed. Resolves to { status, place }, with a place when "granted". */
export const useCurrentPlaceMutation = () => {
	const { position: positionAdapter } = useAdapters();
	return useMutation({
		mutationFn: async () => {
			const { status, position } = await positionAdapter.getCurrentPosition({
				shouldAsk: true,
			});
			if (status !== "granted") {
				return { status };
			}
			const city = await fetchNearestCity(position).catch(() => null);
			const label = city ? `Near ${city.label}` : "Current position";
			return { status, place: { kind: "position", label, ...position } };
		},
	});
};
