import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { DriverRow } from "../../components/DriverRow";
import { ListRow } from "../../components/ListRow";
import { LiveStatusTags } from "../../components/LiveStatusTags";
import { MapSnapshot } from "../../components/map/MapSnapshot";
import { Notice } from "../../components/Notice";
import { Panel, PanelList } from "../../components/Panel";
import { SectionLabel } from "../../components/SectionLabel";
import { Row } from "../../components/Stacks";
import { useOpenChat } from "../../hooks/useOpenChat";
import { useRouteTo } from "../../hooks/useRouteTo";
import { useAccount } from "../../queries/accounts";
import { GUTTER } from "../../theme/metrics";
import { formatAge } from "../../utils/format";
import { formatLocalDate } from "../../utils/localTime";
import { ATTENDANCE_TAGS, formatOwnTime, formatVenueTime } from "../../utils/meetups";

/** The meetup's place in the shape that the form and the planner take. */
export const getMeetupPlace = ({ placeName, lat, lng, locationId }) => ({
	label: placeName,
	lat,
	lng,
	locationId: locationId ?? undefined,
});

const SummaryPanel = ({ meetup }) => {
	const navigation = useNavigation();
	const { locationId, placeName } = meetup;
	return (
		<Panel style={styles.summary}>
			<MapSnapshot position={meetup} label={placeName} icon="people" height={160} />
			<View style={styles.summaryText}>
				<AppText role="heading" variant="figure" style={styles.title}>
					{meetup.title}
				</AppText>
				<ListRow
					icon="calendar"
					title={`${formatLocalDate(meetup.startsAt, "EEE, MMM d")} · ${formatVenueTime(meetup)}`}
					subtitle={formatOwnTime(meetup)}
				/>
				<ListRow
					icon="location"
					title={placeName}
					onPress={locationId && (() => navigation.navigate("Location", { locationId }))}
				>
					{locationId && <LiveStatusTags locationId={locationId} />}
				</ListRow>
			</View>
		</Panel>
	);
};

export const MeetupDetails = ({ meetup }) => {
	const accountId = useAccount().id;
	const routeTo = useRouteTo();
	const { openChat, isOpening } = useOpenChat();
	const isOver = meetup.cancelled || meetup.hasEnded;
	return (
		<>
			{meetup.cancelled && <Notice tone="error" message="This meetup was cancelled." />}
			{isOver && !meetup.cancelled && (
				<Notice icon="time" message="This meetup is over." />
			)}
			<SummaryPanel meetup={meetup} />
			<Row>
				<Button
					isCompact
					isFlexible
					variant="secondary"
					label="Group chat"
					icon="chatbubbles"
					isLoading={isOpening}
					onPress={() => openChat({ meetupId: meetup.id })}
				/>
				{!isOver && (
					<Button
						isCompact
						isFlexible
						variant="secondary"
						label="Route there"
						icon="navigate"
						onPress={() => routeTo(getMeetupPlace(meetup))}
					/>
				)}
			</Row>
			<SectionLabel label={isOver ? "Who was invited" : "Who’s coming"} />
			<PanelList>
				{meetup.participants.map(({ driver, response, invitedAt }) => (
					<DriverRow
						key={driver.id}
						driver={driver}
						title={driver.id === accountId ? "You" : driver.displayName}
						subtitle={
							driver.id === meetup.hostId ? "Host" : `Invited ${formatAge(invitedAt)}`
						}
						tag={ATTENDANCE_TAGS[response]}
					/>
				))}
			</PanelList>
		</>
	);
};

const styles = StyleSheet.create({
	summary: { padding: 0, gap: 0, overflow: "hidden" },
	summaryText: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 6 },
	title: { fontSize: 24, lineHeight: 30 },
});
