import { Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** The base of every control. A wide surface passes `isSubtle`, which dims it without scaling. */
export const Touchable = ({
	label,
	role = "button",
	isSubtle,
	disabled,
	style,
	...props
}) => {
	const shouldScale = !useReducedMotion() && !isSubtle;
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			style={({ pressed }) => [
				style,
				pressed && (shouldScale ? styles.scaled : styles.dimmed),
				disabled && styles.disabled,
			]}
			{...props}
		/>
	);
};

const styles = StyleSheet.create({
	scaled: { opacity: 0.9, transform: [{ scale: 0.96 }] },
	dimmed: { opacity: 0.65 },
	disabled: { opacity: 0.55 },
});
