import { ENDORSEMENT_LABELS, JOB_TYPE_LABELS } from "../../utils/drivers";
import { formatCount } from "../../utils/format";

export const formatExperience = (years) =>
	years === 0 ? "New drivers welcome" : `${years}+ ${years === 1 ? "year" : "years"}`;

/** Each requirement of `job` as { title, detail, state }; state is "met", "unmet" or "differs". */
export const compareRequirements = (job, account) => [
	{
		title:
			job.minExperienceYears === 0
				? "No experience needed"
				: `${formatExperience(job.minExperienceYears)} of experience`,
		detail: `You have ${formatCount(account.experienceYears, "year")}`,
		state: account.experienceYears >= job.minExperienceYears ? "met" : "unmet",
	},
	...(job.requiredEndorsements.length === 0
		? [{ title: "No endorsements needed", state: "met" }]
		: job.requiredEndorsements.map((endorsement) => {
				const isMissing = job.missingEndorsements.includes(endorsement);
				return {
					title: ENDORSEMENT_LABELS[endorsement],
					detail: isMissing ? "Not on your profile" : "Covered by your license",
					state: isMissing ? "unmet" : "met",
				};
			})),
	job.jobType === account.jobType
		? { title: JOB_TYPE_LABELS[job.jobType], detail: "The work you prefer", state: "met" }
		: {
				title: JOB_TYPE_LABELS[job.jobType],
				detail:
					account.jobType &&
					`You prefer ${JOB_TYPE_LABELS[account.jobType].toLowerCase()} work`,
				state: "differs",
			},
];
