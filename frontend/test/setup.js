import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("./bottomSheetMock"),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("expo-crypto", () => ({
	randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock("expo-font", () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock("expo-linking", () => ({ createURL: (path) => `haulpost://${path}` }));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
	require("react-native-worklets/lib/module/mock"),
);
jest.mock("socket.io-client", () => require("./socketMock"));

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
	await AsyncStorage.clear();
	onlineManager.setOnline(true);
});
