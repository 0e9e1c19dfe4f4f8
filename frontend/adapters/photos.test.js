import { storedUris } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { photos } from "./photos";

jest.mock("expo-file-system", () => require("../test/fileSystemMock"));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
	getPendingResultAsync: jest.fn(),
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
	requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const PICKED_URI = "file:///cache/picked.heic";
const RESIZED_URI = "file:///cache/resized.jpg";

const createContext = (size) => ({
	resize: jest.fn(),
	release: () => {},
	renderAsync: async () => ({
		...size,
		release: () => {},
		saveAsync: async () => {
			storedUris.add(RESIZED_URI);
			return { uri: RESIZED_URI, ...size };
		},
	}),
});

const pickFromLibrary = (uri = PICKED_URI) => {
	storedUris.add(uri);
	ImagePicker.launchImageLibraryAsync.mockResolvedValue({
		assets: [{ uri, width: 0, height: 0 }],
	});
	return photos.pick({ source: "library", maxCount: 1 });
};

beforeEach(() => {
	storedUris.clear();
	ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
	ImageManipulator.manipulate.mockReturnValue(createContext({ width: 800, height: 600 }));
});

test.each([
	["library", ImagePicker.requestMediaLibraryPermissionsAsync],
	["camera", ImagePicker.requestCameraPermissionsAsync],
])("reports a denied %s permission", async (source, requestPermission) => {
	requestPermission.mockResolvedValue({ granted: false });

	expect(await photos.pick({ source, maxCount: 1 })).toEqual({
		status: "denied",
		photos: [],
	});
});

test("a cancelled picker gives no photos", async () => {
	ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await photos.pick({ source: "library", maxCount: 4 })).toEqual({
		status: "granted",
		photos: [],
	});
});

test("keeps only the resized copy, outside the cache", async () => {
	const result = await pickFromLibrary();

	expect([...storedUris]).toEqual([`file:///documents/photos/${result.photos[0].name}`]);
});

test("leaves a picked file outside the cache in place", async () => {
	await pickFromLibrary("file:///gallery/original.jpg");

	expect(storedUris).toContain("file:///gallery/original.jpg");
});

test("resizes a large photo whose size the picker does not know", async () => {
	const context = createContext({ width: 3000, height: 4000 });
	ImageManipulator.manipulate.mockReturnValue(context);

	await pickFromLibrary();

	expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
});

test("rejects a photo that cannot be decoded", async () => {
	const renderAsync = () => Promise.reject(new Error("unsupported format"));
	ImageManipulator.manipulate.mockReturnValue({ renderAsync });

	await expect(pickFromLibrary()).rejects.toThrow("unsupported format");
});

test("stores the photo of a pick that outlived the app", async () => {
	ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: PICKED_URI }] });

	const [photo] = await photos.takePending(1);

	expect(storedUris).toContain(photos.getUri(photo));
});

test("has no pending photos when the picker has no result", async () => {
	ImagePicker.getPendingResultAsync.mockResolvedValue(null);

	expect(await photos.takePending(1)).toEqual([]);
});

test("rejects the form part of a photo whose file is gone", async () => {
	await expect(photos.createFormPart({ name: "gone.jpg" })).rejects.toThrow("gone.jpg");
});

test("removing a photo whose file is gone is no error", () => {
	expect(() => photos.remove({ name: "gone.jpg" })).not.toThrow();
});

test("lists no names before the directory exists", () => {
	expect(photos.listNames()).toEqual([]);
});
