import { useNavigation } from "@react-navigation/native";

import { useDriverPlace } from "./useDriverPlace";
import { useVerificationGate } from "./useVerificationGate";
import { useConfirmation } from "../components/Confirmation";
import { useSnackbar } from "../components/Snackbar";
import { useAccount, useUpdateProfileMutation } from "../queries/accounts";
import { NEARBY_RADIUS_MI } from "../queries/nearby";

export const NEARBY_PRIVACY_TEXT = `While you’re visible, signed-in drivers within ${NEARBY_RADIUS_MI} miles see your profile and the square mile you’re in, never your exact spot. It updates only while Haulpost is open and disappears after 2 hours. Drivers you block see nothing.`;

/** Returns { isVisible, isSaving, setVisible }. Turning on needs verification and location. */
export const useNearbyVisibility = () => {
	const navigation = useNavigation();
	const runIfVerified = useVerificationGate();
	const requestConfirmation = useConfirmation();
	const { requestPosition } = useDriverPlace();
	const { showMessage, showError } = useSnackbar();
	const updateProfile = useUpdateProfileMutation();

	const showDriver = async () => {
		const isConfirmed = await requestConfirmation({
			title: "Show up in Nearby?",
			message: NEARBY_PRIVACY_TEXT,
			confirmLabel: "Make me visible",
			cancelLabel: "Stay hidden",
			variant: "primary",
		});
		if (!isConfirmed) {
			return;
		}
		if ((await requestPosition()).status === "denied") {
			// That screen explains it, and asks for a city instead.
			navigation.navigate("Nearby");
		} else {
			updateProfile.mutate({ nearbyVisible: true }, { onError: showError });
		}
	};
	const hideDriver = () =>
		updateProfile.mutate(
			{ nearbyVisible: false },
			{
				onSuccess: () =>
					showMessage("You’re hidden. Your position was erased.", "eye-off"),
				onError: showError,
			},
		);

	return {
		isVisible: useAccount().nearbyVisible,
		isSaving: updateProfile.isPending,
		setVisible: (isVisible) =>
			isVisible ? runIfVerified("appear in Nearby", showDriver) : hideDriver(),
	};
};
