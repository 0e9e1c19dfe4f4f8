import { Image } from "expo-image";

import { ApiError, getAuthorizationHeaders, httpClient } from "../services/httpClient";

const UPLOAD_TIMEOUT_MS = 120_000;

/** The `source` of an expo-image for a photo path of the API. */
export const getPhotoSource = (path) => ({
	uri: httpClient.defaults.baseURL + path,
	headers: getAuthorizationHeaders(),
});

/** Removes the downloaded photos, which include those of private chats. */
export const clearPhotoCache = () => Image.clearDiskCache();

/**
 * Sends a local photo as the multipart field `file`, and resolves to the response.
 * `purpose` is "post", "avatar" or "message"; another `path` needs none.
 */
export const uploadPhoto = async (
	photoAdapter,
	photo,
	{ path = "/photos", purpose, signal },
) => {
	const filePart = await photoAdapter.createFormPart(photo).catch((error) => {
		throw new ApiError({ code: "photo_missing", message: error.message, status: 422 });
	});
	const form = new FormData();
	form.append("file", filePart);
	if (purpose) {
		form.append("purpose", purpose);
	}
	return httpClient.post(path, form, {
		signal,
		timeout: UPLOAD_TIMEOUT_MS,
		// Without it, axios labels the body as URL-encoded on Android.
		headers: { "Content-Type": "multipart/form-data" },
	});
};
