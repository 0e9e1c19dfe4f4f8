import AsyncStorage from "@react-native-async-storage/async-storage";

import { preferencesSlice } from "./preferences";
import { writeQueueSlice } from "./writeQueue";

// Drafts are preferences.
const SLICES_WITH_PHOTOS = [preferencesSlice, writeQueueSlice];

/**
 * Removes the local photos that no account's stored queue or draft names, such as a license photo
 * whose screen was open when the process ended. Call it only while no screen can hold a photo.
 */
export const removeOrphanedPhotos = async (photoAdapter) => {
	const photoNames = photoAdapter.listNames();
	if (photoNames.length === 0) {
		return;
	}
	const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
		SLICES_WITH_PHOTOS.some(({ name }) => key.endsWith(`/${name}`)),
	);
	const storedJson = (
		await Promise.all(keys.map((key) => AsyncStorage.getItem(key)))
	).join();
	photoNames
		.filter((name) => !storedJson.includes(name))
		.forEach((name) => photoAdapter.remove({ name }));
};
