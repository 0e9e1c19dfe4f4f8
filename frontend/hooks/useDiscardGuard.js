import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useConfirmation } from "../components/Confirmation";

/**
 * Asks before a form with unsaved input is left.
 * Returns `allowLeaving`, to call after a successful save and before navigating.
 */
export const useDiscardGuard = (hasUnsavedInput) => {
	const navigation = useNavigation();
	const requestConfirmation = useConfirmation();
	const isSaved = useRef(false);

	usePreventRemove(hasUnsavedInput, async ({ data }) => {
		const shouldLeave =
			isSaved.current ||
			(await requestConfirmation({
				title: "Discard your changes?",
				message: "What you entered here hasn’t been saved.",
				confirmLabel: "Discard",
				cancelLabel: "Keep editing",
			}));
		if (shouldLeave) {
			navigation.dispatch(data.action);
		}
	});

	return () => {
		isSaved.current = true;
	};
};
