import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stacks";
import { usePalette } from "../context/PaletteContext";

export const Tag = ({ label, icon, tone = "neutral", style }) => (
	<Row
		gap={4}
		style={[styles.tag, { backgroundColor: usePalette().tones[tone].background }, style]}
	>
		{icon && <Icon name={icon} size={14} tone={tone} />}
		<AppText variant="tag" tone={tone} numberOfLines={1}>
			{label}
		</AppText>
	</Row>
);

const styles = StyleSheet.create({
	tag: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: 9, flexShrink: 1 },
});
