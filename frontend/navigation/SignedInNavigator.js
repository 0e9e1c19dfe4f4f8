import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";

import { AccountEffects } from "./AccountEffects";
import { createLinking } from "./linking";
import { NavigationRoot } from "./NavigationRoot";
import { STACK_SCREENS } from "./screens";
import { TabNavigator } from "./TabNavigator";
import { WriteQueueSender } from "./WriteQueueSender";
import { QueryState } from "../components/QueryState";
import { Screen } from "../components/Screen";
import { useAccountQuery } from "../queries/accounts";
import { OnboardingScreen } from "../screens/accounts/OnboardingScreen";
import { BadgeCelebration } from "../screens/points/BadgeCelebration";

const Stack = createNativeStackNavigator();

export const SignedInNavigator = () => {
	const accountQuery = useAccountQuery();
	const [linking] = useState(createLinking);
	const account = accountQuery.data;

	if (!account) {
		return (
			<NavigationRoot key="loading">
				<Screen>
					<QueryState query={accountQuery} />
				</Screen>
			</NavigationRoot>
		);
	}
	if (!account.isOnboarded) {
		return (
			<NavigationRoot key="onboarding">
				<OnboardingScreen />
			</NavigationRoot>
		);
	}
	const permittedScreens = STACK_SCREENS.filter(
		({ isModeratorOnly }) => !isModeratorOnly || account.role === "moderator",
	);
	return (
		<NavigationRoot key="main" linking={linking}>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				<Stack.Screen name="Tabs" component={TabNavigator} />
				{permittedScreens.map(({ name, component, options }) => (
					<Stack.Screen key={name} name={name} component={component} options={options} />
				))}
			</Stack.Navigator>
			<AccountEffects />
			<WriteQueueSender />
			<BadgeCelebration />
		</NavigationRoot>
	);
};
