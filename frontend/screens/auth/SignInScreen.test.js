import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { ACCOUNT, api, createErrorBody, renderApp } from "../../test/renderApp";

const submitCredentials = (email = "driver@example.com") => {
	fireEvent.changeText(screen.getByLabelText("Email"), email);
	fireEvent.changeText(screen.getByLabelText("Password"), "a-long-password");
	fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
};

test("stores the token in secure storage", async () => {
	api.onPost("/auth/login").reply(200, { token: "new-token", user: ACCOUNT });
	const { adapters } = await renderApp({ account: null });

	submitCredentials();

	await screen.findByRole("button", { name: "Your profile" });
	expect(await adapters.secureStorage.getItem("session")).toContain("new-token");
});

test("opens a link that arrived while signed out", async () => {
	api.onPost("/auth/login").reply(200, { token: "new-token", user: ACCOUNT });
	Linking.addEventListener.mockClear();
	await renderApp({ account: null });
	Linking.addEventListener.mock.calls.forEach(([, listener]) =>
		listener({ url: "haulpost://chats" }),
	);

	submitCredentials();

	expect(await screen.findByRole("heading", { name: "Chats" })).toBeVisible();
});

test("shows the form when the stored session cannot be read", async () => {
	const secureStorage = { getItem: () => Promise.reject(new Error("could not decrypt")) };
	const crashReporter = { recordError: jest.fn() };

	await renderApp({ account: null, adapters: { secureStorage, crashReporter } });

	expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("rejects a malformed email without a request", async () => {
	await renderApp({ account: null });

	submitCredentials("driver@example");

	expect(
		await screen.findByText("That doesn’t look like an email address."),
	).toBeVisible();
	expect(api.history.post).toEqual([]);
});

test("keeps the input after wrong credentials", async () => {
	api.onPost("/auth/login").reply(401, createErrorBody("invalid_credentials"));
	await renderApp({ account: null });

	submitCredentials();

	await screen.findByText("That email and password don’t match.");
	expect(screen.getByLabelText("Email")).toHaveDisplayValue("driver@example.com");
});

test("asks for a retry when the API is unreachable", async () => {
	api.onPost("/auth/login").networkError();
	await renderApp({ account: null });

	submitCredentials();

	expect(await screen.findByText(/Can’t reach Haulpost/)).toBeVisible();
});

test("times out after 15 seconds", async () => {
	api.onPost("/auth/login").timeout();
	await renderApp({ account: null });

	submitCredentials();

	expect(await screen.findByText(/That took too long/)).toBeVisible();
	expect(api.history.post[0].timeout).toBe(15_000);
});
