import { useNavigation } from "@react-navigation/native";

import { useConfirmation } from "../../components/Confirmation";
import { IconButton } from "../../components/IconButton";
import { useSnackbar } from "../../components/Snackbar";

/** An editor's header action: asks, awaits `onDelete()`, drops the form's input and goes back. */
export const DeleteButton = ({ noun, consequence, form, onDelete }) => {
	const navigation = useNavigation();
	const requestConfirmation = useConfirmation();
	const { showError, showMessage } = useSnackbar();

	const confirmDeletion = async () => {
		const isConfirmed = await requestConfirmation({
			title: `Delete this ${noun}?`,
			message: consequence,
			confirmLabel: "Delete",
		});
		if (!isConfirmed) {
			return;
		}
		// Before the request, so that the screen no longer guards unsaved input when it closes.
		const values = form.getValues();
		form.reset();
		try {
			await onDelete();
			showMessage("Deleted");
			navigation.goBack();
		} catch (error) {
			form.reset(values, { keepDefaultValues: true });
			showError(error);
		}
	};

	return (
		<IconButton
			icon="trash"
			tone="error"
			label={`Delete this ${noun}`}
			onPress={confirmDeletion}
		/>
	);
};
