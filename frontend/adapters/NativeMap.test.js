import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { probeTiles } from "./mapboxTiles";
import { NativeMap } from "./NativeMap";

jest.mock("react-native-maps", () => ({
	__esModule: true,
	default: "MapView",
	Polyline: "Polyline",
	UrlTile: "UrlTile",
}));
jest.mock("./mapboxTiles", () => ({
	getTileUrlTemplate: (name) => name,
	probeTiles: jest.fn(),
}));

const fitToCoordinates = jest.fn();
const onTileStatusChange = jest.fn();

const createMap = (props) => (
	<NativeMap
		bounds={{ south: 39, north: 40, west: -89, east: -88 }}
		padding={{ top: 100, bottom: 200, left: 32, right: 32 }}
		mapStyle="light"
		markers={[]}
		lines={[{ id: "route", positions: [{ lat: 39, lng: -89 }] }]}
		circles={[]}
		isInteractive
		onTileStatusChange={onTileStatusChange}
		{...props}
	/>
);
const renderMap = () =>
	render(createMap(), { createNodeMock: () => ({ fitToCoordinates }) });
const layOutMap = (height) =>
	fireEvent(screen.root, "layout", { nativeEvent: { layout: { height } } });

beforeEach(() => {
	jest.clearAllMocks();
	probeTiles.mockResolvedValue(true);
});

test("does not move the camera before the map has a size", () => {
	renderMap();

	fireEvent(screen.root, "mapReady");

	expect(fitToCoordinates).not.toHaveBeenCalled();
});

test("reduces a padding that is taller than the map", () => {
	renderMap();

	fireEvent(screen.root, "mapReady");
	layOutMap(150);

	expect(fitToCoordinates.mock.lastCall[1].edgePadding).toMatchObject({
		top: 40,
		bottom: 80,
	});
});

test("mounts the route again above the tiles of a new style", () => {
	renderMap();
	const firstLine = screen.UNSAFE_getByType("Polyline");

	screen.rerender(createMap({ mapStyle: "satellite" }));

	expect(screen.UNSAFE_getByType("Polyline") === firstLine).toBe(false);
});

test("reports tiles that fail", async () => {
	probeTiles.mockResolvedValue(false);

	renderMap();
	await act(async () => {});

	expect(onTileStatusChange).toHaveBeenCalledWith(false);
});

test("ignores the late failure of an earlier style", async () => {
	let resolveFirstProbe;
	probeTiles.mockReturnValueOnce(new Promise((resolve) => (resolveFirstProbe = resolve)));
	renderMap();
	screen.rerender(createMap({ mapStyle: "satellite" }));

	await act(async () => resolveFirstProbe(false));

	expect(onTileStatusChange.mock.calls).toEqual([[true]]);
});
