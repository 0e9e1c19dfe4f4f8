import { StyleSheet, View } from "react-native";

import { Avatar } from "../../components/Avatar";
import { IconTile } from "../../components/IconTile";

export const ConversationAvatar = ({ conversation: { peer, meetupId }, size = 44 }) =>
	peer ? (
		<Avatar driver={peer} size={size} />
	) : (
		<View style={[styles.circle, { borderRadius: size / 2 }]}>
			<IconTile
				icon={meetupId ? "calendar" : "people"}
				tone={meetupId ? "warning" : "info"}
				size={size}
			/>
		</View>
	);

const styles = StyleSheet.create({
	circle: { overflow: "hidden" },
});
