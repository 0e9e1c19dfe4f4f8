import { useMutation } from "@tanstack/react-query";
import { useDispatch } from "react-redux";

import { clearPhotoCache } from "./photos";
import { useSession } from "../context/SessionContext";
import { httpClient } from "../services/httpClient";
import { offlineCopiesCleared } from "../store/offlineCopies";

const SIGN_OUT_TIMEOUT_MS = 3_000;

const useSessionMutation = (path) => {
	const { startSession } = useSession();
	return useMutation({
		mutationFn: async (body) => startSession(await httpClient.post(path, body)),
	});
};

export const useSignInMutation = () => useSessionMutation("/auth/login");

export const useRegistrationMutation = () => useSessionMutation("/auth/register");

export const usePasswordResetMutation = () => useSessionMutation("/auth/password-reset");

export const useResetCodeMutation = () =>
	useMutation({
		mutationFn: (email) => httpClient.post("/auth/password-reset-codes", { email }),
	});

/** The phone signs out even when the API cannot be told. Unsent writes stay with the account. */
export const useSignOutMutation = () => {
	const { endSession } = useSession();
	const dispatch = useDispatch();
	return useMutation({
		mutationFn: () =>
			httpClient.post("/auth/logout", null, { timeout: SIGN_OUT_TIMEOUT_MS }),
		onSettled: () => {
			dispatch(offlineCopiesCleared());
			return endSession().then(clearPhotoCache);
		},
	});
};
