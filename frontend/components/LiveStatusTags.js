import { createParkingTag } from "./LocationRow";
import { Row } from "./Stacks";
import { Tag } from "./Tag";
import { useCurrentTime } from "../hooks/useCurrentTime";
import { useLocationQuery } from "../queries/locations";
import { formatAge } from "../utils/format";
import { LOCATION_TYPES, formatPrice, getLiveStatus } from "../utils/locations";

/** A directory location's current parking and diesel price, or else its type. */
export const LiveStatusTags = ({ locationId }) => {
	const now = useCurrentTime();
	const location = useLocationQuery(locationId).data;
	if (!location) {
		return null;
	}
	const { parking, fuel } = getLiveStatus(location, now);
	const hasParking = location.parkingSpaces > 0;
	return (
		<Row gap={6} isWrapping>
			{parking && <Tag {...createParkingTag(parking, now)} />}
			{!parking && hasParking && <Tag label="Parking unknown" />}
			{fuel && (
				<Tag
					label={`${formatPrice(fuel.dieselPerGal)} · ${formatAge(fuel.observedAt, now)}`}
					tone={fuel.isStale ? "neutral" : "success"}
				/>
			)}
			{!parking && !hasParking && !fuel && (
				<Tag label={LOCATION_TYPES[location.type].label} />
			)}
		</Row>
	);
};
