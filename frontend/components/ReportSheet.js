import { useForm } from "react-hook-form";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { contentReportWrite } from "../queries/reports";
import { useEnqueueWrite } from "../queries/writeQueue";
import { playLightHaptic } from "../utils/haptics";
import { ChoiceField } from "./fields/ChoiceField";
import { FormField } from "./fields/FormField";
import { ModalSheet } from "./ModalSheet";
import { useSnackbar } from "./Snackbar";

const DEFAULT_REASONS = [
	"Spam or scam",
	"Harassment",
	"Dangerous or false",
	"Offensive",
	"Something else",
];
// With the chosen reason in front, it stays within the API's limit.
const MAX_DETAILS_LENGTH = 400;

const ReportForm = ({ path, reasons, onClose }) => {
	const form = useForm({ defaultValues: { reason: null, details: "" } });
	const enqueueReport = useEnqueueWrite(contentReportWrite);
	const { showMessage } = useSnackbar();

	const submitForm = form.handleSubmit(({ reason, details }) => {
		enqueueReport({ path, reason: [reason, details.trim()].filter(Boolean).join(": ") });
		playLightHaptic();
		showMessage("Thanks. A moderator will take a look.");
		onClose();
	});

	return (
		<>
			<AppText tone="neutral">Only moderators see your report.</AppText>
			<FormField
				as={ChoiceField}
				form={form}
				name="reason"
				rules={{ required: "Choose a reason." }}
				label="What’s wrong?"
				options={reasons.map((reason) => ({ value: reason, label: reason }))}
			/>
			<FormField
				form={form}
				name="details"
				label="Details (optional)"
				isInSheet
				maxLength={MAX_DETAILS_LENGTH}
				enterKeyHint="done"
			/>
			<Button
				label="Send report"
				icon="flag"
				disabled={form.formState.isSubmitSuccessful}
				onPress={submitForm}
			/>
		</>
	);
};

/** Queues { reason } for the reports endpoint at `path`, such as /posts/<id>/reports. */
export const ReportSheet = ({
	isOpen,
	onClose,
	title,
	path,
	reasons = DEFAULT_REASONS,
}) => (
	<ModalSheet isOpen={isOpen} onClose={onClose} title={title}>
		<ReportForm path={path} reasons={reasons} onClose={onClose} />
	</ModalSheet>
);
