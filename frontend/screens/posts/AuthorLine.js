import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { DriverName } from "../../components/DriverName";
import { Column, Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { capitalizeText, formatAge, joinDetails } from "../../utils/format";
import { STATE_NAMES } from "../../utils/states";

/** Who wrote something and when. It opens the driver's profile. */
export const AuthorLine = ({ author, createdAt, avatarSize, hasBadge, trailing }) => {
	const navigation = useNavigation();
	const details = capitalizeText(
		joinDetails(STATE_NAMES[author.homeState], formatAge(createdAt)),
	);
	return (
		<Row gap={4}>
			<Touchable
				isSubtle
				label={`${author.displayName}, ${details}`}
				onPress={() => navigation.navigate("Driver", { driverId: author.id })}
				style={styles.author}
			>
				<Avatar driver={author} size={avatarSize} />
				<Column gap={0} isFlexible>
					<DriverName driver={author} hasBadge={hasBadge} />
					<AppText variant="secondary" numberOfLines={1}>
						{details}
					</AppText>
				</Column>
			</Touchable>
			{trailing}
		</Row>
	);
};

const styles = StyleSheet.create({
	author: { flex: 1, minHeight: 44, flexDirection: "row", alignItems: "center", gap: 10 },
});
