import { useQuery } from "@tanstack/react-query";

import { fetchNearestCity } from "./geocoding";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";
import { roundPosition } from "../utils/positions";

/** @typedef {import("../services/apiTypes").components["schemas"]} Schemas */

const REFRESH_INTERVAL_MS = 10 * 60_000;

export const useWeatherQuery = (place) =>
	useQuery({
		queryKey: queryKeys.weather.detail(roundPosition(place)),
		/** @returns {Promise<Schemas["WeatherResponse"]>} */
		queryFn: ({ signal }) =>
			httpClient.get("/weather", { params: roundPosition(place), signal }),
		enabled: Boolean(place),
		staleTime: REFRESH_INTERVAL_MS / 2,
		refetchInterval: REFRESH_INTERVAL_MS,
	});

/** The place's own label, or else the nearest town once that has loaded. */
export const usePlaceLabel = (place) => {
	const { data: city } = useQuery({
		queryKey: queryKeys.geocoding.detail(roundPosition(place)),
		queryFn: () => fetchNearestCity(place),
		enabled: Boolean(place) && !place.label,
		staleTime: Infinity,
	});
	return place?.label ?? city?.label;
};
