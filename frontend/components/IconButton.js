import { StyleSheet } from "react-native";

import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { usePanelStyle } from "./Panel";
import { Touchable } from "./Touchable";
import { usePalette } from "../context/PaletteContext";
import { RADII } from "../theme/metrics";

/** `variant` is "panel", "plain" (no background) or "primary". */
export const IconButton = ({
	icon,
	label,
	variant = "panel",
	tone,
	badgeCount,
	style,
	...props
}) => {
	const palette = usePalette();
	const variantStyles = {
		panel: usePanelStyle(),
		primary: { backgroundColor: palette.brand },
	};
	return (
		<Touchable
			label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
			hitSlop={2}
			style={[variantStyles[variant], styles.button, style]}
			{...props}
		>
			<Icon
				name={icon}
				tone={tone}
				color={variant === "primary" ? palette.onFill : undefined}
			/>
			<CountBadge count={badgeCount} style={styles.badge} />
		</Touchable>
	);
};

const styles = StyleSheet.create({
	button: {
		width: 44,
		height: 44,
		borderRadius: RADII.field,
		alignItems: "center",
		justifyContent: "center",
	},
	badge: { position: "absolute", top: -5, right: -5 },
});
