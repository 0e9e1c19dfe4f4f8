import { StyleSheet } from "react-native";

import { describePeriods } from "./hours";
import { AppText } from "../../components/AppText";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { usePlaceLabel } from "../../queries/weather";
import { formatCount, formatPhone } from "../../utils/format";
import { formatLocalDate } from "../../utils/localTime";
import { AMENITIES, TRUCK_MAKE_LABELS } from "../../utils/locations";
import { spellOutPosition } from "../../utils/positions";

const HoursRow = ({ location: { hours, dailyHours = [], timeZoneAbbreviation } }) =>
	dailyHours.length === 0 ? (
		<ListRow
			icon="time"
			tone="neutral"
			title={hours}
			isTitleUnclipped
			subtitle="Hours as listed"
		/>
	) : (
		<ListRow icon="time" tone="neutral" title={`Hours (${timeZoneAbbreviation})`}>
			{dailyHours.map(({ date, periods }, index) => (
				<Row key={date} style={styles.day}>
					<AppText variant="secondary">
						{index === 0 ? "Today" : formatLocalDate(date, "EEEE")}
					</AppText>
					<AppText variant="secondary">{describePeriods(periods)}</AppText>
				</Row>
			))}
		</ListRow>
	);

export const LocationFacts = ({ location, onCall, onProblemPress }) => {
	const { address, phone, hours, parkingSpaces, truckMakes } = location;
	const town = usePlaceLabel(address ? null : location);
	const amenities = Object.keys(AMENITIES).filter((name) =>
		location.amenities.includes(name),
	);
	return (
		<>
			{amenities.length > 0 && (
				<Row gap={6} isWrapping>
					{amenities.map((name) => (
						<Tag key={name} {...AMENITIES[name]} style={styles.amenity} />
					))}
				</Row>
			)}
			<PanelList>
				<ListRow
					icon="location"
					tone="neutral"
					title={address || spellOutPosition(location).join(", ")}
					isTitleUnclipped
					subtitle={town && `Near ${town}`}
				/>
				{phone && (
					<ListRow
						icon="call"
						tone="neutral"
						title={formatPhone(phone)}
						onPress={onCall}
					/>
				)}
				{parkingSpaces > 0 && (
					<ListRow
						icon="parking"
						tone="neutral"
						title={formatCount(parkingSpaces, "truck space")}
					/>
				)}
				{truckMakes.length > 0 && (
					<ListRow
						icon="construct"
						tone="neutral"
						title={truckMakes.map((make) => TRUCK_MAKE_LABELS[make]).join(", ")}
						isTitleUnclipped
						subtitle="Makes serviced"
					/>
				)}
				{hours && hours !== "24/7" && <HoursRow location={location} />}
				<ListRow
					icon="flag"
					tone="neutral"
					title="Something is wrong here"
					onPress={onProblemPress}
				/>
			</PanelList>
		</>
	);
};

const styles = StyleSheet.create({
	day: { justifyContent: "space-between" },
	amenity: { paddingHorizontal: 11, paddingVertical: 7, borderRadius: 16 },
});
