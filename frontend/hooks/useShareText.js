import { Share } from "react-native";

import { useSnackbar } from "../components/Snackbar";

/** Returns a function that opens the phone's share sheet with a text. */
export const useShareText = () => {
	const { showMessage } = useSnackbar();
	return (message) =>
		Share.share({ message }).catch(() =>
			showMessage("Sharing isn’t available right now.", "alert-circle"),
		);
};
