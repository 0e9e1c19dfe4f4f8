import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Stacks";
import { Tag } from "./Tag";
import { Touchable } from "./Touchable";
import { useCurrentTime } from "../hooks/useCurrentTime";
import { formatAge, formatMiles, joinDetails } from "../utils/format";
import {
	LOCATION_TYPES,
	PARKING_LEVELS,
	SCALE_STATUSES,
	formatPrice,
	formatRating,
	getLiveStatus,
	getScaleNoun,
} from "../utils/locations";

const PARKING_TYPES = ["truck_stop", "rest_area", "parking"];
const REPORTED_TYPES = ["scale", "weigh_station", "truck_wash"];

export const createParkingTag = ({ level, observedAt }, now) => ({
	label: `${PARKING_LEVELS[level].phrase} · ${formatAge(observedAt, now)}`,
	tone: PARKING_LEVELS[level].tone,
});

const createScaleTag = (location, { status, observedAt }, now) => ({
	label: `${getScaleNoun(location)} ${status} · ${formatAge(observedAt, now)}`,
	tone: SCALE_STATUSES[status].tone,
});

const listTags = (location, { parking, fuel, scale }, now) => {
	const hasParking = PARKING_TYPES.includes(location.type);
	const showsHours = !scale && location.openState !== "unknown";
	return [
		parking ? createParkingTag(parking, now) : hasParking && { label: "Parking unknown" },
		scale && createScaleTag(location, scale, now),
		!scale &&
			!showsHours &&
			REPORTED_TYPES.includes(location.type) && { label: "Status unknown" },
		showsHours &&
			location.openState === "closed" && { label: "Closed now", tone: "error" },
		showsHours &&
			location.openState === "open" &&
			!hasParking && { label: "Open now", tone: "success" },
		fuel?.isStale && { label: "Stale price" },
		location.amenities.includes("apu_service") && { label: "APU service" },
	].filter(Boolean);
};

/** A location with its live status. `distanceText` replaces the distance; `trailing` holds controls. */
export const LocationRow = ({ location, distanceText, trailing, onPress }) => {
	const now = useCurrentTime();
	const type = LOCATION_TYPES[location.type];
	const status = getLiveStatus(location, now);
	const { fuel } = status;
	const hasDistance = typeof location.distanceMi === "number";
	return (
		<Row>
			<Touchable isSubtle onPress={onPress} style={styles.content}>
				<IconTile icon={type.icon} tone={type.tone} />
				<Column gap={4} isFlexible>
					<Row style={styles.heading}>
						<Column gap={1} isFlexible>
							<AppText variant="itemTitle" numberOfLines={2}>
								{location.name}
							</AppText>
							<AppText variant="secondary" numberOfLines={2}>
								{distanceText ??
									joinDetails(
										hasDistance ? formatMiles(location.distanceMi) : location.address,
										formatRating(location),
										type.label,
									)}
							</AppText>
						</Column>
						{fuel && (
							<Column gap={0} style={styles.price}>
								<AppText
									variant="smallFigure"
									tone={fuel.isStale ? "neutral" : undefined}
								>
									{formatPrice(fuel.dieselPerGal)}
								</AppText>
								<AppText variant="secondary">{formatAge(fuel.observedAt, now)}</AppText>
							</Column>
						)}
					</Row>
					<Row gap={6} isWrapping>
						{listTags(location, status, now).map((tag) => (
							<Tag key={tag.label} {...tag} />
						))}
					</Row>
				</Column>
			</Touchable>
			{trailing}
		</Row>
	);
};

const styles = StyleSheet.create({
	content: { flex: 1, paddingVertical: 10, flexDirection: "row", gap: 12 },
	heading: { alignItems: "flex-start" },
	price: { alignItems: "flex-end", marginTop: -2 },
});
