import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
	formatMile,
	getItemStyle,
	getItemTitle,
	isPause,
	listItemDetails,
} from "./itinerary";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { createParkingTag } from "../../components/LocationRow";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { Touchable } from "../../components/Touchable";
import { usePalette } from "../../context/PaletteContext";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatAge, formatCount, joinDetails } from "../../utils/format";
import { formatHour, formatLocalTime, getLocalHour } from "../../utils/localTime";
import { PARKING_LEVELS, formatPrice, getLiveStatus } from "../../utils/locations";

const listFuelTags = ({ location: { fuel } }, averagePrice, now) => {
	const savedCents = Math.round((averagePrice - fuel.dieselPerGal) * 100);
	return [
		{
			label: `${formatPrice(fuel.dieselPerGal)} · ${formatAge(fuel.observedAt, now)}`,
			tone: "success",
		},
		savedCents > 0 && { label: `${savedCents}¢ under route average` },
	];
};

const listParkingTags = ({ location, typicalParking, arriveAt }, now) => {
	const typical = PARKING_LEVELS[typicalParking];
	// A live report says something only if it still holds when the truck gets there.
	const { parking } = getLiveStatus(location, Math.max(now, new Date(arriveAt)));
	return [
		parking && createParkingTag(parking, now),
		typical && {
			label: `Usually ${typical.phrase.toLowerCase()} at ${formatHour(getLocalHour(arriveAt))}`,
			tone: typical.tone,
		},
	];
};

const listTags = (item, averagePrice, now) => {
	if (item.weather) {
		const isWarning = item.weather.severity === "warning";
		return [
			{ label: isWarning ? "Warning" : "Caution", tone: getItemStyle(item).tone },
			item.weather.isSample && { label: "Sample forecast" },
		];
	}
	if (item.kind === "fuel") {
		return listFuelTags(item, averagePrice, now);
	}
	return item.location ? listParkingTags(item, now) : [];
};

export const ItineraryRow = ({
	item,
	averagePrice,
	isLast,
	onPress,
	onLocationPress,
}) => {
	const palette = usePalette();
	const tags = listTags(item, averagePrice, useCurrentTime()).filter(Boolean);
	const [areBackupsShown, setAreBackupsShown] = useState(false);
	const { icon, tone } = getItemStyle(item);
	return (
		<Row gap={12} style={styles.row}>
			<Column gap={0} style={styles.rail}>
				<IconTile icon={icon} tone={tone} />
				{!isLast && <View style={[styles.line, { backgroundColor: palette.outline }]} />}
			</Column>
			<Column gap={5} isFlexible style={styles.content}>
				<Touchable isSubtle onPress={onPress} style={styles.heading}>
					<Column gap={1} isFlexible>
						<AppText variant="itemTitle">{getItemTitle(item)}</AppText>
						<AppText variant="secondary">{joinDetails(...listItemDetails(item))}</AppText>
					</Column>
					<Column gap={0} style={styles.time}>
						<AppText variant="control">{formatLocalTime(item.arriveAt)}</AppText>
						<AppText variant="secondary">{item.timeZoneAbbreviation}</AppText>
					</Column>
				</Touchable>
				<Row gap={6} isWrapping>
					{tags.map((tag) => (
						<Tag key={tag.label} {...tag} />
					))}
					{item.backups.length > 0 && (
						<Touchable
							aria-expanded={areBackupsShown}
							hitSlop={13}
							onPress={() => setAreBackupsShown(!areBackupsShown)}
						>
							<Tag
								label={formatCount(item.backups.length, "backup")}
								icon={areBackupsShown ? "chevron-up" : "chevron-down"}
								tone="info"
							/>
						</Touchable>
					)}
				</Row>
				{isPause(item) && !item.label && (
					<Notice
						tone="warning"
						message="We know no place to park before your time runs out. Be parked by this mile."
					/>
				)}
				{areBackupsShown &&
					item.backups.map((backup) => (
						<ListRow
							key={backup.id}
							title={backup.name}
							subtitle={formatMile(backup.distanceFromOriginMi)}
							onPress={() => onLocationPress(backup)}
						/>
					))}
			</Column>
		</Row>
	);
};

const styles = StyleSheet.create({
	row: { alignItems: "stretch" },
	rail: { alignItems: "center" },
	line: { flex: 1, width: 2 },
	content: { paddingBottom: 14 },
	heading: { minHeight: 42, flexDirection: "row", gap: 8 },
	time: { alignItems: "flex-end" },
});
