import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

/** Fills its parent, and calls `onScan(text)` for every frame that holds a code. */
const CodeScanner = ({ isTorchOn, onScan }) => (
	<CameraView
		style={StyleSheet.absoluteFill}
		facing="back"
		enableTorch={isTorchOn}
		barcodeScannerSettings={SCANNER_SETTINGS}
		onBarcodeScanned={({ data }) => onScan(data)}
	/>
);

export const camera = {
	CodeScanner,
	/** Resolves to "granted", "denied" or, only without `shouldAsk`, "undetermined". */
	getPermissionStatus: async ({ shouldAsk }) =>
		(
			await (shouldAsk
				? Camera.requestCameraPermissionsAsync()
				: Camera.getCameraPermissionsAsync())
		).status,
};
