import { Linking } from "react-native";

import { useSnackbar } from "../components/Snackbar";

/** Returns a function that dials a number. A device that cannot call shows the number instead. */
export const useCallPhone = () => {
	const { showMessage } = useSnackbar();
	return (phone) =>
		Linking.openURL(`tel:${phone.replace(/\s/g, "")}`).catch(() =>
			showMessage(phone, "call"),
		);
};
