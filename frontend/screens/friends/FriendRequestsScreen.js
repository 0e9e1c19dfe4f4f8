import { IncomingRequestRow, OutgoingRequestRow } from "./RequestRows";
import { PagedPanelList } from "../../components/PagedPanelList";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useFriendRequestsQuery } from "../../queries/friends";

const DIRECTIONS = [
	{
		value: "incoming",
		label: "Received",
		RequestRow: IncomingRequestRow,
		emptyMessage: "Show your QR code to a driver, and their request lands here.",
	},
	{
		value: "outgoing",
		label: "Sent",
		RequestRow: OutgoingRequestRow,
		emptyMessage: "Scan a driver’s QR code to send one.",
	},
];

export const FriendRequestsScreen = ({ navigation, route }) => {
	const { value, RequestRow, emptyMessage } =
		DIRECTIONS.find((option) => option.value === route.params?.direction) ??
		DIRECTIONS[0];
	return (
		<Screen title="Friend requests" isScrollable={false}>
			<PagedPanelList
				query={useFriendRequestsQuery(value)}
				header={
					<SegmentedControl
						options={DIRECTIONS}
						value={value}
						onChange={(direction) => navigation.setParams({ direction })}
					/>
				}
				renderRow={(driver) => <RequestRow key={driver.id} driver={driver} />}
				empty={{ icon: "people", title: "No requests waiting", message: emptyMessage }}
			/>
		</Screen>
	);
};
