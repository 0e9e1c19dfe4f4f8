import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { usePalette } from "../context/PaletteContext";
import { useIsNarrow } from "../hooks/useIsNarrow";
import { BUTTON_HEIGHT, RADII } from "../theme/metrics";

const getColors = (palette, variant) =>
	({
		primary: { foreground: palette.onFill, background: palette.brand },
		destructive: { foreground: palette.onFill, background: palette.fills.red },
		secondary: palette.tones.info,
		link: { foreground: palette.tones.info.foreground, background: "transparent" },
	})[variant] ?? palette.tones[variant];

/** `variant` is "primary", "secondary", "destructive", "link" or the name of a tone. */
export const Button = ({
	label,
	accessibilityLabel = label,
	icon,
	variant = "primary",
	isCompact,
	isFlexible,
	isLoading,
	disabled,
	style,
	...props
}) => {
	const { foreground, background } = getColors(usePalette(), variant);
	// A button that shares a narrow row gives the icon's room to its label.
	const hasIcon = !(useIsNarrow() && isFlexible) && Boolean(icon);
	return (
		<Touchable
			label={accessibilityLabel}
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			hitSlop={isCompact ? 2 : 0}
			style={[
				styles.button,
				isCompact && styles.compact,
				isFlexible && styles.flexible,
				{ backgroundColor: background },
				style,
			]}
			{...props}
		>
			{isLoading ? (
				<ActivityIndicator color={foreground} />
			) : (
				hasIcon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />
			)}
			<AppText variant={isCompact ? "itemTitle" : "button"} color={foreground} isCentered>
				{label}
			</AppText>
		</Touchable>
	);
};

const styles = StyleSheet.create({
	button: {
		minHeight: BUTTON_HEIGHT,
		paddingHorizontal: 14,
		paddingVertical: 6,
		borderRadius: RADII.button,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
	},
	compact: { minHeight: 44, borderRadius: RADII.field },
	flexible: { flex: 1, paddingHorizontal: 8 },
});
