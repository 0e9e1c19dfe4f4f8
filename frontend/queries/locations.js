import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";

import { invalidateKeys, useInvalidatingMutation } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { defineQueuedWrite } from "./writeQueue";
import { httpClient } from "../services/httpClient";
import { PARKING_LEVELS, SCALE_STATUSES, formatPrice } from "../utils/locations";

/** @typedef {import("../services/apiTypes").components["schemas"]} Schemas */

const OFFLINE_LOCATION_COUNT = 40;

const getReviewsKey = (locationId) => queryKeys.locations.part("reviews", locationId);

/** Drops unset filters and joins lists. A position is rounded, so that GPS jitter fetches nothing. */
const buildParams = ({ lat, lng, ...filters }) =>
	Object.fromEntries(
		Object.entries({ ...filters, lat: lat?.toFixed(3), lng: lng?.toFixed(3) })
			.map(([name, value]) => [name, Array.isArray(value) ? value.join(",") : value])
			.filter(([, value]) => value),
	);

/** `search` holds the parameters of GET /locations. `type` and `amenities` may be arrays. */
export const useLocationsQuery = (search, options) => {
	const params = buildParams(search);
	return usePagedQuery({
		queryKey: queryKeys.locations.list(params),
		path: "/locations",
		params,
		...options,
	});
};

export const useLocationMarkersQuery = (filters, bounds) => {
	const params = { ...buildParams(filters), ...bounds };
	return useQuery({
		queryKey: queryKeys.locations.part("markers", params),
		/** @returns {Promise<Schemas["LocationMapResponse"]>} */
		queryFn: ({ signal }) => httpClient.get("/locations/map", { params, signal }),
		enabled: Boolean(bounds),
		placeholderData: keepPreviousData,
	});
};

export const useBrandsQuery = () =>
	useQuery({
		queryKey: queryKeys.locations.part("brands"),
		queryFn: async () => (await httpClient.get("/locations/brands")).items,
		staleTime: Infinity,
	});

const findListedLocation = (queryClient, locationId) =>
	[queryKeys.locations.lists, queryKeys.trips.part("corridor")]
		.flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
		.flatMap(
			([, data]) => data?.pages?.flatMap((page) => page.items) ?? data?.locations ?? [],
		)
		.find(({ id }) => id === locationId);

/** Until the detail has loaded, `data` is the location's row from a list, if one has it. */
export const useLocationQuery = (locationId) => {
	const queryClient = useQueryClient();
	return useQuery({
		queryKey: queryKeys.locations.detail(locationId),
		/** @returns {Promise<Schemas["LocationDetailResponse"]>} */
		queryFn: () => httpClient.get(`/locations/${locationId}`),
		placeholderData: () => findListedLocation(queryClient, locationId),
		...keepOffline(OFFLINE_LOCATION_COUNT),
	});
};

/** The locations whose detail is on the phone. */
export const listViewedLocations = (queryClient) =>
	queryClient
		.getQueryCache()
		.findAll({ queryKey: queryKeys.locations.part("detail") })
		.filter(({ state }) => state.data && state.error?.status !== 404)
		.map(({ state }) => state.data);

const listReviews = ({ pages }) => [
	...(pages[0].ownReview ? [{ ...pages[0].ownReview, isOwn: true }] : []),
	...pages.flatMap((page) => page.items),
];

/** The driver's own review comes first, marked `isOwn`. */
export const useReviewsQuery = (locationId) =>
	usePagedQuery({
		queryKey: getReviewsKey(locationId),
		path: `/locations/${locationId}/reviews`,
		params: { limit: 10 },
		select: listReviews,
		...keepOffline(OFFLINE_LOCATION_COUNT),
	});

export const useDeleteReviewMutation = () =>
	useInvalidatingMutation(
		({ id, locationId }) => httpClient.delete(`/locations/${locationId}/reviews/${id}`),
		[queryKeys.locations.all, queryKeys.points.all],
	);

/** "Parking: Full" */
export const describeReport = ({ kind, level, dieselPerGal, status }) =>
	({
		parking: () => `Parking: ${PARKING_LEVELS[level].label}`,
		fuel: () => `Diesel: ${formatPrice(dieselPerGal)}`,
		scale: () => `Status: ${SCALE_STATUSES[status].label}`,
	})[kind]();

/** The payload is { locationId, locationName, report }, where `report` is the request body. */
export const locationReportWrite = defineQueuedWrite({
	kind: "locationReport",
	label: "Report",
	describe: ({ locationName, report }) => `${locationName}. ${describeReport(report)}`,
	send: ({ locationId, report }, { config }) =>
		httpClient.post(`/locations/${locationId}/reports`, report, config),
	onSent: (queryClient, report, { locationId }) => {
		queryClient.setQueryData(queryKeys.locations.detail(locationId), (location) => {
			const shownTime = new Date(location?.[report.kind]?.observedAt ?? 0);
			return location && shownTime <= new Date(report.observedAt)
				? { ...location, [report.kind]: report }
				: undefined;
		});
		invalidateKeys(queryClient, [
			queryKeys.locations.all,
			queryKeys.trips.part("corridor"),
		]);
	},
});

/** The payload is { locationId, locationName, rating, text }. */
export const reviewWrite = defineQueuedWrite({
	kind: "review",
	label: "Review",
	describe: ({ locationName, rating, text }) =>
		`${locationName}. ${"★".repeat(rating)} ${text}`,
	send: ({ locationId, rating, text }, { config }) =>
		httpClient.post(`/locations/${locationId}/reviews`, { rating, text }, config),
	onSent: (queryClient, ownReview, { locationId }) => {
		queryClient.setQueryData(
			getReviewsKey(locationId),
			(data) =>
				data && {
					...data,
					pages: [{ ...data.pages[0], ownReview }, ...data.pages.slice(1)],
				},
		);
		invalidateKeys(queryClient, [queryKeys.locations.all]);
	},
});
