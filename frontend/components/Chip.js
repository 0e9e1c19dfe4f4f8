import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { usePanelStyle } from "./Panel";
import { Touchable } from "./Touchable";
import { usePalette } from "../context/PaletteContext";
import { GUTTER, RADII } from "../theme/metrics";

/** `role` is "checkbox", "radio" or, for a chip that only acts, "button". */
export const Chip = ({
	label,
	icon,
	isSelected = false,
	role = "checkbox",
	...props
}) => {
	const palette = usePalette();
	const color = isSelected ? palette.screenBackground : palette.foreground;
	const selectedStyle = {
		backgroundColor: palette.foreground,
		borderColor: palette.foreground,
	};
	return (
		<Touchable
			role={role}
			label={label}
			aria-checked={role === "button" ? undefined : isSelected}
			hitSlop={4}
			style={[
				usePanelStyle(),
				styles.chip,
				palette.isDark && { backgroundColor: palette.fieldBackground },
				isSelected && selectedStyle,
			]}
			{...props}
		>
			{icon && <Icon name={icon} size={17} color={color} />}
			<AppText variant="control" color={color} numberOfLines={1}>
				{label}
			</AppText>
		</Touchable>
	);
};

/** One line of chips that scrolls to the screen's edges from within the gutter. */
export const ChipBar = ({ children }) => (
	<ScrollView
		horizontal
		showsHorizontalScrollIndicator={false}
		keyboardShouldPersistTaps="handled"
		style={styles.bar}
		contentContainerStyle={styles.barContent}
	>
		{children}
	</ScrollView>
);

const styles = StyleSheet.create({
	chip: {
		minHeight: 40,
		maxWidth: 280,
		paddingHorizontal: 14,
		borderRadius: RADII.pill,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
	},
	bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginVertical: -4 },
	barContent: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 8 },
});
