import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Avatar } from "./Avatar";
import { ChatsButton } from "./ChatsButton";
import { HeaderBar, Screen } from "./Screen";
import { Touchable } from "./Touchable";
import { useAccount } from "../queries/accounts";

/** A Screen with a tab's large title, its `headerActions` and the ways to chats and the profile. */
export const TabScreen = ({ title, headerActions, ...props }) => {
	const navigation = useNavigation();
	const account = useAccount();
	const header = (
		<HeaderBar>
			<AppText role="heading" variant="tabTitle" numberOfLines={1} style={styles.title}>
				{title}
			</AppText>
			{headerActions}
			<ChatsButton />
			<Touchable
				label="Your profile"
				hitSlop={2}
				onPress={() => navigation.navigate("Profile")}
			>
				<Avatar driver={account} />
			</Touchable>
		</HeaderBar>
	);
	return <Screen header={header} {...props} />;
};

const styles = StyleSheet.create({
	title: { flex: 1 },
});
