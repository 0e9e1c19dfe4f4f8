import { BackHandler } from "react-native";

export const backButton = {
	/** Calls `onPress` in place of the default action, until the returned function is called. */
	intercept: (onPress) => {
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onPress();
			return true;
		});
		return () => subscription.remove();
	},
};
