import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useLayoutEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "./components/ErrorBoundary";
import { ICON_FONTS } from "./components/Icon";
import { AdaptersProvider } from "./context/AdaptersContext";
import { PaletteProvider } from "./context/PaletteContext";
import { SessionProvider } from "./context/SessionContext";
import { AppNavigator } from "./navigation/AppNavigator";
import { monitorConnectivity } from "./services/connectivity";
import { monitorDeepLinks } from "./services/deepLinks";
import { setApiUrl } from "./services/httpClient";
import { removeOrphanedPhotos } from "./store/orphanedPhotos";
import { FONT_ASSETS } from "./theme/typography";

preventAutoHideAsync();

export const App = ({ adapters, apiUrl }) => {
	const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONTS });

	useLayoutEffect(() => setApiUrl(apiUrl), [apiUrl]);
	useEffect(() => monitorConnectivity(adapters.network), [adapters]);
	useEffect(() => monitorDeepLinks(), []);
	useEffect(() => {
		removeOrphanedPhotos(adapters.photos).catch(adapters.crashReporter.recordError);
	}, [adapters]);

	return (
		<GestureHandlerRootView style={styles.root}>
			<SafeAreaProvider>
				<KeyboardProvider>
					<AdaptersProvider value={adapters}>
						<PaletteProvider>
							<ErrorBoundary onError={adapters.crashReporter.recordError}>
								<SessionProvider>
									{(areFontsLoaded || fontError) && <AppNavigator />}
								</SessionProvider>
							</ErrorBoundary>
						</PaletteProvider>
					</AdaptersProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
};

const styles = StyleSheet.create({
	root: { flex: 1 },
});
