import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import { startOfMinute } from "date-fns/startOfMinute";
import { useForm } from "react-hook-form";

import { DeleteButton } from "./DeleteButton";
import { URL_FIELD_PROPS } from "./urlField";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { DateTimeField } from "../../components/fields/DateTimeField";
import { FormField } from "../../components/fields/FormField";
import { FormScreen } from "../../components/FormScreen";
import {
	useDeleteListingMutation,
	useSaveListingMutation,
} from "../../queries/moderation";
import { ENDORSEMENT_LABELS, JOB_TYPE_LABELS } from "../../utils/drivers";
import { listOptions } from "../../utils/options";
import {
	createNumberRules,
	createTextRules,
	parseWholeNumber,
} from "../../utils/validation";

const SCHEMA_NAME = "JobRequest";
const DEFAULT_OPEN_DAY_COUNT = 30;
const TEXT_FIELDS = [
	{
		name: "title",
		label: "Title",
		placeholder: "Regional dry van",
		nextField: "employer",
	},
	{ name: "employer", label: "Employer", autoCapitalize: "words", nextField: "region" },
	{ name: "region", label: "Region", placeholder: "Midwest", nextField: "payText" },
	{ name: "payText", label: "Pay", placeholder: "68–74¢ a mile", nextField: "applyUrl" },
];

const getFormValues = (job) => ({
	...Object.fromEntries(TEXT_FIELDS.map(({ name }) => [name, job?.[name] ?? ""])),
	applyUrl: job?.applyUrl ?? "",
	description: job?.description ?? "",
	jobType: job?.jobType ?? null,
	minExperienceYears: String(job?.minExperienceYears ?? 0),
	requiredEndorsements: job?.requiredEndorsements ?? [],
	expiresAt: job
		? new Date(job.expiresAt)
		: startOfMinute(endOfDay(addDays(new Date(), DEFAULT_OPEN_DAY_COUNT))),
});

const buildRequest = (values) => ({
	...values,
	minExperienceYears: parseWholeNumber(values.minExperienceYears),
	expiresAt: values.expiresAt.toISOString(),
});

export const JobEditorScreen = ({ route }) => {
	const job = route.params?.job;
	const form = useForm({ defaultValues: getFormValues(job) });
	const saveListing = useSaveListingMutation();
	const deleteListing = useDeleteListingMutation();
	return (
		<FormScreen
			title={job ? "Edit job" : "Post a job"}
			form={form}
			submitLabel="Save job"
			savedMessage="Job saved"
			onSubmit={(values) =>
				saveListing.mutateAsync({ id: job?.id, ...buildRequest(values) })
			}
			headerActions={
				job && (
					<DeleteButton
						noun="job"
						consequence="It also leaves every driver’s saved list."
						form={form}
						onDelete={() => deleteListing.mutateAsync(job.id)}
					/>
				)
			}
		>
			{TEXT_FIELDS.map((field) => (
				<FormField
					key={field.name}
					form={form}
					rules={createTextRules(
						SCHEMA_NAME,
						field.name,
						`Enter the ${field.label.toLowerCase()}.`,
					)}
					{...field}
				/>
			))}
			<FormField
				form={form}
				name="applyUrl"
				label="Application page"
				{...URL_FIELD_PROPS}
			/>
			<FormField
				as={ChoiceField}
				form={form}
				name="jobType"
				rules={{ required: "Choose a job type." }}
				label="Job type"
				options={listOptions(JOB_TYPE_LABELS)}
			/>
			<FormField
				form={form}
				name="minExperienceYears"
				rules={createNumberRules(SCHEMA_NAME, "minExperienceYears", "years")}
				label="Minimum experience"
				unit="years"
				inputMode="numeric"
			/>
			<FormField
				as={ChoiceField}
				isMultiple
				form={form}
				name="requiredEndorsements"
				label="Required endorsements"
				options={listOptions(ENDORSEMENT_LABELS)}
			/>
			<FormField
				as={DateTimeField}
				form={form}
				name="expiresAt"
				dateLabel="Expires"
				timeLabel="At"
			/>
			<FormField
				multiline
				form={form}
				name="description"
				rules={createTextRules(SCHEMA_NAME, "description")}
				label="Description"
				placeholder="Optional"
			/>
		</FormScreen>
	);
};
