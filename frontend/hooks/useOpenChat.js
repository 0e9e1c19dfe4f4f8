import { useNavigation } from "@react-navigation/native";

import { useVerificationGate } from "./useVerificationGate";
import { useSnackbar } from "../components/Snackbar";
import { useOpenConversationMutation } from "../queries/conversations";

/** `openChat` takes { driverId } or { meetupId }. With `shouldReplace`, the current screen closes. */
export const useOpenChat = ({ shouldReplace = false } = {}) => {
	const navigation = useNavigation();
	const runIfVerified = useVerificationGate();
	const { showError } = useSnackbar();
	const openConversation = useOpenConversationMutation();

	const showConversation = ({ id }) =>
		navigation[shouldReplace ? "replace" : "navigate"]("Conversation", {
			conversationId: id,
		});
	const openChat = (target) =>
		runIfVerified("send messages", () =>
			openConversation.mutate(target, {
				onSuccess: showConversation,
				onError: showError,
			}),
		);
	return { openChat, isOpening: openConversation.isPending };
};
