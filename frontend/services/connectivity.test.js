import { onlineManager } from "@tanstack/react-query";
import AxiosMockAdapter from "axios-mock-adapter";
import { AppState } from "react-native";

import { monitorConnectivity } from "./connectivity";
import { httpClient } from "./httpClient";

const api = new AxiosMockAdapter(httpClient);
const network = { subscribe: jest.fn(() => () => {}) };
let stopMonitoring;

const settleRequests = (milliseconds = 10) => jest.advanceTimersByTimeAsync(milliseconds);

beforeEach(async () => {
	jest.useFakeTimers();
	api.reset();
	api.onGet("/ping").reply(204);
	stopMonitoring = monitorConnectivity(network);
	await settleRequests();
});

afterEach(() => {
	stopMonitoring();
	jest.useRealTimers();
});

test("stays online when the network changes but the API answers", async () => {
	network.subscribe.mock.lastCall[0]();
	await settleRequests();

	expect(onlineManager.isOnline()).toBe(true);
});

test("goes offline when requests fail without any network event", async () => {
	api.onGet("/ping").networkError();

	await httpClient.get("/ping").catch(() => {});
	await settleRequests();

	expect(onlineManager.isOnline()).toBe(false);
});

test("comes back online by the timer", async () => {
	onlineManager.setOnline(false);

	await settleRequests(5_010);

	expect(onlineManager.isOnline()).toBe(true);
});

test("checks again when the app returns to the foreground", async () => {
	onlineManager.setOnline(false);

	AppState.addEventListener.mock.lastCall[1]("active");
	await settleRequests();

	expect(onlineManager.isOnline()).toBe(true);
});
