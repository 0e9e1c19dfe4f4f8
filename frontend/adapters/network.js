import { addNetworkStateListener } from "expo-network";

export const network = {
	/** Calls `onChange` whenever the connection changes, until the returned function is called. */
	subscribe: (onChange) => {
		const subscription = addNetworkStateListener(() => onChange());
		return () => subscription.remove();
	},
};
