import { SwitchField } from "../../components/fields/SwitchField";
import { useSnackbar } from "../../components/Snackbar";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useUpdateProfileMutation } from "../../queries/accounts";

export const NearbySwitch = ({ account }) => {
	const { requestPosition } = useDriverPlace();
	const { showError, showMessage } = useSnackbar();
	const updateProfile = useUpdateProfileMutation();

	const saveVisibility = async (nearbyVisible) => {
		if (nearbyVisible && (await requestPosition()).status === "denied") {
			showMessage("Turn on location for Haulpost in your phone’s settings first.", "location");
			return;
		}
		updateProfile.mutate({ nearbyVisible }, { onError: showError });
	};

	return (
		<SwitchField
			icon="radio"
			tone="success"
			label="Show me in Nearby"
			description={account.isVerified ? "To about a mile, never exact" : "Verify your license first"}
			disabled={!account.isVerified}
			value={updateProfile.isPending ? updateProfile.variables.nearbyVisible : account.nearbyVisible}
			onChange={saveVisibility}
		/>
	);
};
