import { io } from "socket.io-client";

import { setApiUrl } from "./httpClient";
import { openSocket, requestOverSocket } from "./socketConnection";

test.each([
	["https://example.com", "/socket.io"],
	["https://example.com/", "/socket.io"],
	["https://example.com/api", "/api/socket.io"],
])("the API at %s has its socket at %s", (apiUrl, expectedPath) => {
	setApiUrl(apiUrl);

	const closeSocket = openSocket({ token: "token" });
	closeSocket();

	expect(io).toHaveBeenLastCalledWith(
		"https://example.com",
		expect.objectContaining({ path: expectedPath }),
	);
});

test("a request without a connection fails as unreachable", async () => {
	await expect(requestOverSocket("message.send", {})).rejects.toMatchObject({
		code: "unreachable",
	});
});
