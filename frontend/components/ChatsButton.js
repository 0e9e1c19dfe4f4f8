import { useNavigation } from "@react-navigation/native";

import { IconButton } from "./IconButton";
import { useUnreadMessageCount } from "../queries/conversations";

export const ChatsButton = () => {
	const navigation = useNavigation();
	return (
		<IconButton
			icon="chatbubbles-outline"
			label="Chats"
			badgeCount={useUnreadMessageCount()}
			onPress={() => navigation.navigate("Chats")}
		/>
	);
};
