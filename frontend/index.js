import { registerRootComponent } from "expo";

import { deviceAdapters } from "./adapters";
import { crashReporter } from "./adapters/crashReporter";
import { push } from "./adapters/push";
import { App } from "./App";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
	throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");
}
const adapters = { ...deviceAdapters, crashReporter, push };

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
