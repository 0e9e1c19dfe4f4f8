import { usePreference } from "./usePreference";
import { useConfirmation } from "../components/Confirmation";
import { useAdapters } from "../context/AdaptersContext";
import { useRequestPushPermission } from "../queries/push";

const OFFER_INTERVAL_MS = 14 * 24 * 60 * 60 * 1000;

/** Returns `offerPush(message)`, to call right after an action whose answer comes later. */
export const usePushOffer = () => {
	const { push } = useAdapters();
	const requestConfirmation = useConfirmation();
	const requestPermission = useRequestPushPermission();
	const [lastOfferTime, saveLastOfferTime] = usePreference("lastPushOfferTime", 0);

	return async (message) => {
		const status = await push.getPermissionStatus({ shouldAsk: false });
		if (status !== "undetermined" || Date.now() - lastOfferTime < OFFER_INTERVAL_MS) {
			return;
		}
		saveLastOfferTime(Date.now());
		const isAccepted = await requestConfirmation({
			title: "Turn on notifications?",
			message,
			confirmLabel: "Turn on",
			cancelLabel: "Not now",
			variant: "primary",
		});
		if (isAccepted) {
			await requestPermission();
		}
	};
};
