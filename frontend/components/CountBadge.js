import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { usePalette } from "../context/PaletteContext";

export const CountBadge = ({ count, style }) => {
	const palette = usePalette();
	return (
		count > 0 && (
			<View style={[styles.badge, { backgroundColor: palette.fills.red }, style]}>
				<AppText variant="tag" color={palette.onFill} maxFontSizeMultiplier={1}>
					{count > 99 ? "99+" : count}
				</AppText>
			</View>
		)
	);
};

const styles = StyleSheet.create({
	badge: {
		minWidth: 20,
		height: 20,
		paddingHorizontal: 5,
		borderRadius: 10,
		alignItems: "center",
		justifyContent: "center",
	},
});
