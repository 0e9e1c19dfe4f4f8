import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { ConfirmationProvider } from "../components/Confirmation";
import { SnackbarProvider } from "../components/Snackbar";
import { usePalette } from "../context/PaletteContext";

/** A navigation container with the app's theme and the overlays that any screen can open. */
export const NavigationRoot = ({ linking, children }) => {
	const palette = usePalette();
	const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
	const colors = {
		...baseTheme.colors,
		background: palette.screenBackground,
		card: palette.panelBackground,
		border: palette.outline,
		primary: palette.brand,
		text: palette.foreground,
	};

	useEffect(() => {
		hideSplashScreen();
	}, []);

	return (
		<NavigationContainer
			theme={{ ...baseTheme, colors }}
			linking={linking}
			documentTitle={{ enabled: false }}
		>
			<StatusBar style={palette.isDark ? "light" : "dark"} />
			<SnackbarProvider>
				<BottomSheetModalProvider>
					<ConfirmationProvider>{children}</ConfirmationProvider>
				</BottomSheetModalProvider>
			</SnackbarProvider>
		</NavigationContainer>
	);
};
