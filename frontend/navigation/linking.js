import { createURL } from "expo-linking";

import { STACK_SCREENS, TAB_SCREENS } from "./screens";
import { subscribeToLinks, takePendingLink } from "../services/deepLinks";

const mapPathsByName = (screens) =>
	Object.fromEntries(
		screens.filter(({ path }) => path).map(({ name, path }) => [name, path]),
	);

export const createLinking = () => ({
	prefixes: [createURL("/"), "haulpost://"],
	getInitialURL: takePendingLink,
	subscribe: subscribeToLinks,
	config: {
		// A deep link opens above the tabs, so that Back leads into the app.
		initialRouteName: "Tabs",
		screens: {
			Tabs: { screens: mapPathsByName(TAB_SCREENS) },
			...mapPathsByName(STACK_SCREENS),
		},
	},
});
