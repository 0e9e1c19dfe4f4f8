import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { usePalette } from "../context/PaletteContext";

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/** `name` is an Ionicons name or else, for truck subjects, a MaterialCommunityIcons name. */
export const Icon = ({ name, size = 22, tone, color, style }) => {
	const palette = usePalette();
	const IconSet = name in Ionicons.glyphMap ? Ionicons : MaterialCommunityIcons;
	return (
		<IconSet
			aria-hidden
			name={name}
			size={size}
			color={color ?? palette.tones[tone]?.foreground ?? palette.foreground}
			style={style}
		/>
	);
};
