import {
	BottomSheetBackdrop,
	BottomSheetModal,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { usePalette } from "../context/PaletteContext";
import { useBackButton } from "../hooks/useBackButton";
import { GAP, GUTTER, RADII } from "../theme/metrics";

const MAX_HEIGHT_FRACTION = 0.86;

const renderBackdrop = (props) => (
	<BottomSheetBackdrop
		{...props}
		appearsOnIndex={0}
		disappearsOnIndex={-1}
		accessibilityLabel="Close"
	/>
);

export const useSheetSurfaceProps = () => {
	const palette = usePalette();
	return {
		// The default would make the whole sheet one element for VoiceOver.
		accessible: false,
		accessibilityRole: "none",
		handleIndicatorStyle: [styles.handle, { backgroundColor: palette.handle }],
		backgroundStyle: [
			styles.background,
			{
				backgroundColor: palette.panelBackground,
				borderColor: palette.outline,
				boxShadow: palette.raisedShadow,
			},
		],
	};
};

/** A sheet over the screen, as tall as its content. A TextField in it passes `isInSheet`. */
export const ModalSheet = ({ isOpen, onClose, title, children }) => {
	const sheetRef = useRef(null);
	const isPresented = useRef(false);
	const insets = useSafeAreaInsets();
	const { height } = useWindowDimensions();

	useBackButton(isOpen, onClose);
	useEffect(() => {
		if (isOpen) {
			Keyboard.dismiss();
			isPresented.current = true;
			sheetRef.current.present();
		} else if (isPresented.current) {
			sheetRef.current.dismiss();
		}
	}, [isOpen]);

	const handleDismiss = () => {
		isPresented.current = false;
		onClose();
	};

	return (
		<BottomSheetModal
			ref={sheetRef}
			stackBehavior="push"
			topInset={insets.top}
			maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
			keyboardBlurBehavior="restore"
			backdropComponent={renderBackdrop}
			onDismiss={handleDismiss}
			{...useSheetSurfaceProps()}
		>
			<BottomSheetScrollView
				role="dialog"
				aria-label={title}
				aria-modal
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[
					styles.content,
					{ paddingBottom: insets.bottom + GUTTER },
				]}
			>
				<AppText role="heading" variant="screenTitle">
					{title}
				</AppText>
				{children}
			</BottomSheetScrollView>
		</BottomSheetModal>
	);
};

const styles = StyleSheet.create({
	handle: { width: 40, height: 5 },
	background: {
		borderTopWidth: 1,
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
	},
	content: { paddingHorizontal: GUTTER, gap: GAP },
});
