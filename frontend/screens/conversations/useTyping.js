import { useEffect, useRef, useState } from "react";

import { emitIfConnected, subscribeToEvent } from "../../services/socketConnection";

const ANNOUNCE_INTERVAL_MS = 3_000;
const EXPIRY_MS = 5_000;

/** The id of the member who is typing, or null. */
export const useTypingDriverId = (conversationId) => {
	const [driverId, setDriverId] = useState(null);
	useEffect(() => {
		let timer;
		const subscriptions = [
			subscribeToEvent("typing", (event) => {
				if (event.conversationId === conversationId) {
					setDriverId(event.userId);
					clearTimeout(timer);
					timer = setTimeout(() => setDriverId(null), EXPIRY_MS);
				}
			}),
			subscribeToEvent("message.new", ({ senderId }) =>
				setDriverId((current) => (current === senderId ? null : current)),
			),
		];
		return () => {
			clearTimeout(timer);
			subscriptions.forEach((unsubscribe) => unsubscribe());
		};
	}, [conversationId]);
	return driverId;
};

/** Returns a function to call on every keystroke. */
export const useTypingAnnouncer = (conversationId) => {
	const lastTime = useRef(0);
	return () => {
		if (Date.now() - lastTime.current > ANNOUNCE_INTERVAL_MS) {
			lastTime.current = Date.now();
			emitIfConnected("typing", { conversationId });
		}
	};
};
