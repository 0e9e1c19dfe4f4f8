import { useQuery } from "@tanstack/react-query";

import { useIdempotentPost } from "./idempotentPost";
import { useInvalidatingMutation } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

/** @typedef {import("../services/apiTypes").components["schemas"]} Schemas */

/** The driver's trucks, the default first. */
export const useTrucksQuery = () =>
	useQuery({
		queryKey: queryKeys.trucks.list(),
		/** @returns {Promise<Schemas["TruckProfileResponse"][]>} */
		queryFn: async () => (await httpClient.get("/truck-profiles")).items,
		...keepOffline(),
	});

/** Updates the truck with `id`, or creates one. The first truck completes onboarding. */
export const useSaveTruckMutation = () => {
	const createTruck = useIdempotentPost("/truck-profiles");
	return useInvalidatingMutation(
		({ id, ...truck }) =>
			id ? httpClient.put(`/truck-profiles/${id}`, truck) : createTruck(truck),
		[queryKeys.trucks.all, queryKeys.account.all],
	);
};

export const useSetDefaultTruckMutation = () =>
	useInvalidatingMutation(
		(id) => httpClient.put(`/truck-profiles/${id}/default`),
		[queryKeys.trucks.all],
	);

export const useDeleteTruckMutation = () =>
	useInvalidatingMutation(
		(id) => httpClient.delete(`/truck-profiles/${id}`),
		[queryKeys.trucks.all],
	);
