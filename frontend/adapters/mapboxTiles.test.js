import { getTileUrlTemplate, probeTiles } from "./mapboxTiles";

beforeEach(() => {
	process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.token";
	globalThis.fetch = jest.fn(async () => ({ ok: true }));
});

test("requests 256-point tiles at double density", () => {
	expect(getTileUrlTemplate("dark")).toBe(
		"https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.token",
	);
});

test("tiles are available when one loads", async () => {
	expect(await probeTiles("light")).toBe(true);
});

test("tiles are unavailable without a token", async () => {
	process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "";

	expect(await probeTiles("light")).toBe(false);
});

test("tiles are unavailable when Mapbox refuses the token", async () => {
	fetch.mockResolvedValue({ ok: false, status: 401 });

	expect(await probeTiles("light")).toBe(false);
});

test("tiles are unavailable when the request fails", async () => {
	fetch.mockRejectedValue(new TypeError("Network request failed"));

	expect(await probeTiles("light")).toBe(false);
});
