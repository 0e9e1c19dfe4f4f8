import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";

import { Button } from "./Button";
import { FormError } from "./fields/FormField";
import { Notice } from "./Notice";
import { Screen } from "./Screen";
import { useSnackbar } from "./Snackbar";
import { useDiscardGuard } from "../hooks/useDiscardGuard";
import { createSubmitHandler } from "../utils/validation";

/**
 * A screen for a react-hook-form `form`. It awaits `onSubmit(values)`, shows `savedMessage` and goes
 * back, and it asks before unsaved input is left.
 */
export const FormScreen = ({ form, onSubmit, submitLabel, savedMessage, ...props }) => {
	const navigation = useNavigation();
	const { showMessage } = useSnackbar();
	const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
	const allowLeaving = useDiscardGuard(isDirty);
	// The invalid field may have scrolled out of view.
	const hasInvalidField = Object.keys(errors).some((name) => name !== "root");

	const submitForm = createSubmitHandler(form, async (values) => {
		await onSubmit(values);
		showMessage(savedMessage);
		allowLeaving();
		navigation.goBack();
	});

	return (
		<Screen
			footer={
				<>
					<FormError form={form} />
					{hasInvalidField && <Notice tone="error" message="Check the marked fields." />}
					<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
				</>
			}
			{...props}
		/>
	);
};
