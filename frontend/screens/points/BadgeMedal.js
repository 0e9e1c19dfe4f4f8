import { StyleSheet, View } from "react-native";

import { Icon } from "../../components/Icon";
import { usePalette } from "../../context/PaletteContext";
import { getBadgeStyle } from "../../utils/badges";

// A hexadecimal alpha suffix of about 25%.
const RING_ALPHA = "40";

export const BadgeMedal = ({ badge }) => {
	const palette = usePalette();
	const { icon, fill } = getBadgeStyle(badge);
	const color = badge.earnedAt ? palette.fills[fill] : palette.fieldBackground;
	return (
		<View
			style={[styles.ring, badge.earnedAt && { backgroundColor: color + RING_ALPHA }]}
		>
			<View style={[styles.medal, { backgroundColor: color }]}>
				<Icon
					name={icon}
					size={28}
					color={badge.earnedAt ? palette.onFill : palette.secondaryForeground}
				/>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	ring: { padding: 4, borderRadius: 34 },
	medal: {
		width: 60,
		height: 60,
		borderRadius: 30,
		alignItems: "center",
		justifyContent: "center",
	},
});
