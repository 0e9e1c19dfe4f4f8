// Stands in for frontend/adapters/photos.js, with a file input and localStorage.
import { getPermissionStatus } from "../settings";

const MAX_EDGE_PX = 900;
const PERMISSION_NAMES = { library: "photos", camera: "camera" };

const chooseFiles = (maxCount) =>
	new Promise((resolve) => {
		const input = Object.assign(document.createElement("input"), {
			type: "file",
			accept: "image/*",
			multiple: maxCount > 1,
		});
		input.onchange = () => resolve([...input.files].slice(0, maxCount));
		input.oncancel = () => resolve([]);
		input.click();
	});

const storeResizedCopy = async (file) => {
	const bitmap = await createImageBitmap(file);
	const scale = Math.min(1, MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height));
	const size = {
		width: Math.round(bitmap.width * scale),
		height: Math.round(bitmap.height * scale),
	};
	const canvas = Object.assign(document.createElement("canvas"), size);
	canvas.getContext("2d").drawImage(bitmap, 0, 0, size.width, size.height);
	const photo = { name: `${crypto.randomUUID()}.jpg`, ...size };
	localStorage.setItem(`photo:${photo.name}`, canvas.toDataURL("image/jpeg", 0.8));
	return photo;
};

const getUri = (photo) => localStorage.getItem(`photo:${photo.name}`);

export const photos = {
	pick: async ({ source, maxCount }) =>
		getPermissionStatus(PERMISSION_NAMES[source]) === "denied"
			? { status: "denied", photos: [] }
			: {
					status: "granted",
					photos: await Promise.all((await chooseFiles(maxCount)).map(storeResizedCopy)),
				},
	takePending: async () => [],
	getUri,
	createFormPart: async (photo) =>
		new File([await (await fetch(getUri(photo))).blob()], photo.name),
	remove: (photo) => localStorage.removeItem(`photo:${photo.name}`),
	listNames: () =>
		Object.keys(localStorage)
			.filter((key) => key.startsWith("photo:"))
			.map((key) => key.slice("photo:".length)),
};
