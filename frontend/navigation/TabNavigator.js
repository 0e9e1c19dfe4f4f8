import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_SCREENS } from "./screens";
import { Icon } from "../components/Icon";
import { usePalette } from "../context/PaletteContext";
import { FONTS } from "../theme/typography";

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator();

export const TabNavigator = () => {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	return (
		<Tabs.Navigator
			screenOptions={{
				headerShown: false,
				tabBarActiveTintColor: palette.tones.info.foreground,
				tabBarInactiveTintColor: palette.secondaryForeground,
				tabBarLabelPosition: "below-icon",
				tabBarLabelStyle: styles.label,
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
			}}
		>
			{TAB_SCREENS.map(({ name, component, tab }) => (
				<Tabs.Screen
					key={name}
					name={name}
					component={component}
					options={{
						tabBarAccessibilityLabel: name,
						tabBarIcon: ({ focused, color }) => (
							<Icon
								name={focused ? tab.icon : `${tab.icon}-outline`}
								size={25}
								color={color}
							/>
						),
					}}
				/>
			))}
		</Tabs.Navigator>
	);
};

const styles = StyleSheet.create({
	label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
});
