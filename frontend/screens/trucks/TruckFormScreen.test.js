import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { TRUCK, api, createPage, renderApp } from "../../test/renderApp";

const saveTruckWith = async (valuesByLabel) => {
	api.onGet("/truck-profiles").reply(200, createPage([TRUCK]));
	api.onPost("/truck-profiles").reply(201, {});
	await renderApp({ path: "trucks" });
	fireEvent.press(await screen.findByRole("button", { name: "Add a truck" }));
	for (const [label, value] of Object.entries(valuesByLabel)) {
		fireEvent.changeText(await screen.findByLabelText(label), value);
	}
	fireEvent.press(screen.getByRole("button", { name: "Save truck" }));
};

test("sends feet and inches as inches", async () => {
	await saveTruckWith({ "Height, feet": "12", "Height, inches": "11" });

	await waitFor(() => expect(JSON.parse(api.history.post[0].data).heightIn).toBe(155));
});

test("names the range of a weight that is too high", async () => {
	await saveTruckWith({ "Gross weight": "800,000" });

	expect(await screen.findByText("Enter 10,000 to 200,000 lb.")).toBeVisible();
});

test("asks whether 53 ft on 5 axles is only the trailer", async () => {
	await saveTruckWith({ Length: "53", Axles: "5" });

	expect(await screen.findByText("Is 53 ft only the trailer?")).toBeVisible();
	expect(api.history.post).toEqual([]);
});
