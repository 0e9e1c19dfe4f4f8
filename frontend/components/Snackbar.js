import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stacks";
import { usePalette } from "../context/PaletteContext";
import { GUTTER, RADII } from "../theme/metrics";
import { describeError } from "../utils/errorMessages";

const VISIBLE_TIME_MS = 3_500;
// Above the tab bar, an action bar and the floating button.
const BOTTOM_CLEARANCE = 140;

const SnackbarContext = createContext(null);

export const SnackbarProvider = ({ children }) => {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const keyboardHeight = useKeyboardState((state) =>
		state.isVisible ? state.height : 0,
	);
	const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE;
	const [snackbar, setSnackbar] = useState(null);

	useEffect(() => {
		if (snackbar) {
			AccessibilityInfo.announceForAccessibility(snackbar.message);
			const timer = setTimeout(() => setSnackbar(null), VISIBLE_TIME_MS);
			return () => clearTimeout(timer);
		}
	}, [snackbar]);

	const actions = useMemo(
		() => ({
			showMessage: (message, icon = "checkmark-circle") => setSnackbar({ message, icon }),
			showError: (error) =>
				setSnackbar({ message: describeError(error), icon: "alert-circle" }),
		}),
		[],
	);
	const surface = {
		backgroundColor: palette.foreground,
		boxShadow: palette.raisedShadow,
	};

	return (
		<SnackbarContext.Provider value={actions}>
			{children}
			{snackbar && (
				<View style={[styles.container, { bottom }]}>
					<Row role="status" gap={8} style={[styles.snackbar, surface]}>
						<Icon name={snackbar.icon} size={20} color={palette.screenBackground} />
						<AppText variant="control" color={palette.screenBackground}>
							{snackbar.message}
						</AppText>
					</Row>
				</View>
			)}
		</SnackbarContext.Provider>
	);
};

/** Returns { showMessage(message, icon), showError(error) }. */
export const useSnackbar = () => useContext(SnackbarContext);

const styles = StyleSheet.create({
	container: {
		position: "absolute",
		left: GUTTER,
		right: GUTTER,
		alignItems: "center",
		pointerEvents: "none",
	},
	snackbar: {
		maxWidth: "100%",
		paddingHorizontal: 16,
		paddingVertical: 12,
		borderRadius: RADII.button,
	},
});
