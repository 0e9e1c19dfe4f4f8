// The app's one socket. Listeners are kept here, so they outlive each connection.
import { io } from "socket.io-client";

import { ApiError, httpClient } from "./httpClient";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 15_000;
const REFUSAL_RETRY_DELAY_MS = 5_000;

const subscriptions = new Set();
let socket = null;

const notifyListeners = (name, payload) =>
	subscriptions.forEach(
		(subscription) => subscription.name === name && subscription.listener(payload),
	);

/**
 * Calls `listener(payload)` for each event `name`, until the returned function is called.
 * "resync" means that events may have been missed; it also follows every connection.
 */
export const subscribeToEvent = (name, listener) => {
	const subscription = { name, listener };
	subscriptions.add(subscription);
	return () => void subscriptions.delete(subscription);
};

/** Connects, and reconnects with backoff, until the returned function is called. */
export const openSocket = ({ token, onRefused }) => {
	// The library would read a path in the API's address as a namespace.
	const { origin, pathname } = new URL(`${httpClient.defaults.baseURL}/socket.io`);
	const connection = io(origin, {
		path: pathname,
		auth: { token },
		transports: ["websocket"],
		forceNew: true,
		reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
	});
	let retryTimer;

	// The library retries by itself, except when the server refused or closed the socket.
	const retryIfRefused = (reason) => {
		if (!connection.active && reason !== "io client disconnect") {
			onRefused();
			retryTimer = setTimeout(() => connection.connect(), REFUSAL_RETRY_DELAY_MS);
		}
	};
	connection.on("connect", () => notifyListeners("resync"));
	connection.on("connect_error", retryIfRefused);
	connection.on("disconnect", retryIfRefused);
	connection.onAny(notifyListeners);
	socket = connection;

	return () => {
		clearTimeout(retryTimer);
		connection.disconnect();
		socket = null;
	};
};

const isSocketConnected = () => Boolean(socket?.connected);

/** Resolves to the acknowledgement's data, and rejects with ApiError like an HTTP request. */
export const requestOverSocket = async (name, payload) => {
	if (!isSocketConnected()) {
		throw new ApiError({ code: "unreachable", message: "the socket is not connected" });
	}
	const acknowledgement = await socket
		.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
		.emitWithAck(name, payload)
		.catch(({ message }) => ({ error: { code: "timeout", message } }));
	if (acknowledgement.error) {
		throw new ApiError(acknowledgement.error);
	}
	return acknowledgement.data;
};

/** For an event that is worthless once it is late. It is dropped while disconnected. */
export const emitIfConnected = (name, payload) =>
	isSocketConnected() && socket.emit(name, payload);
