import { useState } from "react";
import { StyleSheet } from "react-native";

import { JobPanel } from "./JobPanel";
import { AppText } from "../../components/AppText";
import { Chip, ChipBar } from "../../components/Chip";
import { SearchField } from "../../components/fields/SearchField";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Column } from "../../components/Stacks";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useAccount } from "../../queries/accounts";
import { useMatchingJobsQuery, useSavedJobsQuery } from "../../queries/jobs";
import { GAP, GUTTER } from "../../theme/metrics";
import { JOB_TYPE_LABELS } from "../../utils/drivers";
import { formatCount, joinDetails } from "../../utils/format";
import { listOptions } from "../../utils/options";

const VIEWS = listOptions({ matches: "Matches", saved: "Saved" });
const TYPE_LABELS = { any: "Any type", ...JOB_TYPE_LABELS };

const renderJob = ({ item }) => <JobPanel job={item} />;

const describeQualifications = ({ experienceYears, endorsements }) =>
	joinDetails(
		`Matched to ${formatCount(experienceYears, "year")}`,
		endorsements.length > 0 ? `${endorsements.join(", ")} endorsed` : "no endorsements",
	);

const MatchingJobs = ({ onEditProfile }) => {
	const account = useAccount();
	const preferredType = account.jobType ?? "any";
	const [text, setText] = useState("");
	const [jobType, setJobType] = useState(preferredType);
	const query = useMatchingJobsQuery({ text: useDebouncedValue(text.trim()), jobType });
	const isFiltered = text.trim() !== "" || jobType !== "any";
	const jobTypes = [...new Set([preferredType, ...Object.keys(TYPE_LABELS)])];

	const clearFilters = () => {
		setText("");
		setJobType("any");
	};

	return (
		<>
			<Column style={styles.controls}>
				<SearchField
					placeholder="Title, employer or region"
					value={text}
					onChange={setText}
				/>
				<ChipBar>
					{jobTypes.map((value) => (
						<Chip
							key={value}
							role="radio"
							label={TYPE_LABELS[value]}
							isSelected={value === jobType}
							onPress={() => setJobType(value)}
						/>
					))}
				</ChipBar>
			</Column>
			<PagedList
				// The previous filter's jobs stand in while loading, but not for as long as there is no signal.
				query={
					query.isPaused && query.isPlaceholderData
						? { ...query, data: undefined }
						: query
				}
				renderItem={renderJob}
				header={<AppText variant="secondary">{describeQualifications(account)}</AppText>}
				offlineMessage="Your saved jobs are still here, under Saved."
				empty={{
					icon: "briefcase",
					tone: "success",
					title: "No jobs match",
					message: isFiltered
						? "Try another word or any job type."
						: "Check that your experience and endorsements are up to date.",
					action: isFiltered
						? { label: "Show all my matches", onPress: clearFilters }
						: { label: "Edit profile", onPress: onEditProfile },
				}}
			/>
		</>
	);
};

export const JobsScreen = ({ navigation }) => {
	const [view, setView] = useState(useIsOnline() ? "matches" : "saved");
	const savedJobsQuery = useSavedJobsQuery();
	return (
		<Screen title="Jobs" isScrollable={false}>
			<Column style={styles.controls}>
				<SegmentedControl options={VIEWS} value={view} onChange={setView} />
			</Column>
			{view === "matches" ? (
				<MatchingJobs onEditProfile={() => navigation.navigate("ProfileForm")} />
			) : (
				<PagedList
					query={savedJobsQuery}
					renderItem={renderJob}
					empty={{
						icon: "bookmark",
						title: "Nothing saved yet",
						message: "Tap the bookmark on a job to keep it here, with or without signal.",
						action: { label: "See my matches", onPress: () => setView("matches") },
					}}
				/>
			)}
		</Screen>
	);
};

const styles = StyleSheet.create({
	controls: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});
