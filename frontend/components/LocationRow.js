import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Stacks";
import { Tag } from "./Tag";
import { Touchable } from "./Touchable";
import { useCurrentTime } from "../hooks/useCurrentTime";
import { useIsNarrow } from "../hooks/useIsNarrow";
import { useOpenState } from "../hooks/useOpenState";
import { formatAge, formatCount, formatMiles, joinDetails } from "../utils/format";
import {
	LOCATION_TYPES,
	PARKING_LEVELS,
	SCALE_STATUSES,
	formatPrice,
	formatRating,
	getLiveStatus,
	getScaleNoun,
} from "../utils/locations";
import { formatDirection } from "../utils/positions";

const MIN_DIRECTED_DISTANCE_MI = 0.5;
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

const listTags = (location, { parking, fuel, scale }, { isFuelList, openState, now }) => {
	const hasParking = PARKING_TYPES.includes(location.type) && !isFuelList;
	const showsHours = !scale && openState !== "unknown";
	return [
		isFuelList && !fuel && { label: "No price reported" },
		parking ? createParkingTag(parking, now) : hasParking && { label: "Parking unknown" },
		!parking &&
			hasParking &&
			location.parkingSpaces > 0 && {
				label: formatCount(location.parkingSpaces, "space"),
			},
		scale && createScaleTag(location, scale, now),
		!scale &&
			!showsHours &&
			REPORTED_TYPES.includes(location.type) && { label: "Status unknown" },
		showsHours && openState === "closed" && { label: "Closed now", tone: "error" },
		showsHours &&
			openState === "open" &&
			!hasParking && { label: "Open now", tone: "success" },
		fuel?.isStale && { label: "Stale price" },
		location.amenities.includes("apu_service") && { label: "APU service" },
	].filter(Boolean);
};

const describeDistance = (location, origin) =>
	origin && location.distanceMi >= MIN_DIRECTED_DISTANCE_MI
		? `${formatMiles(location.distanceMi)} ${formatDirection(origin, location)}`
		: formatMiles(location.distanceMi);

/**
 * A location with its live status. `origin` is where its distance was measured from.
 * `distanceText` replaces the distance, `detail` replaces the address, and `trailing` holds controls.
 */
export const LocationRow = ({
	location,
	origin,
	distanceText,
	detail = location.address,
	isFuelList,
	trailing,
	onPress,
}) => {
	const hasTile = !useIsNarrow();
	const now = useCurrentTime();
	const openState = useOpenState(location);
	const type = LOCATION_TYPES[location.type];
	const status = getLiveStatus(location, now);
	const { fuel } = status;
	const hasDistance = typeof location.distanceMi === "number";
	return (
		<Row>
			<Touchable isSubtle onPress={onPress} style={styles.content}>
				{hasTile && <IconTile icon={type.icon} tone={type.tone} />}
				<Column gap={4} isFlexible>
					<Row style={styles.heading}>
						<Column gap={1} isFlexible>
							<AppText variant="itemTitle" numberOfLines={2}>
								{location.name}
							</AppText>
							<AppText variant="secondary" numberOfLines={2}>
								{distanceText ??
									joinDetails(
										hasDistance && describeDistance(location, origin),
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
					{Boolean(detail) && (
						<AppText variant="secondary" numberOfLines={1} style={styles.detail}>
							{detail}
						</AppText>
					)}
					<Row gap={6} isWrapping>
						{listTags(location, status, { isFuelList, openState, now }).map((tag) => (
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
	detail: { marginTop: -3 },
	price: { alignItems: "flex-end", marginTop: -2 },
});
