import { screen } from "@testing-library/react-native";

import { renderApp } from "../../test/renderApp";

test("an approximate position is not offered to the dispatcher", async () => {
	const reading = {
		status: "granted",
		position: { lat: 39.13, lng: -88.56 },
		isApproximate: true,
	};

	await renderApp({
		path: "roadside",
		adapters: { position: { getCurrentPosition: async () => reading } },
	});

	await screen.findByText(/only a rough position/);
	expect(screen.queryByText(/39\.1300 North/)).toBeNull();
});
