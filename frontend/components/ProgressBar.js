import { StyleSheet, View } from "react-native";

import { usePalette } from "../context/PaletteContext";

export const ProgressBar = ({ value, maximum, label }) => {
	const palette = usePalette();
	const width = `${Math.min(100, (100 * value) / maximum)}%`;
	return (
		<View
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={maximum}
			aria-valuenow={value}
			style={[styles.track, { backgroundColor: palette.outline }]}
		>
			<View style={[styles.fill, { width, backgroundColor: palette.brand }]} />
		</View>
	);
};

const styles = StyleSheet.create({
	track: { height: 8, borderRadius: 4, alignSelf: "stretch", overflow: "hidden" },
	fill: { height: 8, borderRadius: 4 },
});
