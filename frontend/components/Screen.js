import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
	KeyboardAwareScrollView,
	KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionBar } from "./ActionBar";
import { AppText } from "./AppText";
import { BackButton } from "./BackButton";
import { OfflineBanner } from "./OfflineBanner";
import { Row } from "./Stacks";
import { usePalette } from "../context/PaletteContext";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { GAP, GUTTER } from "../theme/metrics";

// Room under a focused field for its error message.
const FIELD_CLEARANCE = 40;

export const HeaderBar = ({ children }) => (
	<Row gap={8} style={styles.header}>
		{children}
	</Row>
);

/**
 * A screen with a back button, `title` and `headerActions`, or with its own `header`. The content
 * scrolls clear of the keyboard, and `footer` stays above it. A screen whose content is a list
 * passes `isScrollable={false}`.
 */
export const Screen = ({
	title,
	headerActions,
	onBack,
	header,
	footer,
	onRefresh,
	isScrollable = true,
	children,
}) => {
	const backgroundColor = usePalette().screenBackground;
	const insets = useSafeAreaInsets();
	const refreshControl = usePullToRefresh(onRefresh);
	const [footerHeight, setFooterHeight] = useState(0);

	return (
		<View style={[styles.fill, { backgroundColor, paddingTop: insets.top }]}>
			<OfflineBanner />
			{header ??
				(title && (
					<HeaderBar>
						<BackButton onPress={onBack} />
						<AppText
							role="heading"
							variant="screenTitle"
							numberOfLines={1}
							style={styles.title}
						>
							{title}
						</AppText>
						{headerActions}
					</HeaderBar>
				))}
			{isScrollable ? (
				<KeyboardAwareScrollView
					style={styles.fill}
					bottomOffset={footerHeight + FIELD_CLEARANCE}
					keyboardShouldPersistTaps="handled"
					refreshControl={refreshControl}
					contentContainerStyle={[
						styles.content,
						{ paddingBottom: GUTTER + insets.bottom },
					]}
				>
					{children}
				</KeyboardAwareScrollView>
			) : (
				<View style={styles.fill}>{children}</View>
			)}
			{footer && (
				<KeyboardStickyView offset={{ opened: insets.bottom }}>
					<ActionBar
						onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
					>
						{footer}
					</ActionBar>
				</KeyboardStickyView>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	header: { minHeight: 62, paddingHorizontal: GUTTER, paddingVertical: 8 },
	title: { flex: 1, marginLeft: 2 },
	content: { paddingHorizontal: GUTTER, paddingTop: 2, gap: GAP },
});
