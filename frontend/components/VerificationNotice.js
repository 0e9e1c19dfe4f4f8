import { useNavigation } from "@react-navigation/native";

import { Notice } from "./Notice";
import { useAccount } from "../queries/accounts";

const NOTICES = {
	none: {
		tone: "info",
		message: "Verify your CDL to add friends, chat and plan meetups.",
		label: "Verify my license",
	},
	pending: {
		tone: "warning",
		message:
			"A moderator is checking your license. Friends and chats open up right after.",
		label: "See my status",
	},
	rejected: {
		tone: "error",
		message: "We couldn’t verify your license from that photo.",
		label: "Send another",
	},
};

/** Shows nothing to a verified driver. */
export const VerificationNotice = () => {
	const navigation = useNavigation();
	const notice = NOTICES[useAccount().verification];
	return notice ? (
		<Notice
			icon="shield-checkmark"
			tone={notice.tone}
			message={notice.message}
			action={{ label: notice.label, onPress: () => navigation.navigate("Verification") }}
		/>
	) : null;
};
