import { differenceInHours } from "date-fns/differenceInHours";
import { StyleSheet } from "react-native";

import { Podium } from "./Podium";
import { EntryAvatar, getEntryName } from "./RankedDriver";
import { AppText } from "../../components/AppText";
import { Chip } from "../../components/Chip";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { ProgressBar } from "../../components/ProgressBar";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stacks";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { useAccount } from "../../queries/accounts";
import { useLeaderboardQuery } from "../../queries/points";
import { formatCount, formatNumber } from "../../utils/format";
import { STATE_NAMES } from "../../utils/states";

const PODIUM_SIZE = 3;

const describeTimeLeft = (resetsAt) => {
	// An offline copy can outlive its week.
	if (new Date(resetsAt) <= new Date()) {
		return "this week has ended";
	}
	const hours = differenceInHours(new Date(resetsAt), new Date());
	if (hours < 1) {
		return "under 1 h left";
	}
	return `${hours < 48 ? `${hours} h` : formatCount(Math.floor(hours / 24), "day")} left`;
};

const RankRow = ({ entry, ...props }) => (
	<ListRow
		leading={
			<Row gap={6}>
				<AppText variant="itemTitle" tone="neutral" style={styles.rank}>
					{entry.rank ? formatNumber(entry.rank) : "–"}
				</AppText>
				<EntryAvatar entry={entry} size={40} />
			</Row>
		}
		title={getEntryName(entry)}
		subtitle={STATE_NAMES[entry.user?.homeState]}
		trailing={
			<AppText variant="smallFigure" style={styles.points}>
				{formatNumber(entry.points)}
			</AppText>
		}
		{...props}
	/>
);

export const LeaderboardScreen = ({ navigation }) => {
	const account = useAccount();
	const BadgesButton = useIsNarrow() ? IconButton : Chip;
	const leaderboardQuery = useLeaderboardQuery();
	const standing = leaderboardQuery.data?.me;
	const openDriver = ({ user }) =>
		user && navigation.navigate("Driver", { driverId: user.id });

	const footer = standing && (
		<Column
			gap={2}
			role="summary"
			aria-label={`You have ${formatCount(standing.points, "point")} this week`}
			style={styles.footer}
		>
			<RankRow
				entry={{ ...standing, user: account }}
				title="You"
				subtitle={`${standing.pointsToday} of ${standing.dailyLimit} points earned today`}
			/>
			<ProgressBar
				label="Points earned today"
				value={standing.pointsToday}
				maximum={standing.dailyLimit}
			/>
		</Column>
	);

	return (
		<Screen
			title="Leaderboard"
			headerActions={
				<BadgesButton
					icon="ribbon-outline"
					role="button"
					label="Badges"
					onPress={() => navigation.navigate("Badges")}
				/>
			}
			onRefresh={leaderboardQuery.refetch}
			footer={footer}
		>
			<QueryState query={leaderboardQuery} placeholder={{ shape: "row", count: 8 }}>
				{({ items, resetsAt }) => (
					<>
						<Row gap={6} style={styles.reset}>
							<Icon name="time-outline" size={16} tone="neutral" />
							<AppText variant="secondary">
								Resets Monday 12 AM Central · {describeTimeLeft(resetsAt)}
							</AppText>
						</Row>
						<Podium entries={items} onPress={openDriver} />
						{items.length > PODIUM_SIZE && (
							<PanelList>
								{items.slice(PODIUM_SIZE).map((entry) => (
									<RankRow
										key={entry.rank}
										entry={entry}
										onPress={() => openDriver(entry)}
									/>
								))}
							</PanelList>
						)}
						<AppText variant="secondary" isCentered>
							Posts and reviews earn 5 points, reports 3 and comments 2. A tie goes to
							whoever got there first.
						</AppText>
					</>
				)}
			</QueryState>
		</Screen>
	);
};

const styles = StyleSheet.create({
	rank: { minWidth: 24 },
	points: { flexShrink: 0 },
	reset: { justifyContent: "center" },
	footer: { marginTop: -8 },
});
