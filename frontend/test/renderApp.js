import { render, screen } from "@testing-library/react-native";
import AxiosMockAdapter from "axios-mock-adapter";
import { Linking } from "react-native";

import { App } from "../App";
import { createFakeAdapters } from "./fakeAdapters";
import { httpClient } from "../services/httpClient";

export const ACCOUNT = {
	id: "driver-1",
	email: "driver@example.com",
	displayName: "Dana R.",
	role: "driver",
	verification: "verified",
	isVerified: true,
	homeState: "IL",
	experienceYears: 8,
	endorsements: [],
	jobType: "otr",
	nearbyVisible: false,
	isOnboarded: true,
};

export const TRUCK = {
	id: "truck-1",
	name: "Dry van",
	heightIn: 162,
	widthIn: 102,
	weightLb: 80_000,
	lengthFt: 72,
	axles: 5,
	hazmat: false,
	isDefault: true,
};

/** The API as the app sees it. A request without a handler gets 404. */
export const api = new AxiosMockAdapter(httpClient);

// The app's timers then advance only while a test waits, and none outlives its test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => api.reset());

export const createErrorBody = (code, fields) => ({
	code,
	message: code,
	fieldErrors: [],
	details: {},
	...fields,
});

export const createPage = (items) => ({ items, nextCursor: null });

export const createPost = (id, likeCount = 0) => ({
	id,
	author: { ...ACCOUNT, id: "driver-2", displayName: "Rosa P." },
	text: `Text of ${id}`,
	town: id,
	photos: [],
	likeCount,
	commentCount: 0,
	isLiked: false,
	createdAt: new Date().toISOString(),
});

/** Renders the whole app at the deep link `path`, signed in as `account` unless that is null. */
export const renderApp = async ({
	account = ACCOUNT,
	path,
	adapters: adapterOverrides,
} = {}) => {
	const adapters = createFakeAdapters(adapterOverrides);
	if (account) {
		const session = { token: `token-${account.id}`, userId: account.id };
		await adapters.secureStorage.setItem("session", JSON.stringify(session));
		api.onGet("/me").reply(200, account);
	}
	Linking.getInitialURL.mockResolvedValue(path ? `haulpost://${path}` : null);
	render(<App adapters={adapters} apiUrl="https://api.example.com" />);
	await screen.findAllByRole("button");
	return { adapters };
};
