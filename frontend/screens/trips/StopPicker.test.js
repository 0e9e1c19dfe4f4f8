import { fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { TRUCK, api, createPage, renderApp } from "../../test/renderApp";

const openPinMap = async () => {
	api.onGet("/truck-profiles").reply(200, createPage([TRUCK]));
	await renderApp({ path: "trip" });
	fireEvent.press(await screen.findByLabelText("Destination: not set"));
	fireEvent.press(await screen.findByText("Drop a pin on the map"));
	await screen.findByText("Tap the map to drop a pin.");
};
const listOpenModals = () =>
	screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);

test("the pin map opens in the picker's own modal", async () => {
	await openPinMap();

	expect(listOpenModals().length).toBe(1);
});

test("Android's back button leads from the pin map to the search", async () => {
	await openPinMap();

	fireEvent(listOpenModals()[0], "requestClose");

	expect(await screen.findByText("Drop a pin on the map")).toBeVisible();
});
