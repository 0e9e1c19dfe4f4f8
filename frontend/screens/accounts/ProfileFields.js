import { ChoiceField } from "../../components/fields/ChoiceField";
import { FormField } from "../../components/fields/FormField";
import { SelectField } from "../../components/fields/SelectField";
import { ENDORSEMENT_LABELS, JOB_TYPE_LABELS } from "../../utils/drivers";
import { listOptions } from "../../utils/options";
import { STATE_NAMES } from "../../utils/states";
import {
	createNumberRules,
	createTextRules,
	parseWholeNumber,
} from "../../utils/validation";

const NAME_RULES = createTextRules(
	"ProfileUpdateRequest",
	"displayName",
	"Enter a name or handle.",
);
const EXPERIENCE_RULES = createNumberRules(
	"ProfileUpdateRequest",
	"experienceYears",
	"years",
);

/** An account without a home state has not filled in its profile yet. */
export const getProfileFormValues = (account) => ({
	displayName: account.homeState ? account.displayName : "",
	homeState: account.homeState,
	experienceYears: account.homeState ? String(account.experienceYears) : "",
	endorsements: account.endorsements,
	jobType: account.jobType,
});

export const buildProfileRequest = (values) => ({
	...values,
	experienceYears: parseWholeNumber(values.experienceYears),
});

export const IdentityFields = ({ form }) => (
	<>
		<FormField
			form={form}
			name="displayName"
			rules={NAME_RULES}
			label="Display name"
			placeholder="Your name or CB handle"
			hint="Other drivers see this on your posts."
			icon="person-outline"
			autoCapitalize="words"
			autoComplete="nickname"
			enterKeyHint="done"
		/>
		<FormField
			as={SelectField}
			form={form}
			name="homeState"
			rules={{ required: "Choose your home state." }}
			label="Home state"
			placeholder="Choose a state"
			icon="home-outline"
			options={listOptions(STATE_NAMES)}
		/>
	</>
);

export const CareerFields = ({ form }) => (
	<>
		<FormField
			form={form}
			name="experienceYears"
			rules={EXPERIENCE_RULES}
			label="Years of experience"
			unit="years"
			inputMode="numeric"
			enterKeyHint="done"
		/>
		<FormField
			as={ChoiceField}
			form={form}
			name="jobType"
			rules={{ required: "Choose the kind of work you prefer." }}
			label="Preferred job type"
			options={listOptions(JOB_TYPE_LABELS)}
		/>
		<FormField
			as={ChoiceField}
			isMultiple
			form={form}
			name="endorsements"
			label="Endorsements"
			hint="Pick all that are on your license, or none."
			options={listOptions(ENDORSEMENT_LABELS)}
		/>
	</>
);
