import { format } from "date-fns/format";
import { subMinutes } from "date-fns/subMinutes";

import { compareRequirements } from "./requirements";
import { SaveJobButton } from "./SaveJobButton";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { Panel, PanelList } from "../../components/Panel";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { Column, Row } from "../../components/Stacks";
import { useWebPage } from "../../hooks/useWebPage";
import { useAccount } from "../../queries/accounts";
import { useJobQuery } from "../../queries/jobs";
import { formatAge, joinDetails } from "../../utils/format";
import { getHostName } from "../../utils/links";

const STATE_STYLES = {
	met: { icon: "checkmark-circle", tone: "success" },
	unmet: { icon: "close-circle", tone: "error" },
	differs: { icon: "swap-horizontal", tone: "neutral" },
};

// A listing that expires at midnight was last open on the day before.
const formatLastDay = (expiresAt) => format(subMinutes(new Date(expiresAt), 1), "MMM d");

const JobDetails = ({ job }) => {
	const requirements = compareRequirements(job, useAccount());
	const isQualified = requirements.every(({ state }) => state !== "unmet");
	return (
		<>
			<Panel>
				<Row gap={12}>
					<IconTile icon="briefcase" tone="success" size={52} />
					<Column gap={1} isFlexible>
						<AppText variant="screenTitle">{job.title}</AppText>
						<AppText tone="neutral">{joinDetails(job.employer, job.region)}</AppText>
					</Column>
				</Row>
				<Column gap={2}>
					<AppText variant="figure" tone="success">
						{job.payText}
					</AppText>
					<AppText variant="secondary">
						{joinDetails(
							`Posted ${formatAge(job.postedAt)}`,
							`open through ${formatLastDay(job.expiresAt)}`,
						)}
					</AppText>
				</Column>
			</Panel>
			<SectionLabel label={isQualified ? "Why it matches" : "What it takes"} />
			<PanelList>
				{requirements.map(({ title, detail, state }) => (
					<ListRow key={title} title={title} subtitle={detail} {...STATE_STYLES[state]} />
				))}
			</PanelList>
			{job.description !== "" && (
				<>
					<SectionLabel label="About the job" />
					<Panel>
						<AppText selectable>{job.description}</AppText>
					</Panel>
				</>
			)}
		</>
	);
};

export const JobScreen = ({ route }) => {
	const query = useJobQuery(route.params.jobId);
	const openWebPage = useWebPage();
	const job = query.error?.status === 404 ? undefined : query.data;
	return (
		<Screen
			title="Job"
			headerActions={job && <SaveJobButton job={job} />}
			footer={
				job && (
					<>
						<Button
							label="Apply"
							icon="open-outline"
							onPress={() => openWebPage(job.applyUrl)}
						/>
						<AppText variant="secondary" isCentered numberOfLines={1}>
							Opens {getHostName(job.applyUrl)}
						</AppText>
					</>
				)
			}
		>
			<QueryState query={query} offlineMessage="Save a job to read it without signal.">
				{() => <JobDetails job={job} />}
			</QueryState>
		</Screen>
	);
};
