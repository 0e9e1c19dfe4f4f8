import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { usePalette } from "../context/PaletteContext";

export const IconTile = ({ icon, tone = "info", size = 42 }) => {
	const backgroundColor = usePalette().tones[tone].background;
	return (
		<View
			style={[
				styles.tile,
				{ backgroundColor, width: size, height: size, borderRadius: size * 0.31 },
			]}
		>
			<Icon name={icon} size={size * 0.52} tone={tone} />
		</View>
	);
};

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center" },
});
