import { isFuture } from "date-fns/isFuture";
import { isPast } from "date-fns/isPast";
import { useState } from "react";

import { Button } from "../../components/Button";
import { SearchField } from "../../components/fields/SearchField";
import { ListRow } from "../../components/ListRow";
import { PagedPanelList } from "../../components/PagedPanelList";
import { Screen } from "../../components/Screen";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useJobListingsQuery } from "../../queries/moderation";
import { joinDetails } from "../../utils/format";

const getClosedReason = (job) =>
	(isPast(new Date(job.expiresAt)) && "Expired") ||
	(isFuture(new Date(job.postedAt)) && "Not posted yet");

export const JobListingsScreen = ({ navigation }) => {
	const [text, setText] = useState("");
	const query = useJobListingsQuery(useDebouncedValue(text.trim()));
	const openEditor = (job) => navigation.navigate("JobEditor", { job });

	const renderListing = (job) => (
		<ListRow
			icon="briefcase"
			tone={getClosedReason(job) ? "neutral" : "success"}
			title={job.title}
			subtitle={joinDetails(getClosedReason(job), job.employer, job.region)}
			onPress={() => openEditor(job)}
		/>
	);

	return (
		<Screen
			title="Job listings"
			isScrollable={false}
			footer={<Button icon="add" label="Post a job" onPress={() => openEditor()} />}
		>
			<PagedPanelList
				query={query}
				renderRow={renderListing}

				header={
					<SearchField
						placeholder="Title, employer or region"
						value={text}
						onChange={setText}
					/>
				}
				empty={{
					icon: "briefcase",
					title: "No listing found",
					message: "Try another word, or post a job.",
				}}
			/>
		</Screen>
	);
};
