import { StyleSheet } from "react-native";

import { BadgeMedal } from "./BadgeMedal";
import { AppText } from "../../components/AppText";
import { Panel } from "../../components/Panel";
import { ProgressBar } from "../../components/ProgressBar";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { useBadgesQuery } from "../../queries/points";

/** Earned badges first, then the ones that are closest to being earned. */
const getCompletion = (badge) => (badge.earnedAt ? 2 : badge.progress / badge.threshold);

const BadgePanel = ({ badge }) => (
	<Panel style={styles.badge}>
		<BadgeMedal badge={badge} />
		<Column gap={0} style={styles.texts}>
			<AppText variant="itemTitle" isCentered>
				{badge.name}
			</AppText>
			<AppText variant="secondary" isCentered>
				{badge.criteria}
			</AppText>
		</Column>
		{badge.earnedAt ? (
			<Tag label="Earned" icon="checkmark" tone="success" />
		) : (
			<Row gap={8} style={styles.progress}>
				<Column isFlexible>
					<ProgressBar
						label={badge.criteria}
						value={badge.progress}
						maximum={badge.threshold}
					/>
				</Column>
				<AppText variant="tag" tone="neutral">
					{badge.progress}/{badge.threshold}
				</AppText>
			</Row>
		)}
	</Panel>
);

export const BadgesScreen = () => {
	const badgesQuery = useBadgesQuery();
	const badges = badgesQuery.data;
	const earnedCount = badges && (
		<AppText variant="control" tone="neutral">
			{badges.filter(({ earnedAt }) => earnedAt).length} of {badges.length}
		</AppText>
	);
	return (
		<Screen title="Badges" headerActions={earnedCount} onRefresh={badgesQuery.refetch}>
			<QueryState query={badgesQuery}>
				{() => (
					<Row isWrapping style={styles.grid}>
						{[...badges]
							.sort((first, second) => getCompletion(second) - getCompletion(first))
							.map((badge) => (
								<BadgePanel key={badge.id} badge={badge} />
							))}
					</Row>
				)}
			</QueryState>
		</Screen>
	);
};

const styles = StyleSheet.create({
	grid: { alignItems: "stretch" },
	badge: { flexBasis: "45%", flexGrow: 1, alignItems: "center", padding: 12, gap: 6 },
	texts: { flexGrow: 1 },
	progress: { alignSelf: "stretch", minHeight: 23 },
});
