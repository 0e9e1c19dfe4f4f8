import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";

import { NavigationRoot } from "./NavigationRoot";
import { useAdapters } from "../context/AdaptersContext";
import { createQueryClient } from "../queries/queryClient";
import { CreateAccountScreen } from "../screens/auth/CreateAccountScreen";
import { ResetPasswordScreen } from "../screens/auth/ResetPasswordScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";

const Stack = createNativeStackNavigator();

export const SignedOutNavigator = () => {
	const { crashReporter } = useAdapters();
	const [queryClient] = useState(() => createQueryClient(crashReporter));
	return (
		<QueryClientProvider client={queryClient}>
			<NavigationRoot>
				<Stack.Navigator screenOptions={{ headerShown: false }}>
					<Stack.Screen name="SignIn" component={SignInScreen} />
					<Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
					<Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
				</Stack.Navigator>
			</NavigationRoot>
		</QueryClientProvider>
	);
};
