import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
} from "expo-secure-store";

// iOS can start the app while the phone is locked, and a backup must not copy the token.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
	getItem: (key) => getItemAsync(key),
	setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
	removeItem: (key) => deleteItemAsync(key),
};
