import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { ACCOUNT_KEY } from "./accounts";
import { invalidateKeys } from "./mutations";
import { usePagedQuery } from "./paging";
import { uploadPhoto } from "./photos";
import { queryKeys } from "./queryKeys";
import { useAdapters } from "../context/AdaptersContext";
import { httpClient } from "../services/httpClient";

export const VERIFICATION_KEYS = [ACCOUNT_KEY, queryKeys.verification.all];

/** The driver's latest submission, or null. */
export const useLatestVerificationQuery = () =>
	useQuery({
		queryKey: queryKeys.verification.part("latest"),
		queryFn: async () => (await httpClient.get("/verifications")).items[0] ?? null,
	});

/** Also refetches after a failure, since the upload may have arrived and only its response not. */
export const useSubmitLicenseMutation = () => {
	const { photos } = useAdapters();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (photo) => uploadPhoto(photos, photo, { path: "/verifications" }),
		onSuccess: () => invalidateKeys(queryClient, VERIFICATION_KEYS),
		onError: () => void invalidateKeys(queryClient, VERIFICATION_KEYS),
	});
};

export const useVerificationQueueQuery = () =>
	usePagedQuery({
		queryKey: queryKeys.moderation.part("verifications"),
		path: "/moderation/verifications",
		staleTime: 0,
	});

/** Rejects with `reason`, or approves without one. */
export const useVerificationDecisionMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ id, reason }) =>
			reason
				? httpClient.post(`/moderation/verifications/${id}/reject`, { reason })
				: httpClient.post(`/moderation/verifications/${id}/approve`),
		onSuccess: () => invalidateKeys(queryClient, [queryKeys.moderation.all]),
		onError: () => void invalidateKeys(queryClient, [queryKeys.moderation.all]),
	});
};
