import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column, Row } from "./Stacks";
import { Touchable } from "./Touchable";
import { usePalette } from "../context/PaletteContext";
import { RADII } from "../theme/metrics";

const DEFAULT_ICONS = {
	neutral: "information-circle",
	info: "information-circle",
	success: "checkmark-circle",
	warning: "warning",
	error: "alert-circle",
};

/** A tinted message, with an optional `action` of { label, onPress }. */
export const Notice = ({
	tone = "info",
	icon = DEFAULT_ICONS[tone],
	message,
	action,
}) => (
	<Row
		role={tone === "error" ? "alert" : undefined}
		style={[styles.notice, { backgroundColor: usePalette().tones[tone].background }]}
	>
		<Icon name={icon} tone={tone} />
		<Column gap={4} isFlexible>
			<AppText variant="control" tone={tone}>
				{message}
			</AppText>
			{action && (
				<Touchable isSubtle hitSlop={14} onPress={action.onPress}>
					<AppText variant="itemTitle" tone={tone} style={styles.action}>
						{action.label}
					</AppText>
				</Touchable>
			)}
		</Column>
	</Row>
);

const styles = StyleSheet.create({
	notice: { paddingHorizontal: 13, paddingVertical: 11, borderRadius: RADII.field },
	action: { textDecorationLine: "underline" },
});
