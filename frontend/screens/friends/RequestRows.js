import { Button } from "../../components/Button";
import { DriverRow } from "../../components/DriverRow";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stacks";
import { useFriendshipActions } from "../../hooks/useFriendshipActions";
import { STATE_NAMES } from "../../utils/states";

export const IncomingRequestRow = ({ driver }) => {
	const { acceptRequest, declineRequest, isPending } = useFriendshipActions(driver);
	const buttons = (
		<Row gap={8}>
			<IconButton
				icon="close"
				label={`Decline ${driver.displayName}`}
				disabled={isPending}
				onPress={declineRequest}
			/>
			<Button
				isCompact
				label="Accept"
				accessibilityLabel={`Accept ${driver.displayName}`}
				disabled={isPending}
				onPress={acceptRequest}
			/>
		</Row>
	);
	return (
		<DriverRow
			driver={driver}
			subtitle={STATE_NAMES[driver.homeState]}
			trailing={buttons}
		/>
	);
};

export const OutgoingRequestRow = ({ driver }) => {
	const { cancelRequest, isPending } = useFriendshipActions(driver);
	const button = (
		<Button
			isCompact
			variant="neutral"
			label="Cancel"
			accessibilityLabel={`Cancel request to ${driver.displayName}`}
			disabled={isPending}
			onPress={cancelRequest}
		/>
	);
	return <DriverRow driver={driver} trailing={button} />;
};
