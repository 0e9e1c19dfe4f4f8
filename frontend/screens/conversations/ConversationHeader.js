import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { ConversationAvatar } from "./ConversationAvatar";
import { useTypingDriverId } from "./useTyping";
import { AppText } from "../../components/AppText";
import { BackButton } from "../../components/BackButton";
import { IconButton } from "../../components/IconButton";
import { MenuSheet } from "../../components/MenuSheet";
import { ReportSheet } from "../../components/ReportSheet";
import { HeaderBar } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import { Column } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { useFriendshipActions } from "../../hooks/useFriendshipActions";
import { useUpdateConversationMutation } from "../../queries/conversations";
import { getConversationName } from "../../utils/conversations";
import { formatCount, joinDetails } from "../../utils/format";
import { STATE_NAMES } from "../../utils/states";

/** The menu of a direct conversation: `items`, and then reporting and blocking. */
const PeerMenu = ({ peer, items, ...props }) => {
	const navigation = useNavigation();
	const { confirmBlock } = useFriendshipActions(peer);
	const [isReportOpen, setIsReportOpen] = useState(false);
	return (
		<>
			<MenuSheet
				{...props}
				items={[
					...items,
					{
						label: "Report",
						icon: "flag",
						tone: "warning",
						onPress: () => setIsReportOpen(true),
					},
					{
						label: "Block",
						icon: "ban",
						tone: "error",
						onPress: () => confirmBlock(() => navigation.goBack()),
					},
				]}
			/>
			<ReportSheet
				title={`Report ${peer.displayName}`}
				path={`/drivers/${peer.id}/reports`}
				isOpen={isReportOpen}
				onClose={() => setIsReportOpen(false)}
			/>
		</>
	);
};

const formatSubtitle = ({ peer, members, isMuted }, typingDriver) => {
	if (typingDriver) {
		return peer ? "typing…" : `${typingDriver.displayName} is typing…`;
	}
	return joinDetails(
		peer ? STATE_NAMES[peer.homeState] : formatCount(members.length, "member"),
		isMuted && "Muted",
	);
};

export const ConversationHeader = ({ conversation }) => {
	const navigation = useNavigation();
	const { showError } = useSnackbar();
	const { id, peer, members, isMuted } = conversation;
	const updateConversation = useUpdateConversationMutation(id);
	const typingDriverId = useTypingDriverId(id);
	const typingDriver = members.find(({ driver }) => driver.id === typingDriverId)?.driver;
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const name = getConversationName(conversation);

	const openDetails = () =>
		peer
			? navigation.navigate("Driver", { driverId: peer.id })
			: navigation.navigate("GroupDetails", { conversationId: id });
	const menuProps = {
		title: name,
		isOpen: isMenuOpen,
		onClose: () => setIsMenuOpen(false),
		items: [
			{
				label: peer ? "View profile" : "Members and settings",
				icon: peer ? "person" : "people",
				onPress: openDetails,
			},
			{
				label: isMuted ? "Unmute" : "Mute",
				icon: isMuted ? "notifications" : "notifications-off",
				tone: "neutral",
				onPress: () =>
					updateConversation.mutate({ isMuted: !isMuted }, { onError: showError }),
			},
		],
	};

	return (
		<HeaderBar>
			<BackButton />
			<Touchable isSubtle onPress={openDetails} style={styles.identity}>
				<ConversationAvatar conversation={conversation} />
				<Column gap={0} isFlexible>
					<AppText role="heading" variant="button" numberOfLines={1}>
						{name}
					</AppText>
					<AppText variant="secondary" tone={typingDriver && "info"} numberOfLines={1}>
						{formatSubtitle(conversation, typingDriver)}
					</AppText>
				</Column>
			</Touchable>
			<IconButton
				icon="ellipsis-horizontal"
				label="Chat options"
				onPress={() => setIsMenuOpen(true)}
			/>
			{peer ? <PeerMenu peer={peer} {...menuProps} /> : <MenuSheet {...menuProps} />}
		</HeaderBar>
	);
};

const styles = StyleSheet.create({
	identity: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
});
