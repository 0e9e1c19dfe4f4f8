import { useForm, useWatch } from "react-hook-form";

import { TOPIC_LABELS } from "./topics";
import { Button } from "../../components/Button";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { FormError, FormField } from "../../components/fields/FormField";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useAccount } from "../../queries/accounts";
import { useSendLegalRequestMutation } from "../../queries/legal";
import { playLightHaptic } from "../../utils/haptics";
import { listOptions } from "../../utils/options";
import { createSubmitHandler, createTextRules } from "../../utils/validation";

const SCHEMA_NAME = "LegalInquiryRequest";
const MESSAGE_RULES = createTextRules(
	SCHEMA_NAME,
	"message",
	"Say what you need help with.",
);
const CONTACT_OPTIONS = [
	{ value: "contactPhone", label: "Call me", icon: "call" },
	{ value: "contactEmail", label: "Email me", icon: "mail" },
];
const CONTACT_FIELDS = {
	contactPhone: {
		label: "Phone number",
		inputMode: "tel",
		autoComplete: "tel",
		rules: createTextRules(
			SCHEMA_NAME,
			"contactPhone",
			"Enter a number with its area code.",
		),
	},
	contactEmail: {
		label: "Email",
		inputMode: "email",
		autoComplete: "email",
		autoCapitalize: "none",
		rules: createTextRules(SCHEMA_NAME, "contactEmail", "Enter an email address."),
	},
};

export const LegalRequestScreen = ({ navigation, route }) => {
	const { locationId, providerName } = route.params;
	const form = useForm({
		defaultValues: {
			topic: null,
			message: "",
			contactField: "contactPhone",
			contactPhone: "",
			contactEmail: useAccount().email,
		},
	});
	const contactField = useWatch({ control: form.control, name: "contactField" });
	const sendRequest = useSendLegalRequestMutation();
	const allowLeaving = useDiscardGuard(form.formState.isDirty);

	const submitForm = createSubmitHandler(form, async ({ topic, message, ...values }) => {
		await sendRequest.mutateAsync({
			locationId,
			topic,
			message,
			[contactField]: values[contactField],
		});
		playLightHaptic();
		allowLeaving();
		navigation.popTo("LegalServices", { view: "requests" });
	});

	return (
		<Screen
			title="Request contact"
			footer={
				<>
					<FormError form={form} />
					<Button
						label="Send request"
						isLoading={form.formState.isSubmitting}
						onPress={submitForm}
					/>
				</>
			}
		>
			<PanelList>
				<ListRow
					icon="gavel"
					tone="warning"
					title={providerName}
					subtitle="Gets your display name and what you enter here, by email."
				/>
			</PanelList>
			<FormField
				as={ChoiceField}
				form={form}
				name="topic"
				rules={{ required: "Choose a topic." }}
				label="Topic"
				options={listOptions(TOPIC_LABELS)}
			/>
			<FormField
				multiline
				form={form}
				name="message"
				rules={MESSAGE_RULES}
				label="Message"
				placeholder="What happened, in which state, and any court date"
				hint="Leave out license and Social Security numbers."
			/>
			<FormField
				as={ChoiceField}
				form={form}
				name="contactField"
				label="How to reach you"
				options={CONTACT_OPTIONS}
			/>
			<FormField
				key={contactField}
				form={form}
				name={contactField}
				enterKeyHint="done"
				{...CONTACT_FIELDS[contactField]}
			/>
		</Screen>
	);
};
