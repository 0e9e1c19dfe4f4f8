import { addNetworkStateListener } from "expo-network";

import { network } from "./network";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

const remove = jest.fn();
addNetworkStateListener.mockReturnValue({ remove });

test("reports a lost connection as a change", () => {
	const onChange = jest.fn();
	network.subscribe(onChange);

	addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

	expect(onChange).toHaveBeenCalledTimes(1);
});

test("removes its listener when unsubscribed", () => {
	const unsubscribe = network.subscribe(() => {});

	unsubscribe();

	expect(remove).toHaveBeenCalledTimes(1);
});
