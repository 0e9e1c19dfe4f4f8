import * as Location from "expo-location";

import { position } from "./position";

jest.mock("expo-location", () => ({
	Accuracy: { High: 4 },
	getCurrentPositionAsync: jest.fn(),
	getForegroundPermissionsAsync: jest.fn(),
	getLastKnownPositionAsync: jest.fn(),
	requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
	Location.requestForegroundPermissionsAsync
		.mockReset()
		.mockResolvedValue({ status: "granted" });
	Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test("reads a fresh position when no recent one is known", async () => {
	Location.getCurrentPositionAsync.mockResolvedValue({
		coords: { latitude: 41, longitude: -105 },
	});

	const result = await position.getCurrentPosition({ shouldAsk: true });

	expect(result).toEqual({ status: "granted", position: { lat: 41, lng: -105 } });
});

test("reports a denied permission", async () => {
	Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });

	expect(await position.getCurrentPosition({ shouldAsk: true })).toEqual({
		status: "denied",
	});
});

test("shows no permission prompt without shouldAsk", async () => {
	Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });

	await position.getCurrentPosition({ shouldAsk: false });

	expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("reports a phone without a fix as unavailable", async () => {
	Location.getCurrentPositionAsync.mockRejectedValue(
		new Error("location services are off"),
	);

	expect(await position.getCurrentPosition({ shouldAsk: true })).toEqual({
		status: "unavailable",
	});
});
