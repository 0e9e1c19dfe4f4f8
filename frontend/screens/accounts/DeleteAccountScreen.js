import { useForm } from "react-hook-form";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useConfirmation } from "../../components/Confirmation";
import { FormError, FormField } from "../../components/fields/FormField";
import { PasswordField } from "../../components/fields/PasswordField";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import { useDeleteAccountMutation } from "../../queries/accounts";
import { createSubmitHandler } from "../../utils/validation";

const CONSEQUENCES = [
	{
		icon: "eye-off",
		tone: "error",
		title: "You disappear right away",
		subtitle: "Every phone is signed out, and no driver can see you.",
	},
	{
		icon: "trash",
		tone: "error",
		title: "Your data is erased within 30 days",
		subtitle:
			"Posts, comments, reviews, reports, messages, photos, friends, meetups, trucks and routes.",
	},
	{
		icon: "trophy",
		tone: "neutral",
		title: "Weekly scores stay, without your name",
		subtitle: "So other drivers keep their ranks.",
	},
];

export const DeleteAccountScreen = () => {
	const form = useForm({ defaultValues: { password: "" } });
	const deleteAccount = useDeleteAccountMutation();
	const requestConfirmation = useConfirmation();
	const { showMessage } = useSnackbar();

	const submitForm = createSubmitHandler(form, async ({ password }) => {
		const isConfirmed = await requestConfirmation({
			title: "Delete your account for good?",
			message: "Nobody can bring it back, not even us.",
			confirmLabel: "Delete for good",
			cancelLabel: "Keep my account",
		});
		if (isConfirmed) {
			await deleteAccount.mutateAsync(password);
			showMessage("Your account is deleted. Safe travels.");
		}
	});

	return (
		<Screen
			title="Delete account"
			footer={
				<>
					<FormError form={form} />
					<Button
						variant="destructive"
						label="Delete my account"
						isLoading={deleteAccount.isPending}
						onPress={submitForm}
					/>
				</>
			}
		>
			<AppText tone="neutral">This can’t be undone. Here is what happens.</AppText>
			<PanelList>
				{CONSEQUENCES.map((consequence) => (
					<ListRow key={consequence.title} {...consequence} />
				))}
			</PanelList>
			<FormField
				as={PasswordField}
				form={form}
				name="password"
				rules={{ required: "Enter your password to confirm it’s you." }}
				label="Password"
				enterKeyHint="done"
				onSubmitEditing={submitForm}
			/>
		</Screen>
	);
};
