import { useSyncExternalStore } from "react";

const TICK_MS = 15_000;

const subscribe = (listener) => {
	const timer = setInterval(listener, TICK_MS);
	return () => clearInterval(timer);
};
const getSnapshot = () => Math.ceil(Date.now() / TICK_MS) * TICK_MS;

/** The time in milliseconds. It advances a few times a minute, so that shown ages stay true. */
export const useCurrentTime = () => useSyncExternalStore(subscribe, getSnapshot);
