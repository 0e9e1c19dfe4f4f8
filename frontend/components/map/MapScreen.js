import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "../../context/PaletteContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { GAP, GUTTER, RADII } from "../../theme/metrics";
import { ActionBar } from "../ActionBar";
import { BackButton } from "../BackButton";
import { useSheetSurfaceProps } from "../ModalSheet";
import { OfflineBanner } from "../OfflineBanner";
import { Column, Row } from "../Stacks";
import { MapCanvas } from "./MapCanvas";

const HEADER_HEIGHT = 63;
const OFFLINE_BANNER_HEIGHT = 44;
const COLLAPSED_SHEET_HEIGHT = 96;
// Indexes of the sheet's snap points.
export const HALF_OPEN_INDEX = 1;
export const EXPANDED_INDEX = 2;

/** It opens at `initialIndex`, and from then on moves by itself. */
const MapSheet = ({ initialIndex, ...props }) => {
	const [index] = useState(initialIndex);
	return (
		<BottomSheet
			index={index}
			enableDynamicSizing={false}
			animateOnMount={false}
			{...useSheetSurfaceProps()}
			{...props}
		/>
	);
};

/** The scrolling content of a MapScreen's sheet, where that is not a list. */
export const SheetContent = ({ children }) => (
	<BottomSheetScrollView
		contentContainerStyle={[
			styles.content,
			{ paddingBottom: useSafeAreaInsets().bottom + GUTTER },
		]}
	>
		{children}
	</BottomSheetScrollView>
);

/**
 * A map under a sheet that holds `children`. `map` is MapCanvas's props, or null while loading.
 * `header` stands beside the back button, `controls` below it, and `footer` under the sheet.
 * `floatingControl` hovers below the controls, without changing how the map is framed.
 */
export const MapScreen = ({
	map,
	header,
	controls,
	floatingControl,
	footer,
	sheetFraction = 0.44,
	sheetRef,
	onSheetIndexChange,
	children,
}) => {
	const navigation = useNavigation();
	const backgroundColor = usePalette().screenBackground;
	const insets = useSafeAreaInsets();
	const [height, setHeight] = useState(0);
	const [isLaidOut, setIsLaidOut] = useState(false);
	const [controlsHeight, setControlsHeight] = useState(0);
	const [sheetIndex, setSheetIndex] = useState(HALF_OPEN_INDEX);
	const collapsedHeight = COLLAPSED_SHEET_HEIGHT + (footer ? 0 : insets.bottom);
	const topClearance =
		insets.top + HEADER_HEIGHT + (useIsOnline() ? 0 : OFFLINE_BANNER_HEIGHT);
	const snapPoints = useMemo(
		() => [collapsedHeight, height * sheetFraction, height - topClearance],
		[collapsedHeight, height, sheetFraction, topClearance],
	);

	// A hidden screen can measure 0. The map then keeps its view, and the sheet returns where it was.
	const handleLayout = ({ nativeEvent: { layout } }) => {
		setIsLaidOut(layout.height > 0);
		setHeight(layout.height || height);
	};
	const saveSheetIndex = (index) => {
		if (navigation.isFocused() && index >= 0) {
			setSheetIndex(index);
			onSheetIndexChange?.(index);
		}
	};

	return (
		<View style={[styles.fill, { backgroundColor }]}>
			<View style={styles.stage} onLayout={handleLayout}>
				{map && height > 0 && controlsHeight > 0 && (
					<MapCanvas
						coveredTop={insets.top + controlsHeight}
						coveredBottom={snapPoints[Math.min(sheetIndex, HALF_OPEN_INDEX)]}
						{...map}
					/>
				)}
				<Column
					style={[styles.controls, { top: insets.top }]}
					onLayout={({ nativeEvent: { layout } }) =>
						setControlsHeight(layout.height || controlsHeight)
					}
				>
					<Row gap={8} style={styles.header}>
						<BackButton />
						{header}
					</Row>
					<OfflineBanner style={styles.banner} />
					{controls}
				</Column>
				<View style={[styles.floating, { top: insets.top + controlsHeight + GAP }]}>
					{floatingControl}
				</View>
				{isLaidOut && (
					<MapSheet
						ref={sheetRef}
						initialIndex={sheetIndex}
						snapPoints={snapPoints}
						onAnimate={(_, index) => saveSheetIndex(index)}
						onChange={saveSheetIndex}
					>
						{children}
					</MapSheet>
				)}
			</View>
			{footer && <ActionBar>{footer}</ActionBar>}
		</View>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	stage: { flex: 1, overflow: "hidden" },
	controls: {
		position: "absolute",
		left: GUTTER,
		right: GUTTER,
		paddingTop: 9,
		pointerEvents: "box-none",
	},
	floating: { position: "absolute", alignSelf: "center" },
	header: { pointerEvents: "box-none" },
	banner: { borderRadius: RADII.field },
	content: { paddingHorizontal: GUTTER, paddingTop: 2, gap: GAP },
});
