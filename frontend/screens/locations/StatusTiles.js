import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { usePalette } from "../../context/PaletteContext";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { RADII } from "../../theme/metrics";
import { formatAge, joinDetails } from "../../utils/format";
import {
	PARKING_LEVELS,
	SCALE_STATUSES,
	formatPrice,
	getLiveStatus,
	getScaleNoun,
} from "../../utils/locations";

const describeTiles = (location, now) => {
	const { parking, fuel, scale } = getLiveStatus(location, now);
	return {
		parking: { title: "Parking", report: parking, ...PARKING_LEVELS[parking?.level] },
		fuel: {
			title: "Diesel",
			report: fuel,
			label: fuel && formatPrice(fuel.dieselPerGal),
			tone: fuel?.isStale === false ? "success" : undefined,
		},
		scale: {
			title: getScaleNoun(location),
			report: scale,
			...SCALE_STATUSES[scale?.status],
		},
	};
};

/** The live status of each kind in `kinds`. A tile opens the way to report its kind. */
export const StatusTiles = ({ location, kinds, onPress }) => {
	const palette = usePalette();
	const now = useCurrentTime();
	const tiles = describeTiles(location, now);
	const isCrowded = useIsNarrow() && kinds.length > 2;
	return (
		<Row gap={8} style={styles.tiles}>
			{kinds.map((kind) => {
				const { title, report, label, tone = "neutral" } = tiles[kind];
				const age =
					report &&
					joinDetails(report.isStale && "Stale", formatAge(report.observedAt, now));
				return (
					<Touchable
						key={kind}
						label={`${title}: ${report ? `${label}, ${age}` : "unknown"}`}
						onPress={() => onPress(kind)}
						style={[
							styles.tile,
							isCrowded && styles.crowdedTile,
							{ backgroundColor: palette.tones[tone].background },
						]}
					>
						<AppText variant="label" tone={tone} numberOfLines={1}>
							{title}
						</AppText>
						<AppText
							variant="smallFigure"
							tone={tone}
							numberOfLines={1}
							adjustsFontSizeToFit
							style={isCrowded ? styles.crowdedValue : report && styles.value}
						>
							{label ?? "Unknown"}
						</AppText>
						<AppText variant="secondary" tone={tone}>
							{age ?? (isCrowded ? "Report it" : "Tap to report")}
						</AppText>
					</Touchable>
				);
			})}
		</Row>
	);
};

const styles = StyleSheet.create({
	tiles: { alignItems: "stretch" },
	tile: {
		flex: 1,
		padding: 10,
		borderRadius: RADII.button,
	},
	value: { fontSize: 24, lineHeight: 30 },
	crowdedTile: { paddingHorizontal: 8 },
	crowdedValue: { fontSize: 17 },
});
