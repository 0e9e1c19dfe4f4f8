import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Column } from "./Stacks";

/** Says what is missing or went wrong. `action` is Button's props. */
export const EmptyState = ({ icon, tone, title, message, action }) => (
	<Column style={styles.container}>
		<IconTile icon={icon} tone={tone} size={72} />
		<Column gap={4}>
			<AppText role="heading" variant="screenTitle" isCentered>
				{title}
			</AppText>
			<AppText tone="neutral" isCentered>
				{message}
			</AppText>
		</Column>
		{action && <Button isCompact style={styles.action} {...action} />}
	</Column>
);

const styles = StyleSheet.create({
	container: { alignItems: "center", paddingHorizontal: 20, paddingVertical: 32 },
	action: { paddingHorizontal: 20, marginTop: 4 },
});
