import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { DriverRow } from "./DriverRow";
import { EmptyState } from "./EmptyState";
import { useFriendSearch } from "./FriendList";
import { ModalSheet } from "./ModalSheet";
import { QueryState } from "./QueryState";
import { useSnackbar } from "./Snackbar";
import { useIsOnline } from "../hooks/useIsOnline";
import { useAccount } from "../queries/accounts";
import { messageWrite } from "../queries/messages";
import { useEnqueueWrite } from "../queries/writeQueue";
import { playLightHaptic } from "../utils/haptics";

const RecipientList = ({ onSelect }) => {
	const { query, empty, searchField } = useFriendSearch({ isInSheet: true });
	const renderRow = (driver) => (
		<DriverRow
			key={driver.id}
			driver={driver}
			onPress={null}
			trailing={
				<Button
					isCompact
					variant="secondary"
					label="Send"
					accessibilityLabel={`Send to ${driver.displayName}`}
					onPress={() => onSelect(driver)}
				/>
			}
		/>
	);
	return (
		<>
			{searchField}
			<QueryState query={query} empty={empty} placeholder={{ shape: "row" }}>
				{(friends) => <View>{friends.map(renderRow)}</View>}
			</QueryState>
			{query.hasNextPage && (
				<Button
					variant="link"
					label="Show more"
					isLoading={query.isFetchingNextPage}
					onPress={() => query.fetchNextPage()}
				/>
			)}
		</>
	);
};

/** Queues `text`, or the directory location `locationId`, as a message to one friend. */
export const SendToFriendSheet = ({ isOpen, onClose, text, locationId }) => {
	const navigation = useNavigation();
	const { isVerified } = useAccount();
	const isOnline = useIsOnline();
	const enqueueMessage = useEnqueueWrite(messageWrite);
	const { showMessage } = useSnackbar();

	const sendToDriver = (driver) => {
		const message = locationId
			? { type: "place", locationId }
			: { type: "text", body: text };
		enqueueMessage({ driverId: driver.id, message });
		playLightHaptic();
		showMessage(
			isOnline
				? `Sending to ${driver.displayName}`
				: "It will go out when you have signal",
			"paper-plane",
		);
		onClose();
	};
	const openVerification = () => {
		onClose();
		navigation.navigate("Verification");
	};

	return (
		<ModalSheet title="Send to a friend" isOpen={isOpen} onClose={onClose}>
			{Boolean(text) && <AppText tone="neutral">{text}</AppText>}
			{isVerified ? (
				<RecipientList onSelect={sendToDriver} />
			) : (
				<EmptyState
					icon="shield-checkmark"
					title="Verification required"
					message="Only verified drivers can send messages."
					action={{ label: "Verify my license", onPress: openVerification }}
				/>
			)}
		</ModalSheet>
	);
};
