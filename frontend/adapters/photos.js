import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

// The document directory, because the system may empty the cache while a photo waits in the queue.
const getDirectory = () => new Directory(Paths.document, "photos");
// A photo holds its file name only: iOS moves the directory when the app is updated.
const getFile = (photo) => new File(getDirectory(), photo.name);

const saveResizedJpeg = async (uri) => {
	const context = ImageManipulator.manipulate(uri);
	// The picker reports a size of 0 for some providers, so the decoded size is used.
	const original = await context.renderAsync();
	const { width, height } = original;
	if (Math.max(width, height) > MAX_EDGE_PX) {
		context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
	}
	const image = await context.renderAsync();
	const result = await image.saveAsync({
		format: SaveFormat.JPEG,
		compress: JPEG_QUALITY,
	});
	[image, original, context].forEach((nativeObject) => nativeObject.release());
	return result;
};

const deleteIfExists = (file) => {
	if (file.exists) {
		file.delete();
	}
};

const storeResizedCopy = async (asset) => {
	const { uri, width, height } = await saveResizedJpeg(asset.uri);
	const photo = { name: `${randomUUID()}.jpg`, width, height };
	getDirectory().create({ idempotent: true });
	await new File(uri).move(getFile(photo));
	// The picker leaves a full-size copy in the cache, which can be a driver's license.
	if (asset.uri.startsWith(Paths.cache.uri)) {
		deleteIfExists(new File(asset.uri));
	}
	return photo;
};

const storeResizedCopies = async (assets, maxCount) => {
	const storedPhotos = [];
	// One at a time: a decoded 50-megapixel photo takes 200 MB.
	for (const asset of (assets ?? []).slice(0, maxCount)) {
		storedPhotos.push(await storeResizedCopy(asset));
	}
	return storedPhotos;
};

const SOURCES = {
	library: {
		requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
		launch: (options) => ImagePicker.launchImageLibraryAsync(options),
	},
	camera: {
		requestPermission: () => ImagePicker.requestCameraPermissionsAsync(),
		launch: (options) => ImagePicker.launchCameraAsync(options),
	},
};

/** A local photo is { name, width, height }. It survives a restart until it is removed. */
export const photos = {
	/** `source` is "library" or "camera". Resolves to { status: "granted" | "denied", photos }. */
	pick: async ({ source, maxCount }) => {
		const { requestPermission, launch } = SOURCES[source];
		if (!(await requestPermission()).granted) {
			return { status: "denied", photos: [] };
		}
		const { assets } = await launch({
			mediaTypes: ["images"],
			allowsMultipleSelection: maxCount > 1,
			selectionLimit: maxCount,
		});
		return { status: "granted", photos: await storeResizedCopies(assets, maxCount) };
	},
	/** Resolves to the photos of a pick during which Android ended the app, once. */
	takePending: async (maxCount) =>
		storeResizedCopies((await ImagePicker.getPendingResultAsync())?.assets, maxCount),
	getUri: (photo) => getFile(photo).uri,
	/** Resolves to a value for FormData.append. Rejects when the file is gone. */
	createFormPart: async (photo) => {
		const file = getFile(photo);
		if (!file.exists) {
			throw new Error(`photo file ${photo.name} does not exist`);
		}
		return { uri: file.uri, name: photo.name, type: "image/jpeg" };
	},
	remove: (photo) => deleteIfExists(getFile(photo)),
	/** The names of all local photos, of every account. */
	listNames: () => {
		const directory = getDirectory();
		return directory.exists ? directory.list().map(({ name }) => name) : [];
	},
};
