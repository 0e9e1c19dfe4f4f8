// The adapters that work in any phone build, Expo Go included. An entry point adds the crash
// reporter and push, which need the app's own native build.
import { backButton } from "./backButton";
import { camera } from "./camera";
import { NativeDatePicker } from "./NativeDatePicker";
import { NativeMap } from "./NativeMap";
import { network } from "./network";
import { photos } from "./photos";
import { position } from "./position";
import { secureStorage } from "./secureStorage";
import { systemSettings } from "./systemSettings";

export const deviceAdapters = {
	backButton,
	camera,
	DatePicker: NativeDatePicker,
	MapView: NativeMap,
	network,
	photos,
	position,
	secureStorage,
	systemSettings,
};
