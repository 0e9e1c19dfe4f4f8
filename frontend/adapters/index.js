// The adapters that work in any phone build, Expo Go included. An entry point adds the crash
// reporter, which needs the app's own native build.
import { backButton } from "./backButton";
import { NativeMap } from "./NativeMap";
import { network } from "./network";
import { photos } from "./photos";
import { position } from "./position";
import { secureStorage } from "./secureStorage";
import { systemSettings } from "./systemSettings";

export const deviceAdapters = {
	backButton,
	MapView: NativeMap,
	network,
	photos,
	position,
	secureStorage,
	systemSettings,
};
