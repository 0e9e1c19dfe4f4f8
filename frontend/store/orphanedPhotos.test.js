import AsyncStorage from "@react-native-async-storage/async-storage";

import { openAccountStore } from ".";
import { removeOrphanedPhotos } from "./orphanedPhotos";
import { preferenceSaved } from "./preferences";
import { writeQueued } from "./writeQueue";

const PHOTO = { name: "photo.jpg" };

const createPhotoAdapter = () => ({ listNames: () => [PHOTO.name], remove: jest.fn() });

const persistAction = async (action) => {
	const { store, persistor } = await openAccountStore("driver-1");
	store.dispatch(action);
	await persistor.flush();
};

test("removes a photo that nothing stored names", async () => {
	const photoAdapter = createPhotoAdapter();

	await removeOrphanedPhotos(photoAdapter);

	expect(photoAdapter.remove).toHaveBeenCalledWith(PHOTO);
});

test.each([
	["queued write", writeQueued({ id: "write-1", photos: [PHOTO] })],
	["draft", preferenceSaved({ name: "postDraft", value: { photos: [PHOTO] } })],
])("keeps the photo of a %s", async (_, action) => {
	const photoAdapter = createPhotoAdapter();
	await persistAction(action);

	await removeOrphanedPhotos(photoAdapter);

	expect(photoAdapter.remove).not.toHaveBeenCalled();
});

test("removes nothing when the storage cannot be read", async () => {
	const photoAdapter = createPhotoAdapter();
	AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("database is locked"));

	await expect(removeOrphanedPhotos(photoAdapter)).rejects.toThrow("database is locked");

	expect(photoAdapter.remove).not.toHaveBeenCalled();
});
