import { StackActions, useLinkBuilder, useNavigation } from "@react-navigation/native";
import { shallowEqual } from "react-redux";

// A newer server can name a screen that this version lacks.
const FALLBACK_PATH = "/notifications";

/** Returns a function that opens the screen at a push notification's path. */
export const useOpenPath = () => {
	const navigation = useNavigation();
	const { buildAction } = useLinkBuilder();

	const buildActionOrFallback = (path) => {
		try {
			return buildAction(path);
		} catch {
			return buildAction(FALLBACK_PATH);
		}
	};

	return (path) => {
		const action = buildActionOrFallback(path);
		const { name, params } = action.payload;
		const currentRoute = navigation.getCurrentRoute();
		// Navigating would reuse the screen, and move a comment typed for one post to another.
		const isOtherItem =
			currentRoute?.name === name &&
			!shallowEqual(currentRoute.params ?? {}, params ?? {});
		navigation.dispatch(isOtherItem ? StackActions.push(name, params) : action);
	};
};
