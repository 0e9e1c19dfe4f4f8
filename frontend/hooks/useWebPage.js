import { openBrowserAsync } from "expo-web-browser";

import { useIsOnline } from "./useIsOnline";
import { useSnackbar } from "../components/Snackbar";
import { usePalette } from "../context/PaletteContext";
import { isWebUrl } from "../utils/links";

/** Returns a function that opens an http or https URL in the in-app browser, and no other URL. */
export const useWebPage = () => {
	const palette = usePalette();
	const isOnline = useIsOnline();
	const { showError } = useSnackbar();

	return async (url) => {
		if (!isWebUrl(url) || !isOnline) {
			showError({ code: isOnline ? "page_unavailable" : "page_offline" });
			return;
		}
		await openBrowserAsync(url, {
			toolbarColor: palette.panelBackground,
			controlsColor: palette.tones.info.foreground,
		}).catch(() => showError({ code: "page_unavailable" }));
	};
};
