import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stacks";
import { usePalette } from "../context/PaletteContext";
import { useIsOnline } from "../hooks/useIsOnline";

export const OfflineBanner = ({ style }) => {
	const backgroundColor = usePalette().tones.warning.background;
	return (
		!useIsOnline() && (
			<Row
				role="status"
				aria-live="polite"
				gap={8}
				style={[styles.banner, { backgroundColor }, style]}
			>
				<Icon name="cloud-offline" size={18} tone="warning" />
				<AppText variant="tag" tone="warning">
					You’re offline.
				</AppText>
			</Row>
		)
	);
};

const styles = StyleSheet.create({
	banner: { justifyContent: "center", paddingHorizontal: 16, paddingVertical: 8 },
});
