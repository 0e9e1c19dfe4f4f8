import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { Panel } from "../../components/Panel";
import { SectionLabel } from "../../components/SectionLabel";
import { Row } from "../../components/Stacks";
import { SERVICES } from "../../utils/locations";

export const NearbyShortcuts = () => {
	const navigation = useNavigation();
	return (
		<>
			<SectionLabel label="Find near you" />
			<Row gap={6}>
				{Object.entries(SERVICES).map(([preset, { label, icon, tone }]) => (
					<Panel
						key={preset}
						label={`Find ${label.toLowerCase()}`}
						onPress={() => navigation.navigate("Directory", { preset })}
						style={styles.shortcut}
					>
						<IconTile icon={icon} tone={tone} size={40} />
						<AppText variant="tag" numberOfLines={1} adjustsFontSizeToFit>
							{label}
						</AppText>
					</Panel>
				))}
			</Row>
		</>
	);
};

const styles = StyleSheet.create({
	shortcut: {
		flex: 1,
		paddingHorizontal: 2,
		paddingVertical: 10,
		alignItems: "center",
		gap: 6,
	},
});
