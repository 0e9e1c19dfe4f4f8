import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Panel, PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { Column, Row } from "../../components/Stacks";
import { useModerationSummaryQuery } from "../../queries/moderation";
import { describeError } from "../../utils/errorMessages";
import { formatCount } from "../../utils/format";

const MAX_EXACT_COUNT = 99;

const QueueTile = ({ icon, tone, title, count, onPress }) => (
	<Panel onPress={onPress} style={styles.tile}>
		<Row style={styles.figure}>
			<IconTile icon={icon} tone={tone} />
			<AppText variant="figure">
				{count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : (count ?? "–")}
			</AppText>
		</Row>
		<Column gap={1}>
			<AppText variant="button">{title}</AppText>
			<AppText variant="secondary">{count === 0 ? "All caught up" : "To review"}</AppText>
		</Column>
	</Panel>
);

export const ModerationScreen = ({ navigation }) => {
	const { data: summary, error, refetch } = useModerationSummaryQuery();
	const failingCount = summary?.failingSourceCount;
	const linkTo = (screenName) => () => navigation.navigate(screenName);

	// Other moderators work on the same queues.
	useFocusEffect(useCallback(() => void refetch(), [refetch]));

	return (
		<Screen title="Moderation" onRefresh={refetch}>
			{error && (
				<Notice
					tone="error"
					message={describeError(error)}
					action={{ label: "Try again", onPress: () => refetch() }}
				/>
			)}
			<Row style={styles.tiles}>
				<QueueTile
					icon="card"
					tone="info"
					title="Licenses"
					count={summary?.verificationCount}
					onPress={linkTo("VerificationQueue")}
				/>
				<QueueTile
					icon="flag"
					tone="error"
					title="Reports"
					count={summary?.reportedTargetCount}
					onPress={linkTo("ReportsQueue")}
				/>
			</Row>
			<SectionLabel label="Shared data" />
			<PanelList>
				<ListRow
					icon="map"
					title="Locations"
					subtitle="Stops, shops and providers"
					onPress={linkTo("ManagedLocations")}
				/>
				<ListRow
					icon={failingCount > 0 ? "warning" : "newspaper"}
					tone={failingCount > 0 ? "error" : "warning"}
					title="News sources"
					subtitle={
						failingCount > 0
							? `${formatCount(failingCount, "feed")} failing`
							: "Feeds and their last check"
					}
					onPress={linkTo("NewsSources")}
				/>
				<ListRow
					icon="briefcase"
					tone="success"
					title="Job listings"
					subtitle="Post, change or remove"
					onPress={linkTo("JobListings")}
				/>
			</PanelList>
			<SectionLabel label="Records" />
			<PanelList>
				<ListRow
					icon="ban"
					tone="error"
					title="Suspended drivers"
					onPress={linkTo("SuspendedDrivers")}
				/>
				<ListRow
					icon="time"
					tone="neutral"
					title="History"
					subtitle="Who did what, and when"
					onPress={linkTo("ModerationLog")}
				/>
			</PanelList>
		</Screen>
	);
};

const styles = StyleSheet.create({
	tiles: { alignItems: "stretch" },
	tile: { flex: 1 },
	figure: { justifyContent: "space-between" },
});
