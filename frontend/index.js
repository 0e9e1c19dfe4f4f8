import { registerRootComponent } from "expo";

import { deviceAdapters } from "./adapters";
import { crashReporter } from "./adapters/crashReporter";
import { App } from "./App";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
	throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");
}
const adapters = { ...deviceAdapters, crashReporter };

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
