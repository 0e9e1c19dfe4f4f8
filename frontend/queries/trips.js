import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { invalidateKeys } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";
import { buildItineraryParams } from "../utils/schedule";

/** @typedef {import("../services/apiTypes").components["schemas"]} Schemas */

// A route that fails verification is requested from the engine again.
const PLAN_TIMEOUT_MS = 45_000;
// Two, so that a look at another route does not cost the driver the one that is under way.
const OFFLINE_ROUTE_COUNT = 2;
const RECENT_ROUTE_COUNT = 20;

// The phone's offline storage is small, so the copies leave out what the app never reads.
const omitFullGeometry = ({ geometry, ...route }) => route;
const omitNulls = (object) =>
	Object.fromEntries(Object.entries(object).filter(([, value]) => value !== null));

const getRouteQueryOptions = (routeId) => ({
	queryKey: queryKeys.trips.detail(routeId),
	/** @returns {Promise<Omit<Schemas["RouteResponse"], "geometry">>} */
	queryFn: async () => omitFullGeometry(await httpClient.get(`/routes/${routeId}`)),
	...keepOffline(OFFLINE_ROUTE_COUNT),
});

export const useRouteQuery = (routeId) =>
	useQuery({ ...getRouteQueryOptions(routeId), enabled: Boolean(routeId) });

export const useRecentRoutesQuery = () =>
	useQuery({
		queryKey: queryKeys.trips.list(),
		queryFn: async () =>
			(await httpClient.get("/routes", { params: { limit: RECENT_ROUTE_COUNT } })).items,
		...keepOffline(),
	});

export const useCorridorQuery = (routeId) =>
	useQuery({
		queryKey: queryKeys.trips.part("corridor", routeId),
		/** @returns {Promise<Schemas["CorridorResponse"]>} */
		queryFn: async () => {
			const corridor = await httpClient.get(`/routes/${routeId}/corridor`);
			return { ...corridor, locations: corridor.locations.map(omitNulls) };
		},
		...keepOffline(OFFLINE_ROUTE_COUNT),
	});

/** Disabled without a schedule: the app never assumes a driver's hours. */
export const useItineraryQuery = (route, schedule) => {
	const params = schedule && buildItineraryParams(schedule, route.stops);
	return useQuery({
		queryKey: queryKeys.trips.part("itinerary", route.id, params),
		/** @returns {Promise<Schemas["ItineraryResponse"]>} */
		queryFn: () => httpClient.get(`/routes/${route.id}/itinerary`, { params }),
		enabled: Boolean(schedule),
		...keepOffline(OFFLINE_ROUTE_COUNT + 1),
	});
};

export const usePlanRouteMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		/** @param {Schemas["RouteRequest"]} request */
		mutationFn: (request) =>
			httpClient.post("/routes", request, { timeout: PLAN_TIMEOUT_MS }),
		onSuccess: (route) => {
			invalidateKeys(queryClient, [queryKeys.trips.lists]);
			return queryClient.ensureQueryData({
				...getRouteQueryOptions(route.id),
				initialData: omitFullGeometry(route),
			});
		},
	});
};
