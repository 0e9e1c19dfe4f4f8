import { useForm } from "react-hook-form";

import { EmailFormField, NewPasswordFormField } from "./CredentialFields";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FormError } from "../../components/fields/FormField";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { useRegistrationMutation } from "../../queries/auth";
import { createSubmitHandler } from "../../utils/validation";

const BENEFITS = [
	{
		icon: "shield-checkmark",
		tone: "success",
		title: "Truck-legal routes",
		subtitle: "Checked against your height and weight",
	},
	{
		icon: "parking",
		tone: "info",
		title: "Parking, fuel and scales",
		subtitle: "Reported by drivers who just pulled in",
	},
	{
		icon: "people",
		tone: "warning",
		title: "Verified drivers",
		subtitle: "Your exact position is never shown",
	},
];

export const CreateAccountScreen = () => {
	const form = useForm({ defaultValues: { email: "", password: "" } });
	const registration = useRegistrationMutation();
	const submitForm = createSubmitHandler(form, registration.mutateAsync);

	return (
		<Screen
			title="Create an account"
			footer={
				<Button
					label="Create account"
					isLoading={registration.isPending}
					onPress={submitForm}
				/>
			}
		>
			<AppText tone="neutral">
				It takes about two minutes. Other drivers never see your email.
			</AppText>
			<EmailFormField form={form} nextField="password" />
			<NewPasswordFormField form={form} label="Password" onSubmitEditing={submitForm} />
			<FormError form={form} />
			<SectionLabel label="What you get" />
			<PanelList>
				{BENEFITS.map((benefit) => (
					<ListRow key={benefit.title} {...benefit} />
				))}
			</PanelList>
		</Screen>
	);
};
