import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { DriverName } from "../../components/DriverName";
import { Panel } from "../../components/Panel";
import { Column, Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { usePalette } from "../../context/PaletteContext";
import { useBadgesQuery, useStandingQuery } from "../../queries/points";
import { RADII } from "../../theme/metrics";
import { JOB_TYPE_LABELS } from "../../utils/drivers";
import { formatNumber, joinDetails } from "../../utils/format";
import { STATE_NAMES } from "../../utils/states";

const Figure = ({ value, label, screenName }) => {
	const navigation = useNavigation();
	return (
		<Touchable
			onPress={() => navigation.navigate(screenName)}
			style={[styles.figure, { backgroundColor: usePalette().fieldBackground }]}
		>
			<AppText variant="smallFigure">{value || "–"}</AppText>
			<AppText variant="secondary" isCentered>
				{label}
			</AppText>
		</Touchable>
	);
};

export const ProfileHeader = ({ account }) => {
	const standing = useStandingQuery().data;
	const badges = useBadgesQuery().data;
	const earnedCount = badges?.filter((badge) => badge.earnedAt).length;
	return (
		<Panel style={styles.panel}>
			<Row gap={14}>
				<Avatar driver={account} size={72} />
				<Column gap={2} isFlexible>
					<DriverName driver={account} variant="screenTitle" hasBadge />
					<AppText variant="secondary">
						{joinDetails(
							STATE_NAMES[account.homeState],
							JOB_TYPE_LABELS[account.jobType],
						)}
					</AppText>
				</Column>
			</Row>
			<Row gap={8} style={styles.figures}>
				<Figure
					value={standing && formatNumber(standing.points)}
					label="Points"
					screenName="Leaderboard"
				/>
				<Figure
					value={standing?.rank && `#${formatNumber(standing.rank)}`}
					label="This week"
					screenName="Leaderboard"
				/>
				<Figure
					value={badges && `${earnedCount} of ${badges.length}`}
					label="Badges"
					screenName="Badges"
				/>
			</Row>
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 14 },
	figures: { alignItems: "stretch" },
	figure: {
		flex: 1,
		paddingVertical: 9,
		paddingHorizontal: 4,
		borderRadius: RADII.field,
		alignItems: "center",
	},
});
