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

afterEach(() => jest.useRealTimers());

test("reads a fresh position when no recent one is known", async () => {
	Location.getCurrentPositionAsync.mockResolvedValue({
		coords: { latitude: 41, longitude: -105, accuracy: 10 },
	});

	const result = await position.getCurrentPosition({ shouldAsk: true });

	expect(result).toEqual({
		status: "granted",
		position: { lat: 41, lng: -105 },
		isApproximate: false,
	});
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

test("reports a read that never completes as unavailable", async () => {
	jest.useFakeTimers();
	Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

	const reading = position.getCurrentPosition({ shouldAsk: true });
	await jest.advanceTimersByTimeAsync(15_000);

	expect(await reading).toEqual({ status: "unavailable" });
});

test("shows no location settings dialog without shouldAsk", async () => {
	Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
	Location.getCurrentPositionAsync.mockRejectedValue(
		new Error("location services are off"),
	);

	await position.getCurrentPosition({ shouldAsk: false });

	expect(
		Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog,
	).toBe(false);
});

test("marks a position with an accuracy of kilometers as approximate", async () => {
	Location.getCurrentPositionAsync.mockResolvedValue({
		coords: { latitude: 41, longitude: -105, accuracy: 2_000 },
	});

	const { isApproximate } = await position.getCurrentPosition({ shouldAsk: true });

	expect(isApproximate).toBe(true);
});
