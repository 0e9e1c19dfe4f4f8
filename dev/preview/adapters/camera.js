// Stands in for frontend/adapters/camera.js. It "sees" haulpostDevice.scannedText.
import { useEffect, useEffectEvent } from "react";

import { getDeviceState } from "../settings";
import { requestPermissionStatus } from "./permissions";

const FRAME_INTERVAL_MS = 200;

const CodeScanner = ({ onScan }) => {
	const scanFrame = useEffectEvent(() => {
		const { scannedText } = getDeviceState();
		if (scannedText) {
			onScan(scannedText);
		}
	});
	useEffect(() => {
		const timer = setInterval(() => scanFrame(), FRAME_INTERVAL_MS);
		return () => clearInterval(timer);
	}, []);
	const background = "radial-gradient(circle at 50% 45%, #46506a, #0b0f1a 75%)";
	return <div style={{ position: "absolute", inset: 0, background }} />;
};

export const camera = {
	CodeScanner,
	getPermissionStatus: async (options) => requestPermissionStatus("camera", options),
};
