import { useContext } from "react";
import { StyleSheet } from "react-native";
import { ReactReduxContext, useSelector } from "react-redux";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stacks";
import { usePalette } from "../context/PaletteContext";
import { useIsOnline } from "../hooks/useIsOnline";
import { selectPendingWriteCount } from "../store/writeQueue";
import { formatCount } from "../utils/format";

const PendingWritesText = () => {
	const count = useSelector(selectPendingWriteCount);
	return count > 0 && ` ${formatCount(count, "item")} will send when you’re back.`;
};

export const OfflineBanner = ({ style }) => {
	const backgroundColor = usePalette().tones.warning.background;
	const hasAccountStore = useContext(ReactReduxContext) !== null;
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
					You’re offline.{hasAccountStore && <PendingWritesText />}
				</AppText>
			</Row>
		)
	);
};

const styles = StyleSheet.create({
	banner: { justifyContent: "center", paddingHorizontal: 16, paddingVertical: 8 },
});
