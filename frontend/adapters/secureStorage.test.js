import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
}));

test("stores a value for this phone only, readable while it is locked", async () => {
	await secureStorage.setItem("session", "token");

	expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
		keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	});
});

test("rejects when the value cannot be decrypted", async () => {
	SecureStore.getItemAsync.mockRejectedValue(new Error("could not decrypt"));

	await expect(secureStorage.getItem("session")).rejects.toThrow("could not decrypt");
});
