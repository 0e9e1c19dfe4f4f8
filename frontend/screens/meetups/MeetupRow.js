import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { ListRow } from "../../components/ListRow";
import { usePalette } from "../../context/PaletteContext";
import { useAccount } from "../../queries/accounts";
import { RADII } from "../../theme/metrics";
import { joinDetails } from "../../utils/format";
import { formatLocalDate } from "../../utils/localTime";
import { ATTENDANCE_TAGS, formatOwnTime, formatVenueTime } from "../../utils/meetups";

const DateTile = ({ startsAt, tone }) => (
	<View style={[styles.tile, { backgroundColor: usePalette().tones[tone].background }]}>
		<AppText variant="tag" tone={tone} maxFontSizeMultiplier={1}>
			{formatLocalDate(startsAt, "MMM").toUpperCase()}
		</AppText>
		<AppText variant="smallFigure" tone={tone} maxFontSizeMultiplier={1}>
			{formatLocalDate(startsAt, "d")}
		</AppText>
	</View>
);

const getTag = ({ cancelled, hostId, ownResponse }, accountId) => {
	if (cancelled) {
		return { label: "Cancelled", tone: "error" };
	}
	if (hostId === accountId) {
		return { label: "Host", tone: "info" };
	}
	return ownResponse === "none"
		? { label: "Invited", tone: "warning" }
		: ATTENDANCE_TAGS[ownResponse];
};

export const MeetupRow = ({ meetup, isPast }) => {
	const navigation = useNavigation();
	const tag = getTag(meetup, useAccount().id);
	const isActive = !isPast && !meetup.cancelled;
	const ownTime = isActive && formatOwnTime(meetup);
	return (
		<ListRow
			leading={
				<DateTile startsAt={meetup.startsAt} tone={isActive ? "info" : "neutral"} />
			}
			title={meetup.title}
			subtitle={joinDetails(
				formatVenueTime(meetup),
				isActive && `${meetup.goingCount} going`,
			)}
			tag={(!isPast || meetup.cancelled) && tag}
			onPress={() => navigation.navigate("Meetup", { meetupId: meetup.id })}
		>
			{ownTime && <AppText variant="secondary">{ownTime}</AppText>}
		</ListRow>
	);
};

const styles = StyleSheet.create({
	tile: {
		width: 50,
		height: 52,
		borderRadius: RADII.tile,
		alignItems: "center",
		justifyContent: "center",
	},
});
