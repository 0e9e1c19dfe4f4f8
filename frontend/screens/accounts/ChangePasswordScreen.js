import { useForm } from "react-hook-form";

import { FormField } from "../../components/fields/FormField";
import { PasswordField } from "../../components/fields/PasswordField";
import { FormScreen } from "../../components/FormScreen";
import { Notice } from "../../components/Notice";
import { useChangePasswordMutation } from "../../queries/accounts";
import { createTextRules, getConstraints } from "../../utils/validation";

const SCHEMA_NAME = "PasswordChangeRequest";
const NEW_PASSWORD_RULES = createTextRules(
	SCHEMA_NAME,
	"newPassword",
	"Choose a new password.",
);
const { minLength } = getConstraints(SCHEMA_NAME, "newPassword");

export const ChangePasswordScreen = () => {
	const form = useForm({ defaultValues: { password: "", newPassword: "" } });
	const changePassword = useChangePasswordMutation();
	return (
		<FormScreen
			title="Change password"
			form={form}
			submitLabel="Save password"
			savedMessage="Password changed"
			onSubmit={changePassword.mutateAsync}
		>
			<FormField
				as={PasswordField}
				form={form}
				name="password"
				rules={{ required: "Enter your current password." }}
				label="Current password"
				nextField="newPassword"
			/>
			<FormField
				as={PasswordField}
				isNew
				form={form}
				name="newPassword"
				rules={NEW_PASSWORD_RULES}
				label="New password"
				hint={`At least ${minLength} characters.`}
				enterKeyHint="done"
			/>
			<Notice message="Your other phones and tablets will be signed out." />
		</FormScreen>
	);
};
