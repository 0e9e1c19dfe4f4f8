import { useNavigation } from "@react-navigation/native";

import { useConfirmation } from "../components/Confirmation";
import { useAccount } from "../queries/accounts";

/**
 * Returns `runIfVerified(activity, action)`. For an unverified driver it explains the rule and
 * leads to verification. `activity` completes "Only verified drivers can …".
 */
export const useVerificationGate = () => {
	const navigation = useNavigation();
	const requestConfirmation = useConfirmation();
	const { isVerified, verification } = useAccount();
	const isPending = verification === "pending";

	return async (activity, action) => {
		if (isVerified) {
			return action();
		}
		const rule = `Only verified drivers can ${activity}. That way everyone you meet here holds a real CDL.`;
		const shouldOpen = await requestConfirmation({
			title: "Verification required",
			message: isPending ? `${rule} A moderator is checking your license now.` : rule,
			confirmLabel: isPending ? "See my status" : "Verify my license",
			cancelLabel: "Not now",
			variant: "primary",
		});
		if (shouldOpen) {
			navigation.navigate("Verification");
		}
	};
};
