import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Panel } from "../../components/Panel";
import { Row } from "../../components/Stacks";
import { usePalette } from "../../context/PaletteContext";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatCount } from "../../utils/format";
import { formatHour } from "../../utils/localTime";
import { PARKING_LEVELS } from "../../utils/locations";

const CHART_HEIGHT = 44;
const MIN_BAR_HEIGHT = 8;
const NOON = 12;
const AXIS_LABELS = ["12 AM", "6 AM", "Noon", "6 PM"];

/** Lots fill overnight, so the day is read from noon to noon. */
const summarizeHours = (hours) => {
	const levels = [...hours.slice(NOON), ...hours.slice(0, NOON)].map(
		(hour) => hour?.level,
	);
	for (const [level, phrase] of [
		["full", "Usually fills by"],
		["few", "Usually tight by"],
	]) {
		if (levels.includes(level)) {
			return `${phrase} ${formatHour(levels.indexOf(level) + NOON)}`;
		}
	}
	return hours.every(Boolean) ? "Usually has room" : "Had room when reported";
};

export const TypicalParkingChart = ({ location }) => {
	const palette = usePalette();
	const { hours, reportCount } = location.typicalParking;
	const localHour = new Date(
		useCurrentTime() + location.utcOffsetMin * 60_000,
	).getUTCHours();
	const currentPhrase = PARKING_LEVELS[hours[localHour]?.level]?.phrase.toLowerCase();
	return (
		<Panel style={styles.panel}>
			<AppText variant="itemTitle">{summarizeHours(hours)}</AppText>
			<Row
				accessible
				role="img"
				aria-label={`Typical parking at this hour: ${currentPhrase ?? "too few reports"}`}
				gap={3}
				style={styles.bars}
			>
				{hours.map((hour, index) => (
					<View
						key={index}
						style={[
							styles.bar,
							{
								height: hour
									? MIN_BAR_HEIGHT + hour.fullness * (CHART_HEIGHT - MIN_BAR_HEIGHT)
									: 2,
								backgroundColor: index === localHour ? palette.brand : palette.handle,
							},
						]}
					/>
				))}
			</Row>
			<Row gap={0} aria-hidden>
				{AXIS_LABELS.map((label) => (
					<AppText key={label} variant="secondary" style={styles.axisLabel}>
						{label}
					</AppText>
				))}
			</Row>
			<AppText variant="secondary">
				Typical, not live. From {formatCount(reportCount, "past report")}.
			</AppText>
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 6 },
	bars: { height: CHART_HEIGHT, alignItems: "flex-end" },
	bar: { flex: 1, borderRadius: 3 },
	axisLabel: { flex: 1 },
});
