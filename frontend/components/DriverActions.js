import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { MenuSheet } from "./MenuSheet";
import { QueryState } from "./QueryState";
import { Row } from "./Stacks";
import { useFriendshipActions } from "../hooks/useFriendshipActions";
import { useOpenChat } from "../hooks/useOpenChat";
import { useRelationshipQuery } from "../queries/friends";

const ActionRow = ({ driver, relationship }) => {
	const navigation = useNavigation();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const actions = useFriendshipActions(driver);
	const { openChat, isOpening } = useOpenChat();
	const mainButtons = {
		none: { label: "Add friend", icon: "person-add", onPress: actions.sendRequest },
		incoming: {
			label: "Accept request",
			icon: "checkmark",
			onPress: actions.acceptRequest,
		},
		outgoing: {
			label: "Cancel request",
			variant: "secondary",
			onPress: actions.cancelRequest,
		},
		friend: {
			label: "Message",
			icon: "chatbubble",
			onPress: () => openChat({ driverId: driver.id }),
		},
	};
	const isFriend = relationship === "friend";

	return (
		<Row>
			<Button
				isFlexible
				isLoading={actions.isPending || isOpening}
				{...mainButtons[relationship]}
			/>
			<IconButton
				icon="ellipsis-horizontal"
				label="More options"
				onPress={() => setIsMenuOpen(true)}
			/>
			<MenuSheet
				title={driver.displayName}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
				items={[
					isFriend && {
						label: "Schedule a meetup",
						icon: "calendar",
						onPress: () => navigation.navigate("MeetupForm", { invitees: [driver] }),
					},
					relationship === "incoming" && {
						label: "Decline request",
						icon: "close",
						tone: "neutral",
						onPress: actions.declineRequest,
					},
					isFriend && {
						label: "Remove friend",
						icon: "person-remove",
						tone: "warning",
						onPress: actions.confirmRemoval,
					},
					{
						label: "Block",
						icon: "ban",
						tone: "error",
						onPress: () => actions.confirmBlock(() => navigation.goBack()),
					},
				]}
			/>
		</Row>
	);
};

/** Add, accept, message, remove or block, as fits how `driver` stands to the viewer. */
export const DriverActions = ({ driver }) => (
	<QueryState
		query={useRelationshipQuery(driver.id)}
		placeholder={{ shape: "row", count: 1 }}
	>
		{({ relationship }) =>
			relationship !== "self" && <ActionRow driver={driver} relationship={relationship} />
		}
	</QueryState>
);
