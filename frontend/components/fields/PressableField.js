import { StyleSheet } from "react-native";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { FieldFrame, useFieldBoxStyle } from "./FieldFrame";

/** A field that shows `text` and opens a picker when pressed. */
export const PressableField = ({
	label,
	error,
	hint,
	icon,
	text,
	placeholder,
	isFlexible,
	onPress,
}) => (
	<FieldFrame label={label} error={error} hint={hint} isFlexible={isFlexible}>
		<Touchable
			isSubtle
			label={`${label}: ${text ?? placeholder}`}
			onPress={onPress}
			style={useFieldBoxStyle({ error })}
		>
			{icon && <Icon name={icon} size={20} tone="neutral" />}
			<AppText tone={text ? undefined : "neutral"} numberOfLines={1} style={styles.text}>
				{text ?? placeholder}
			</AppText>
			<Icon name="chevron-down" size={20} tone="neutral" />
		</Touchable>
	</FieldFrame>
);

const styles = StyleSheet.create({
	text: { flex: 1, fontSize: 17 },
});
