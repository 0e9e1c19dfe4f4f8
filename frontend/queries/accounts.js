import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { keepOffline } from "./offlineCopies";
import { queryKeys } from "./queryKeys";
import { useSession } from "../context/SessionContext";
import { httpClient } from "../services/httpClient";

/** @typedef {import("../services/apiTypes").components["schemas"]} Schemas */

export const ACCOUNT_KEY = queryKeys.account.part("me");

export const useAccountQuery = () =>
	useQuery({
		queryKey: ACCOUNT_KEY,
		queryFn: () => httpClient.get("/me"),
		initialData: useSession().session.initialAccount,
		...keepOffline(),
	});

/**
 * The signed-in driver. Screens are mounted only after it has loaded.
 * @returns {Schemas["AccountResponse"]}
 */
export const useAccount = () => useAccountQuery().data;

export const useUpdateProfileMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		/** @param {Schemas["ProfileUpdateRequest"]} changes */
		mutationFn: (changes) => httpClient.patch("/me", changes),
		onSuccess: (account) => queryClient.setQueryData(ACCOUNT_KEY, account),
	});
};
