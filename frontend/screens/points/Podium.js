import { StyleSheet, View } from "react-native";

import { EntryAvatar, getEntryName } from "./RankedDriver";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { usePalette } from "../../context/PaletteContext";
import { RADII } from "../../theme/metrics";
import { formatCount, formatNumber } from "../../utils/format";

// From left to right.
const STEPS = [
	{ rank: 2, height: 82, avatarSize: 56, tone: "info" },
	{ rank: 1, height: 108, avatarSize: 68, tone: "warning" },
	{ rank: 3, height: 66, avatarSize: 56, tone: "info" },
];

export const Podium = ({ entries, onPress }) => {
	const { tones, outline } = usePalette();
	return (
		<Row style={styles.podium}>
			{STEPS.map(({ rank, height, avatarSize, tone }) => {
				const entry = entries[rank - 1];
				const block = (
					<View
						style={[
							styles.block,
							{
								minHeight: height,
								borderColor: outline,
								backgroundColor: tones[entry ? tone : "neutral"].background,
							},
						]}
					>
						<AppText variant="figure" tone={entry ? tone : "neutral"}>
							{rank}
						</AppText>
						<AppText variant="tag" tone={entry ? tone : "neutral"}>
							{entry ? `${formatNumber(entry.points)} pts` : "Open"}
						</AppText>
					</View>
				);
				return entry ? (
					<Touchable
						key={rank}
						label={`Rank ${rank}, ${getEntryName(entry)}, ${formatCount(entry.points, "point")}`}
						onPress={() => onPress(entry)}
						style={styles.step}
					>
						<EntryAvatar entry={entry} size={avatarSize} />
						<AppText variant="itemTitle" numberOfLines={1}>
							{getEntryName(entry)}
						</AppText>
						{block}
					</Touchable>
				) : (
					<View key={rank} style={styles.step}>
						{block}
					</View>
				);
			})}
		</Row>
	);
};

const styles = StyleSheet.create({
	podium: { alignItems: "flex-end" },
	step: { flex: 1, minWidth: 0, alignItems: "center", gap: 5 },
	block: {
		alignSelf: "stretch",
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.button,
		borderWidth: 1,
	},
});
