import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import { usePreference } from "./usePreference";
import { useSnackbar } from "../components/Snackbar";
import { useAdapters } from "../context/AdaptersContext";

/**
 * Returns { pickPhotos, deniedSources }. `pickPhotos(source, maxCount)` takes "library" or "camera"
 * and resolves to local photos, none when cancelled or denied. Remove a photo that is not queued
 * with adapters.photos.remove.
 *
 * Android can end the app while the picker is open. When the caller with the same `recoveryKey`
 * next mounts, its `onRecovered` receives the photos of that pick.
 */
export const usePhotoPicker = ({ recoveryKey, onRecovered } = {}) => {
	const { photos, crashReporter } = useAdapters();
	const { showError } = useSnackbar();
	const [deniedSources, setDeniedSources] = useState([]);
	const [openPick, saveOpenPick] = usePreference("openPhotoPick");

	useEffect(() => {
		// The driver may have gone to the settings to grant the permission.
		const subscription = AppState.addEventListener(
			"change",
			(state) => state === "background" && setDeniedSources([]),
		);
		return () => subscription.remove();
	}, []);

	const reportFailure = (error) => {
		crashReporter.recordError(error);
		showError({ code: "invalid_photo" });
		return [];
	};

	const recoverPhotos = useEffectEvent(async () => {
		if (recoveryKey && openPick?.recoveryKey === recoveryKey) {
			saveOpenPick(null);
			onRecovered(await photos.takePending(openPick.maxCount).catch(reportFailure));
		}
	});
	useEffect(() => {
		recoverPhotos();
	}, []);

	const pickPhotos = async (source, maxCount = 1) => {
		saveOpenPick({ recoveryKey, maxCount });
		try {
			const result = await photos.pick({ source, maxCount });
			if (result.status === "denied") {
				setDeniedSources((sources) => [...sources, source]);
			}
			return result.photos;
		} catch (error) {
			return reportFailure(error);
		} finally {
			saveOpenPick(null);
		}
	};

	return { pickPhotos, deniedSources };
};
