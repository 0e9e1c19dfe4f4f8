// Stands in for socket.io-client. A test plays the server through `serverSocket`.
import { EventEmitter } from "node:events";

let latestSocket = null;

export const serverSocket = {
	/** Receives (name, payload) and returns the acknowledgement. */
	handleEvent: jest.fn(),
	accept: () => {
		latestSocket.connected = true;
		latestSocket.events.emit("connect");
	},
	emit: (name, payload) => latestSocket.events.emit("any", name, payload),
};

export const io = jest.fn(() => {
	const events = new EventEmitter();
	const socket = {
		events,
		active: true,
		connected: false,
		on: (name, listener) => events.on(name, listener),
		onAny: (listener) => events.on("any", listener),
		emit: (name, payload) => serverSocket.handleEvent(name, payload),
		emitWithAck: async (name, payload) => serverSocket.handleEvent(name, payload),
		timeout: () => socket,
		disconnect: () => (socket.connected = false),
	};
	latestSocket = socket;
	return socket;
});
