import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useDispatch } from "react-redux";

import { invalidateKeys } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { clearPhotoCache, uploadPhoto } from "./photos";
import { queryKeys } from "./queryKeys";
import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import { httpClient } from "../services/httpClient";
import { deleteAccountStore } from "../store";
import { offlineCopiesCleared } from "../store/offlineCopies";
import { removeOrphanedPhotos } from "../store/orphanedPhotos";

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

// These show the driver's name or photo, or depend on the driver's qualifications.
const PROFILE_DEPENDENT_KEYS = [
	queryKeys.drivers.all,
	queryKeys.jobs.all,
	queryKeys.points.all,
	queryKeys.posts.all,
];

const useAccountMutation = (mutationFn) => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn,
		// One at a time, so that an earlier response cannot overwrite a later one.
		scope: { id: "account" },
		onSuccess: (account) => {
			queryClient.setQueryData(ACCOUNT_KEY, account);
			invalidateKeys(queryClient, PROFILE_DEPENDENT_KEYS);
		},
	});
};

export const useUpdateProfileMutation = () =>
	useAccountMutation(
		/** @param {Schemas["ProfileUpdateRequest"]} changes */
		(changes) => httpClient.patch("/me", changes),
	);

/** Takes a local photo, which it removes afterwards, or null for no photo. */
export const useSetAvatarMutation = () => {
	const { photos } = useAdapters();
	return useAccountMutation(async (photo) => {
		const upload =
			photo &&
			(await uploadPhoto(photos, photo, { purpose: "avatar" }).finally(() =>
				photos.remove(photo),
			));
		return httpClient.patch("/me", { avatarPhotoId: upload?.id ?? null });
	});
};

export const useChangePasswordMutation = () =>
	useMutation({
		/** @param {Schemas["PasswordChangeRequest"]} request */
		mutationFn: (request) => httpClient.put("/me/password", request),
	});

/** Also removes what this phone stores for the account, photos included. */
export const useDeleteAccountMutation = () => {
	const { session, endSession } = useSession();
	const { photos, crashReporter } = useAdapters();
	const dispatch = useDispatch();
	return useMutation({
		mutationFn: (password) => httpClient.delete("/me", { data: { password } }),
		onSuccess: async () => {
			dispatch(offlineCopiesCleared());
			await endSession();
			await deleteAccountStore(session.userId)
				.then(() => removeOrphanedPhotos(photos))
				.then(clearPhotoCache)
				.catch(crashReporter.recordError);
		},
	});
};
