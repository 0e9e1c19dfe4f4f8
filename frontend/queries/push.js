import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";
import { useAdapters } from "../context/AdaptersContext";
import { httpClient } from "../services/httpClient";

const REGISTRATION_KEY = queryKeys.account.part("push");

/** Registers the phone once permission exists. Until then it checks again on each foreground. */
export const usePushRegistrationQuery = () => {
	const { push } = useAdapters();
	return useQuery({
		queryKey: REGISTRATION_KEY,
		queryFn: async () => {
			const status = await push.getPermissionStatus({ shouldAsk: false });
			if (status === "granted") {
				await httpClient.put("/me/push-token", await push.getToken());
			}
			return status;
		},
		staleTime: (query) => (query.state.data === "granted" ? Infinity : 0),
	});
};

/** Sends a token that the phone has replaced. After a failure, registration starts over. */
export const usePushTokenMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (deviceToken) => httpClient.put("/me/push-token", deviceToken),
		onError: () =>
			queryClient.invalidateQueries({ queryKey: REGISTRATION_KEY, refetchType: "none" }),
	});
};

export const useRequestPushPermission = () => {
	const { push } = useAdapters();
	const queryClient = useQueryClient();
	return async () => {
		await push.getPermissionStatus({ shouldAsk: true });
		queryClient.invalidateQueries({ queryKey: REGISTRATION_KEY });
	};
};
