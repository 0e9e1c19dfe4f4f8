import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Row } from "./Stacks";
import { Touchable } from "./Touchable";

/** A heading above a group, with an optional `action` of { label, onPress }. */
export const SectionLabel = ({ label, action }) => (
	<Row style={styles.section}>
		<AppText role="heading" variant="label">
			{label}
		</AppText>
		{action && (
			<Touchable hitSlop={14} onPress={action.onPress}>
				<AppText variant="control" tone="info">
					{action.label}
				</AppText>
			</Touchable>
		)}
	</Row>
);

const styles = StyleSheet.create({
	section: { marginTop: 8, justifyContent: "space-between" },
});
