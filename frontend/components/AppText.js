import { Text } from "react-native";

import { usePalette } from "../context/PaletteContext";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "../theme/typography";

/** `variant` is a key of TEXT_VARIANTS, and `tone` a key of the palette's tones. */
export const AppText = ({
	variant = "body",
	tone,
	color,
	isCentered,
	style,
	...props
}) => {
	const palette = usePalette();
	const isQuiet = variant === "secondary" || variant === "label";
	const defaultColor = isQuiet ? palette.secondaryForeground : palette.foreground;
	return (
		<Text
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			style={[
				TEXT_VARIANTS[variant],
				{
					color: color ?? palette.tones[tone]?.foreground ?? defaultColor,
					flexShrink: 1,
				},
				isCentered && { textAlign: "center" },
				style,
			]}
			{...props}
		/>
	);
};
