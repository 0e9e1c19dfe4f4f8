import { StyleSheet, View } from "react-native";

import { GAP } from "../theme/metrics";

export const Row = ({ gap = GAP, isWrapping, isFlexible, style, ...props }) => (
	<View
		style={[
			styles.row,
			{ gap },
			isWrapping && styles.wrapping,
			isFlexible && styles.flexible,
			style,
		]}
		{...props}
	/>
);

export const Column = ({ gap = GAP, isFlexible, style, ...props }) => (
	<View style={[{ gap }, isFlexible && styles.flexible, style]} {...props} />
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	wrapping: { flexWrap: "wrap" },
	flexible: { flex: 1, minWidth: 0 },
});
