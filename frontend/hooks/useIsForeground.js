import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribe = (listener) => {
	const subscription = AppState.addEventListener("change", listener);
	return () => subscription?.remove();
};
// iOS is "inactive" under a permission prompt or the control center, which is not leaving the app.
const getSnapshot = () => AppState.currentState !== "background";

export const useIsForeground = () => useSyncExternalStore(subscribe, getSnapshot);
