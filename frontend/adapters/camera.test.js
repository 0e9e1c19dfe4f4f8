import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";

import { camera } from "./camera";

jest.mock("expo-camera", () => ({
	Camera: {
		getCameraPermissionsAsync: jest.fn(),
		requestCameraPermissionsAsync: jest.fn(),
	},
	CameraView: "CameraView",
}));

beforeEach(() => jest.clearAllMocks());

test("reports a denied permission", async () => {
	Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: "denied" });

	expect(await camera.getPermissionStatus({ shouldAsk: true })).toBe("denied");
});

test("shows no permission prompt without shouldAsk", async () => {
	Camera.getCameraPermissionsAsync.mockResolvedValue({ status: "undetermined" });

	await camera.getPermissionStatus({ shouldAsk: false });

	expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("reports the text of a scanned code", () => {
	const onScan = jest.fn();
	render(<camera.CodeScanner onScan={onScan} />);

	fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "some text" });

	expect(onScan).toHaveBeenCalledWith("some text");
});
