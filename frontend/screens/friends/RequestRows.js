import { Button } from "../../components/Button";
import { DriverRow } from "../../components/DriverRow";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stacks";
import { useFriendshipActions } from "../../hooks/useFriendshipActions";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { STATE_NAMES } from "../../utils/states";

export const IncomingRequestRow = ({ driver }) => {
	const { acceptRequest, declineRequest, isPending } = useFriendshipActions(driver);
	const acceptLabel = `Accept ${driver.displayName}`;
	const acceptProps = { disabled: isPending, onPress: acceptRequest };
	const buttons = (
		<Row gap={8}>
			<IconButton
				icon="close"
				label={`Decline ${driver.displayName}`}
				disabled={isPending}
				onPress={declineRequest}
			/>
			{useIsNarrow() ? (
				<IconButton
					variant="primary"
					icon="checkmark"
					label={acceptLabel}
					{...acceptProps}
				/>
			) : (
				<Button
					isCompact
					label="Accept"
					accessibilityLabel={acceptLabel}
					{...acceptProps}
				/>
			)}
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
