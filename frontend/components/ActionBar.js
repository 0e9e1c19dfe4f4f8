import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "./Stacks";
import { usePalette } from "../context/PaletteContext";
import { GUTTER } from "../theme/metrics";

export const ACTION_BAR_PADDING = 12;

/** The surface at the bottom edge that holds a screen's main actions. */
export const ActionBar = ({ children, ...props }) => {
	const palette = usePalette();
	const paddingBottom = useSafeAreaInsets().bottom + ACTION_BAR_PADDING;
	const colors = {
		backgroundColor: palette.panelBackground,
		borderColor: palette.outline,
	};
	return (
		<Column style={[styles.bar, colors, { paddingBottom }]} {...props}>
			{children}
		</Column>
	);
};

const styles = StyleSheet.create({
	bar: { paddingHorizontal: GUTTER, paddingTop: ACTION_BAR_PADDING, borderTopWidth: 1 },
});
