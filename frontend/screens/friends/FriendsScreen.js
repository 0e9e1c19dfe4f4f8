import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";

import { IncomingRequestRow } from "./RequestRows";
import { Button } from "../../components/Button";
import { DriverRow, MessageButton } from "../../components/DriverRow";
import { FriendList } from "../../components/FriendList";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { SectionLabel } from "../../components/SectionLabel";
import { Row } from "../../components/Stacks";
import { TabScreen } from "../../components/TabScreen";
import { VerificationNotice } from "../../components/VerificationNotice";
import {
	useFriendCount,
	useFriendRequestCount,
	useFriendRequestsQuery,
} from "../../queries/friends";
import { useMeetupsQuery } from "../../queries/meetups";
import { invalidateKeys } from "../../queries/mutations";
import { queryKeys } from "../../queries/queryKeys";
import { formatCount } from "../../utils/format";
import { MeetupRow } from "../meetups/MeetupRow";
import { useScheduleMeetup } from "../meetups/useScheduleMeetup";
import { NearbyPanel } from "../nearby/NearbyPanel";

const SHOWN_REQUEST_COUNT = 3;
const SCREEN_KEYS = [
	queryKeys.friends.all,
	queryKeys.meetups.all,
	queryKeys.nearby.all,
	queryKeys.account.all,
];

const MeetupSection = () => {
	const navigation = useNavigation();
	const scheduleMeetup = useScheduleMeetup();
	const nextMeetup = useMeetupsQuery("upcoming").data?.find(
		({ cancelled, ownResponse }) => !cancelled && ownResponse !== "declined",
	);
	return (
		<>
			<SectionLabel
				label={nextMeetup ? "Next meetup" : "Meetups"}
				action={{ label: "All meetups", onPress: () => navigation.navigate("Meetups") }}
			/>
			<PanelList>
				{nextMeetup ? (
					<MeetupRow meetup={nextMeetup} />
				) : (
					<ListRow
						icon="calendar"
						title="Schedule a meetup"
						subtitle="Coffee or dinner down the road"
						onPress={() => scheduleMeetup()}
					/>
				)}
			</PanelList>
		</>
	);
};

const RequestSection = () => {
	const navigation = useNavigation();
	const requesters = useFriendRequestsQuery("incoming").data ?? [];
	const incomingCount = useFriendRequestCount("incoming");
	const outgoingCount = useFriendRequestCount("outgoing");
	const showRequests = (direction) =>
		navigation.navigate("FriendRequests", { direction });
	const action = {
		label: `See all ${incomingCount}`,
		onPress: () => showRequests("incoming"),
	};
	return (
		incomingCount + outgoingCount > 0 && (
			<>
				<SectionLabel
					label="Requests"
					action={incomingCount > SHOWN_REQUEST_COUNT && action}
				/>
				<PanelList>
					{requesters.slice(0, SHOWN_REQUEST_COUNT).map((driver) => (
						<IncomingRequestRow key={driver.id} driver={driver} />
					))}
					{outgoingCount > 0 && (
						<ListRow
							icon="paper-plane"
							tone="neutral"
							title={`${formatCount(outgoingCount, "request")} sent`}
							subtitle="Waiting for an answer"
							onPress={() => showRequests("outgoing")}
						/>
					)}
				</PanelList>
			</>
		)
	);
};

const renderFriend = (driver) => (
	<DriverRow
		driver={driver}
		trailing={<MessageButton driver={driver} variant="plain" tone="info" />}
	/>
);

export const FriendsScreen = ({ navigation }) => {
	const queryClient = useQueryClient();
	const friendCount = useFriendCount();
	const header = (
		<>
			<Row>
				<Button
					isFlexible
					variant="secondary"
					label="My QR"
					icon="qr-code"
					onPress={() => navigation.navigate("MyCode")}
				/>
				<Button
					isFlexible
					label="Scan QR"
					icon="scan"
					onPress={() => navigation.navigate("ScanCode")}
				/>
			</Row>
			<VerificationNotice />
			<NearbyPanel />
			<MeetupSection />
			<RequestSection />
			{friendCount > 0 && <SectionLabel label={formatCount(friendCount, "friend")} />}
		</>
	);
	return (
		<TabScreen title="Friends" isScrollable={false}>
			<FriendList
				header={header}
				renderRow={renderFriend}
				onRefresh={() => invalidateKeys(queryClient, SCREEN_KEYS)}
			/>
		</TabScreen>
	);
};
