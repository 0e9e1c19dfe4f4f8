import { StyleSheet } from "react-native";

import { usePalette } from "../../context/PaletteContext";
import { BUTTON_HEIGHT, RADII } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Column } from "../Stacks";

/** The box of a text or select field. */
export const useFieldBoxStyle = ({ error, isFocused }) => {
	const palette = usePalette();
	const restingColor = isFocused ? palette.brand : palette.outline;
	return [
		styles.box,
		{
			backgroundColor: palette.isDark ? palette.fieldBackground : palette.panelBackground,
			borderColor: error ? palette.tones.error.foreground : restingColor,
		},
	];
};

/** A field's label above it, and its error or hint below it. */
export const FieldFrame = ({ label, error, hint, isFlexible, children }) => (
	<Column gap={6} isFlexible={isFlexible} style={label && styles.labeled}>
		{Boolean(label) && <AppText variant="label">{label}</AppText>}
		{children}
		{error ? (
			<AppText role="alert" variant="secondary" tone="error">
				{error}
			</AppText>
		) : (
			Boolean(hint) && <AppText variant="secondary">{hint}</AppText>
		)}
	</Column>
);

const styles = StyleSheet.create({
	labeled: { marginTop: 4 },
	box: {
		minHeight: BUTTON_HEIGHT,
		paddingHorizontal: 14,
		borderWidth: 1.5,
		borderRadius: RADII.field,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
	},
});
