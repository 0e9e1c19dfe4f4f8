import { AppText } from "../../components/AppText";
import { DriverRow, MessageButton } from "../../components/DriverRow";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stacks";
import { useFriendshipActions } from "../../hooks/useFriendshipActions";
import { useFriendRequestsQuery } from "../../queries/friends";
import { formatAge, joinDetails } from "../../utils/format";
import { STATE_NAMES } from "../../utils/states";

const AddFriendButton = ({ driver }) => {
	const { sendRequest, isPending } = useFriendshipActions(driver);
	const isRequested = useFriendRequestsQuery("outgoing").data?.some(
		({ id }) => id === driver.id,
	);
	return (
		<IconButton
			icon={isRequested ? "checkmark" : "person-add-outline"}
			label={`${isRequested ? "Request sent to" : "Add"} ${driver.displayName}`}
			disabled={isPending || isRequested}
			onPress={sendRequest}
		/>
	);
};

export const NearbyDriverRow = ({ item: { user, isFriend, distanceMi, seenAt } }) => (
	<DriverRow
		driver={user}
		subtitle={joinDetails(
			isFriend ? "Friend" : STATE_NAMES[user.homeState],
			formatAge(seenAt),
		)}
		trailing={
			<Row>
				<AppText variant="button">{distanceMi} mi</AppText>
				{isFriend ? (
					<MessageButton driver={user} />
				) : (
					<AddFriendButton key={user.id} driver={user} />
				)}
			</Row>
		}
	/>
);
