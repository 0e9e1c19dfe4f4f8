import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { useColorScheme } from "react-native";

import { PALETTES } from "../theme/palettes";

const STORAGE_KEY = "appearance";

const PaletteContext = createContext(PALETTES.light);
const AppearanceContext = createContext(null);

export const PaletteProvider = ({ children }) => {
	const systemScheme = useColorScheme();
	const [appearance, setAppearance] = useState(null);

	useEffect(() => {
		AsyncStorage.getItem(STORAGE_KEY)
			.catch(() => null)
			.then((storedAppearance) => setAppearance(storedAppearance ?? "system"));
	}, []);

	const appearanceSetting = useMemo(
		() => ({
			appearance,
			saveAppearance: (nextAppearance) => {
				setAppearance(nextAppearance);
				return AsyncStorage.setItem(STORAGE_KEY, nextAppearance);
			},
		}),
		[appearance],
	);
	const palette = PALETTES[appearance] ?? PALETTES[systemScheme] ?? PALETTES.light;

	return (
		<AppearanceContext.Provider value={appearanceSetting}>
			<PaletteContext.Provider value={palette}>
				{appearance && children}
			</PaletteContext.Provider>
		</AppearanceContext.Provider>
	);
};

/** Renders its children in the dark palette whatever the theme is. */
export const DarkPaletteScope = ({ children }) => (
	<PaletteContext.Provider value={PALETTES.dark}>{children}</PaletteContext.Provider>
);

export const usePalette = () => useContext(PaletteContext);

/** Returns { appearance, saveAppearance }, where appearance is "system", "light" or "dark". */
export const useAppearanceSetting = () => useContext(AppearanceContext);
