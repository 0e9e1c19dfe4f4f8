// The Expo Go entry: the phone's own adapters, with stand-ins for what Expo Go cannot load.
import { deviceAdapters } from "@haulpost/frontend/adapters";
import { App } from "@haulpost/frontend/App";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { consoleCrashReporter } from "../consoleCrashReporter";
import { silentPush } from "../silentPush";

const [bundlerHost] = Constants.expoConfig.hostUri.split(":");
const apiUrl = `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
const adapters = {
	...deviceAdapters,
	crashReporter: consoleCrashReporter,
	push: silentPush,
};

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
