import { useState } from "react";
import { useForm } from "react-hook-form";

import { EmailFormField, NewPasswordFormField } from "./CredentialFields";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FormError, FormField } from "../../components/fields/FormField";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import { usePasswordResetMutation, useResetCodeMutation } from "../../queries/auth";
import { createSubmitHandler, createTextRules } from "../../utils/validation";

const CODE_RULES = createTextRules(
	"PasswordResetRequest",
	"code",
	"Enter the 6 digits from the email.",
);

const EmailStep = ({ initialEmail, onSent }) => {
	const form = useForm({ defaultValues: { email: initialEmail } });
	const resetCode = useResetCodeMutation();
	const submitForm = createSubmitHandler(form, async ({ email }) => {
		await resetCode.mutateAsync(email);
		onSent(email.trim());
	});
	return (
		<Screen
			title="Reset your password"
			footer={
				<Button
					label="Email me a code"
					isLoading={resetCode.isPending}
					onPress={submitForm}
				/>
			}
		>
			<AppText tone="neutral">We’ll email you a 6-digit code to set a new one.</AppText>
			<EmailFormField form={form} enterKeyHint="send" onSubmitEditing={submitForm} />
			<FormError form={form} />
		</Screen>
	);
};

const CodeStep = ({ email }) => {
	const form = useForm({ defaultValues: { code: "", password: "" } });
	const { showMessage, showError } = useSnackbar();
	const resetCode = useResetCodeMutation();
	const passwordReset = usePasswordResetMutation();
	const submitForm = createSubmitHandler(form, (values) =>
		passwordReset.mutateAsync({ ...values, email }),
	);
	const resendCode = () =>
		resetCode.mutate(email, {
			onSuccess: () => showMessage("New code sent"),
			onError: showError,
		});
	return (
		<Screen
			title="Check your email"
			footer={
				<Button
					label="Set new password"
					isLoading={passwordReset.isPending}
					onPress={submitForm}
				/>
			}
		>
			<Notice icon="mail" message={`If ${email} has an account, a code is on its way.`} />
			<FormField
				form={form}
				name="code"
				rules={CODE_RULES}
				nextField="password"
				label="6-digit code"
				icon="keypad-outline"
				inputMode="numeric"
				autoComplete="one-time-code"
			/>
			<NewPasswordFormField
				form={form}
				label="New password"
				onSubmitEditing={submitForm}
			/>
			<FormError form={form} />
			<Button
				label="Send a new code"
				variant="link"
				isCompact
				isLoading={resetCode.isPending}
				onPress={resendCode}
			/>
		</Screen>
	);
};

export const ResetPasswordScreen = ({ route }) => {
	const [recipient, setRecipient] = useState(null);
	return recipient ? (
		<CodeStep email={recipient} />
	) : (
		<EmailStep initialEmail={route.params.email} onSent={setRecipient} />
	);
};
