import { IconButton } from "../../components/IconButton";
import { useSnackbar } from "../../components/Snackbar";
import { useSavedJobsQuery, useSaveJobMutation } from "../../queries/jobs";
import { playLightHaptic } from "../../utils/haptics";

export const SaveJobButton = ({ job, ...props }) => {
	const savedJobs = useSavedJobsQuery().data;
	const saveJob = useSaveJobMutation();
	const { showError } = useSnackbar();
	const isSaving = saveJob.isPending && saveJob.variables.job.id === job.id;
	const isSaved = isSaving
		? saveJob.variables.isSaved
		: Boolean(savedJobs?.some(({ id }) => id === job.id));

	const toggleSaved = () => {
		if (!isSaving) {
			playLightHaptic();
			saveJob.mutate({ job, isSaved: !isSaved }, { onError: showError });
		}
	};

	return (
		<IconButton
			tone="info"
			icon={isSaved ? "bookmark" : "bookmark-outline"}
			label={isSaved ? `Remove ${job.title} from saved` : `Save ${job.title}`}
			onPress={toggleSaved}
			{...props}
		/>
	);
};
