import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";

import { useIsForeground } from "../../hooks/useIsForeground";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useMarkReadMutation } from "../../queries/messages";

// A burst of messages sends one receipt.
const RECEIPT_DELAY_MS = 200;

/** Marks the thread as read, as far as it is complete, while the driver can see it. */
export const useReadReceipts = (conversationId, thread) => {
	const { mutate: markRead } = useMarkReadMutation(conversationId);
	const isFocused = useIsFocused();
	const isForeground = useIsForeground();
	const canReport = useIsOnline() && isFocused && isForeground;
	const sequence = thread?.synced?.sequence;
	const unreportedSequence = useRef(null);

	const sendReceipt = useCallback(() => {
		if (unreportedSequence.current) {
			markRead(unreportedSequence.current);
			unreportedSequence.current = null;
		}
	}, [markRead]);

	useEffect(() => {
		if (canReport) {
			unreportedSequence.current = sequence;
			const timer = setTimeout(sendReceipt, RECEIPT_DELAY_MS);
			return () => clearTimeout(timer);
		}
	}, [canReport, sequence, sendReceipt]);

	// Leaving the thread sends a delayed receipt at once.
	useEffect(() => (canReport ? sendReceipt : undefined), [canReport, sendReceipt]);
};
