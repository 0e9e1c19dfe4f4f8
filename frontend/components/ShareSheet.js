import { useState } from "react";

import { MenuSheet } from "./MenuSheet";
import { SendToFriendSheet } from "./SendToFriendSheet";
import { useShareText } from "../hooks/useShareText";

/** Shares `text` with a friend or another app. With `locationId`, a friend gets that location's card. */
export const ShareSheet = ({ isOpen, onClose, text, locationId }) => {
	const shareText = useShareText();
	const [isSending, setIsSending] = useState(false);
	return (
		<>
			<MenuSheet
				title="Share"
				isOpen={isOpen}
				onClose={onClose}
				items={[
					{
						icon: "chatbubble",
						label: "Send to a friend",
						onPress: () => setIsSending(true),
					},
					{
						icon: "share-outline",
						tone: "neutral",
						label: "Share another way",
						onPress: () => shareText(text),
					},
				]}
			/>
			<SendToFriendSheet
				text={locationId ? undefined : text}
				locationId={locationId}
				isOpen={isSending}
				onClose={() => setIsSending(false)}
			/>
		</>
	);
};
