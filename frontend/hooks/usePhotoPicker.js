import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useSnackbar } from "../components/Snackbar";
import { useAdapters } from "../context/AdaptersContext";

/**
 * Returns { pickPhotos, deniedSources }. `pickPhotos(source, maxCount)` takes "library" or "camera"
 * and resolves to local photos, none when cancelled or denied. Remove a photo that is not queued
 * with adapters.photos.remove.
 */
export const usePhotoPicker = () => {
	const { photos, crashReporter } = useAdapters();
	const { showError } = useSnackbar();
	const [deniedSources, setDeniedSources] = useState([]);

	useEffect(() => {
		// The driver may have gone to the settings to grant the permission.
		const subscription = AppState.addEventListener(
			"change",
			(state) => state === "background" && setDeniedSources([]),
		);
		return () => subscription.remove();
	}, []);

	const pickPhotos = async (source, maxCount = 1) => {
		try {
			const result = await photos.pick({ source, maxCount });
			if (result.status === "denied") {
				setDeniedSources((sources) => [...sources, source]);
			}
			return result.photos;
		} catch (error) {
			crashReporter.recordError(error);
			showError({ code: "invalid_photo" });
			return [];
		}
	};

	return { pickPhotos, deniedSources };
};
