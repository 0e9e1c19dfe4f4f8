import { Linking } from "react-native";

import { monitorDeepLinks, subscribeToLinks, takePendingLink } from "./deepLinks";

const receiveLink = (url) => Linking.addEventListener.mock.lastCall[1]({ url });

beforeEach(() => {
	Linking.getInitialURL.mockResolvedValue("haulpost://launch");
	monitorDeepLinks();
});

test("the launch link opens once, and not again for the next account", async () => {
	expect([await takePendingLink(), await takePendingLink()]).toEqual([
		"haulpost://launch",
		null,
	]);
});

test("a link waits while no navigator listens", async () => {
	receiveLink("haulpost://later");

	expect(await takePendingLink()).toBe("haulpost://later");
});

test("a link goes to the navigator that listens", () => {
	const listener = jest.fn();
	const unsubscribe = subscribeToLinks(listener);

	receiveLink("haulpost://later");
	unsubscribe();

	expect(listener).toHaveBeenCalledWith("haulpost://later");
});
