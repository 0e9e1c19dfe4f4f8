// A link can arrive while the driver is signed out or onboarding, when no navigator listens.
// The latest one waits here, and opens once.
import { Linking } from "react-native";

let pendingUrl = null;
let linkListener = null;

/** Starts with the link that launched the app. Returns a function that stops it. */
export const monitorDeepLinks = () => {
	pendingUrl = Linking.getInitialURL().catch(() => null);
	const subscription = Linking.addEventListener("url", ({ url }) => {
		if (linkListener) {
			linkListener(url);
		} else {
			pendingUrl = url;
		}
	});
	return () => subscription?.remove();
};

/** Resolves to the link that waits, or null, and clears it. */
export const takePendingLink = async () => {
	const url = pendingUrl;
	pendingUrl = null;
	return url;
};

/** Calls `listener(url)` for each later link, until the returned function is called. */
export const subscribeToLinks = (listener) => {
	linkListener = listener;
	return () => {
		linkListener = null;
	};
};
