import { useIsOnline } from "./useIsOnline";

/** A listed location's `openState`. Offline, the API's answer may be from many hours ago. */
export const useOpenState = ({ openState, hours }) =>
	useIsOnline() || hours === "24/7" ? openState : "unknown";
