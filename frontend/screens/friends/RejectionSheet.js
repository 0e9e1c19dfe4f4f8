import { useForm } from "react-hook-form";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { FormError, FormField } from "../../components/fields/FormField";
import { ModalSheet } from "../../components/ModalSheet";
import { Row } from "../../components/Stacks";
import { createSubmitHandler, createTextRules } from "../../utils/validation";

const COMMON_REASONS = {
	Blurry: "The photo is too blurry to read.",
	"Cut off": "Part of the license is cut off.",
	Expired: "This license has expired.",
	"Not a CDL": "This isn’t a commercial driver’s license.",
	Glare: "Glare hides part of the license.",
};
const REASON_RULES = createTextRules(
	"VerificationRejectionRequest",
	"reason",
	"Choose or write a reason.",
);

const RejectionForm = ({ onReject }) => {
	const form = useForm({ defaultValues: { reason: "" } });
	return (
		<>
			<AppText tone="neutral">
				The driver sees the reason and can send another photo.
			</AppText>
			<Row isWrapping gap={8}>
				{Object.entries(COMMON_REASONS).map(([label, reason]) => (
					<Chip
						key={label}
						role="button"
						label={label}
						onPress={() => form.setValue("reason", reason, { shouldValidate: true })}
					/>
				))}
			</Row>
			<FormField
				form={form}
				name="reason"
				label="Reason"
				rules={REASON_RULES}
				isInSheet
				enterKeyHint="done"
			/>
			<FormError form={form} />
			<Button
				label="Reject license"
				variant="destructive"
				isLoading={form.formState.isSubmitting}
				onPress={createSubmitHandler(form, ({ reason }) => onReject(reason))}
			/>
		</>
	);
};

/** `onReject(reason)` returns a promise, whose failure the sheet shows. */
export const RejectionSheet = ({ onReject, ...props }) => (
	<ModalSheet title="Why reject it?" {...props}>
		<RejectionForm onReject={onReject} />
	</ModalSheet>
);
