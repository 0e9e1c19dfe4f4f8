import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useOpenPath } from "./useOpenPath";
import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import { useIsForeground } from "../hooks/useIsForeground";
import { useIsOnline } from "../hooks/useIsOnline";
import { usePositionSharing } from "../hooks/usePositionSharing";
import { ACCOUNT_KEY } from "../queries/accounts";
import { usePushRegistrationQuery, usePushTokenMutation } from "../queries/push";
import { applySocketEvents } from "../queries/socketEvents";
import { getAuthorizationHeaders } from "../services/httpClient";
import { openSocket } from "../services/socketConnection";

/** The socket closes in the background, which tells the server to send pushes instead. */
const useSocket = () => {
	const queryClient = useQueryClient();
	const { token } = useSession().session;
	const isOnline = useIsOnline();
	const shouldConnect = useIsForeground() && isOnline;

	useEffect(() => applySocketEvents(queryClient), [queryClient]);
	useEffect(() => {
		// If the token was revoked, this request's 401 signs the driver out.
		const onRefused = () => queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
		return shouldConnect ? openSocket({ token, onRefused }) : undefined;
	}, [shouldConnect, token, queryClient]);
};

const usePushNotifications = () => {
	const { push, crashReporter } = useAdapters();
	const { mutate: sendToken } = usePushTokenMutation();
	const openPath = useEffectEvent(useOpenPath());

	usePushRegistrationQuery();
	useEffect(() => push.subscribeToToken(sendToken), [push, sendToken]);
	useEffect(() => push.subscribeToTaps(({ path }) => path && openPath(path)), [push]);
	useEffect(
		() => () => {
			// The API drops the token at sign-out, but it is not told of one that happens offline.
			if (!getAuthorizationHeaders().Authorization) {
				push.unregister().catch(crashReporter.recordError);
			}
		},
		[push, crashReporter],
	);
};

/** Work that runs while a driver is signed in, whichever screen is open. */
export const AccountEffects = () => {
	useSocket();
	usePushNotifications();
	usePositionSharing();
	return null;
};
