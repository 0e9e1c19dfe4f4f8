import { StyleSheet } from "react-native";

import { usePalette } from "../../context/PaletteContext";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Stacks";

/** A marker's drawing: an icon, a short text or both. `fill` is a key of the palette's fills. */
export const MapPin = ({ icon, text, fill = "blue" }) => {
	const palette = usePalette();
	const colors = { backgroundColor: palette.fills[fill], borderColor: palette.onFill };
	return (
		<Row gap={3} style={[styles.pin, colors, Boolean(text) && styles.withText]}>
			{icon && <Icon name={icon} size={15} color={palette.onFill} />}
			{Boolean(text) && (
				<AppText
					variant="tag"
					color={palette.onFill}
					maxFontSizeMultiplier={1}
					numberOfLines={1}
				>
					{text}
				</AppText>
			)}
		</Row>
	);
};

const styles = StyleSheet.create({
	pin: {
		minWidth: 30,
		height: 30,
		borderRadius: 15,
		borderWidth: 2,
		justifyContent: "center",
	},
	withText: { paddingHorizontal: 7 },
});
