import { useNavigation } from "@react-navigation/native";

import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { useStandingQuery } from "../../queries/points";
import { formatCount, formatNumber, joinDetails } from "../../utils/format";

const describeGap = ({ rank, pointsBehindNext }) => {
	if (rank === 1) {
		return "in the lead";
	}
	const nextRank = `#${formatNumber(rank - 1)}`;
	return pointsBehindNext === 0
		? `tied with ${nextRank}`
		: `${pointsBehindNext} behind ${nextRank}`;
};

export const StandingPanel = () => {
	const navigation = useNavigation();
	const standing = useStandingQuery().data;
	const texts = standing?.rank
		? {
				title: `You’re #${formatNumber(standing.rank)} this week`,
				subtitle: joinDetails(
					formatCount(standing.points, "point"),
					describeGap(standing),
				),
			}
		: { title: "Weekly leaderboard", subtitle: "Post, review or report to earn points" };
	return (
		<PanelList>
			<ListRow
				icon="trophy"
				tone="warning"
				onPress={() => navigation.navigate("Leaderboard")}
				{...texts}
			/>
		</PanelList>
	);
};
