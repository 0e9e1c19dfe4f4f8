import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { keepOffline } from "./offlineCopies";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

/** @typedef {import("../services/apiTypes").components["schemas"]} Schemas */

// A route that fails verification is requested from the engine again.
const PLAN_TIMEOUT_MS = 45_000;

const getRouteQueryOptions = (routeId) => ({
	queryKey: queryKeys.trips.detail(routeId),
	/** @returns {Promise<Schemas["RouteResponse"]>} */
	queryFn: () => httpClient.get(`/routes/${routeId}`),
	staleTime: Infinity,
	...keepOffline(),
});

export const useRouteQuery = (routeId) => useQuery(getRouteQueryOptions(routeId));

export const usePlanRouteMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		/** @param {Schemas["RouteRequest"]} request */
		mutationFn: (request) =>
			httpClient.post("/routes", request, { timeout: PLAN_TIMEOUT_MS }),
		onSuccess: (route) =>
			queryClient.ensureQueryData({
				...getRouteQueryOptions(route.id),
				initialData: route,
			}),
	});
};
