import { format } from "date-fns/format";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { renderPost } from "./PostPanel";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { DriverActions } from "../../components/DriverActions";
import { DriverName } from "../../components/DriverName";
import { IconButton } from "../../components/IconButton";
import { PagedList } from "../../components/PagedList";
import { Panel } from "../../components/Panel";
import { QueryState } from "../../components/QueryState";
import { ReportSheet } from "../../components/ReportSheet";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { useAccount } from "../../queries/accounts";
import { useDriverProfileQuery } from "../../queries/drivers";
import { usePostsQuery } from "../../queries/posts";
import { getBadgeStyle } from "../../utils/badges";
import { JOB_TYPE_LABELS } from "../../utils/drivers";
import { formatCount, joinDetails } from "../../utils/format";
import { STATE_NAMES } from "../../utils/states";

const NO_POSTS = {
	icon: "chatbubbles",
	tone: "neutral",
	title: "No posts yet",
	message: "Posts will show up here.",
};

const ProfilePanel = ({ driver, isOwn }) => (
	<Panel style={styles.panel}>
		<Row gap={14}>
			<Avatar driver={driver} size={72} />
			<Column gap={2} isFlexible>
				<DriverName driver={driver} variant="screenTitle" />
				<AppText variant="secondary">
					{joinDetails(STATE_NAMES[driver.homeState], JOB_TYPE_LABELS[driver.jobType])}
				</AppText>
				<AppText variant="secondary">
					{formatCount(driver.experienceYears, "year")} driving
				</AppText>
				<AppText variant="secondary">
					Joined {format(new Date(driver.createdAt), "MMM yyyy")}
				</AppText>
			</Column>
		</Row>
		{driver.badges.length > 0 && (
			<Row gap={6} isWrapping>
				{driver.badges.map((badge) => (
					<Tag
						key={badge.id}
						label={badge.name}
						icon={getBadgeStyle(badge).icon}
						tone={getBadgeStyle(badge).tone}
					/>
				))}
			</Row>
		)}
		{!isOwn && <DriverActions driver={driver} />}
	</Panel>
);

export const DriverScreen = ({ route }) => {
	const { driverId } = route.params;
	const isOwn = useAccount().id === driverId;
	const [isReportOpen, setIsReportOpen] = useState(false);
	const profileQuery = useDriverProfileQuery(driverId);
	const postsQuery = usePostsQuery({ authorId: driverId });
	const driver = profileQuery.data;

	if (!driver || profileQuery.error?.status === 404) {
		return (
			<Screen title="Driver">
				<QueryState query={profileQuery} />
			</Screen>
		);
	}
	const reportButton = (
		<IconButton
			icon="flag-outline"
			label="Report this driver"
			onPress={() => setIsReportOpen(true)}
		/>
	);
	return (
		<Screen title="Driver" headerActions={!isOwn && reportButton} isScrollable={false}>
			<PagedList
				query={postsQuery}
				header={
					<>
						<ProfilePanel driver={driver} isOwn={isOwn} />
						<SectionLabel label="Posts" />
					</>
				}
				renderItem={renderPost}
				empty={NO_POSTS}
			/>
			<ReportSheet
				title={`Report ${driver.displayName}`}
				path={`/drivers/${driverId}/reports`}
				isOpen={isReportOpen}
				onClose={() => setIsReportOpen(false)}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 14 },
});
