import { useEffect, useEffectEvent, useRef } from "react";

import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";
import { useAdapters } from "../context/AdaptersContext";
import { useAccount, useUpdateProfileMutation } from "../queries/accounts";
import { sendPosition } from "../queries/nearby";

const UPDATE_INTERVAL_MS = 5 * 60_000;
const RETRY_DELAY_MS = 30_000;

/** Sends the driver's grid cell every 5 minutes, while visible and in the foreground. */
export const usePositionSharing = () => {
	const { position: positionAdapter } = useAdapters();
	const { nearbyVisible } = useAccount();
	const updateProfile = useUpdateProfileMutation();
	const isOnline = useIsOnline();
	const canSend = useIsForeground() && isOnline;
	const nextUpdateTime = useRef(0);
	const hideDriver = useEffectEvent(() => updateProfile.mutate({ nearbyVisible: false }));

	useEffect(() => {
		if (!nearbyVisible) {
			nextUpdateTime.current = 0;
		}
		if (!nearbyVisible || !canSend) {
			return;
		}
		let timer;
		let isStopped = false;

		/** Resolves to the delay until the next attempt. */
		const sharePosition = async () => {
			const { status, position } = await positionAdapter.getCurrentPosition({
				shouldAsk: false,
			});
			if (status === "denied") {
				hideDriver();
			}
			if (!position || isStopped) {
				return RETRY_DELAY_MS;
			}
			return sendPosition(position).then(
				() => UPDATE_INTERVAL_MS,
				(error) =>
					error.details?.retryAfterSeconds * 1000 ||
					(error.isRefusal ? UPDATE_INTERVAL_MS : RETRY_DELAY_MS),
			);
		};
		const scheduleUpdate = () => {
			timer = setTimeout(
				async () => {
					const delayMs = await sharePosition();
					if (!isStopped) {
						nextUpdateTime.current = Date.now() + delayMs;
						scheduleUpdate();
					}
				},
				Math.max(0, nextUpdateTime.current - Date.now()),
			);
		};

		scheduleUpdate();
		return () => {
			isStopped = true;
			clearTimeout(timer);
		};
	}, [nearbyVisible, canSend, positionAdapter]);
};
