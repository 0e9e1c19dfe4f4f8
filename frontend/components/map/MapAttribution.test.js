import { fireEvent, render, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { MapCanvas } from "./MapCanvas";
import { AdaptersProvider } from "../../context/AdaptersContext";
import { PaletteProvider } from "../../context/PaletteContext";
import { createFakeAdapters } from "../../test/fakeAdapters";
import { SnackbarProvider } from "../Snackbar";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const renderMap = async (props) => {
	render(
		<AdaptersProvider value={createFakeAdapters()}>
			<PaletteProvider>
				<SnackbarProvider>
					<MapCanvas {...props} />
				</SnackbarProvider>
			</PaletteProvider>
		</AdaptersProvider>,
	);
	await screen.findByText("© Mapbox");
};

afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_LOGO_URL);

test.each([
	["© Mapbox", "https://www.mapbox.com/about/maps/"],
	["© OpenStreetMap", "https://www.openstreetmap.org/copyright"],
	["Improve this map", "https://www.mapbox.com/map-feedback/"],
])("a map that does not pan links %s", async (name, url) => {
	await renderMap({ isInteractive: false });

	fireEvent.press(screen.getByRole("link", { name }));

	expect(openBrowserAsync).toHaveBeenLastCalledWith(url, expect.anything());
});

test("a satellite map credits the imagery", async () => {
	await renderMap({ isSatellite: true });

	expect(screen.getByRole("link", { name: "© Maxar" })).toBeVisible();
});

test("a map shows the logo of the build", async () => {
	process.env.EXPO_PUBLIC_MAPBOX_LOGO_URL = "https://example.com/logo.svg";

	await renderMap();

	expect(screen.getByLabelText("Mapbox").props.source).toEqual([
		{ uri: "https://example.com/logo.svg" },
	]);
});
