import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { usePalette } from "../../context/PaletteContext";
import { FONTS, MAX_FONT_SCALE } from "../../theme/typography";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { FieldFrame, useFieldBoxStyle } from "./FieldFrame";

/** Other props go to the TextInput. A field without a visible `label` needs `accessibilityLabel`. */
export const TextField = ({
	label,
	accessibilityLabel = label,
	error,
	hint,
	icon,
	unit,
	trailing,
	isFlexible,
	isInSheet,
	onChange,
	onBlur,
	style,
	...props
}) => {
	const palette = usePalette();
	const [isFocused, setIsFocused] = useState(false);
	const Input = isInSheet ? BottomSheetTextInput : TextInput;
	return (
		<FieldFrame label={label} error={error} hint={hint} isFlexible={isFlexible}>
			<View style={useFieldBoxStyle({ error, isFocused })}>
				{icon && <Icon name={icon} size={20} tone="neutral" />}
				<Input
					aria-label={accessibilityLabel}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					placeholderTextColor={palette.secondaryForeground}
					keyboardAppearance={palette.isDark ? "dark" : "light"}
					onChangeText={onChange}
					onFocus={() => setIsFocused(true)}
					onBlur={() => {
						setIsFocused(false);
						onBlur?.();
					}}
					style={[
						styles.input,
						props.multiline && styles.multiline,
						{ color: palette.foreground },
						style,
					]}
					{...props}
				/>
				{unit && (
					<AppText variant="control" tone="neutral" style={styles.unit}>
						{unit}
					</AppText>
				)}
				{trailing}
			</View>
		</FieldFrame>
	);
};

const styles = StyleSheet.create({
	input: {
		flex: 1,
		minWidth: 0,
		alignSelf: "stretch",
		paddingVertical: 12,
		paddingHorizontal: 0,
		fontFamily: FONTS.regular,
		fontSize: 17,
		// The box's border shows the focus.
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	multiline: { minHeight: 110, textAlignVertical: "top" },
	unit: { flexShrink: 0 },
});
