import { act, screen } from "@testing-library/react-native";

import { renderApp } from "../test/renderApp";

test("an open screen follows the truck", async () => {
	let position = { lat: 39.13, lng: -88.56 };
	const getCurrentPosition = async () => ({ status: "granted", position });
	await renderApp({ path: "roadside", adapters: { position: { getCurrentPosition } } });
	await screen.findByText(/39\.1300 North/);

	position = { lat: 39.14, lng: -88.56 };
	await act(() => jest.advanceTimersByTimeAsync(20_000));

	expect(await screen.findByText(/39\.1400 North/)).toBeVisible();
});
