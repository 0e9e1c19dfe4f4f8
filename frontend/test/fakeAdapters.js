import { View } from "react-native";

const createMemoryStorage = () => {
	const values = new Map();
	return {
		getItem: async (key) => values.get(key) ?? null,
		setItem: async (key, value) => void values.set(key, value),
		removeItem: async (key) => void values.delete(key),
	};
};

const FakeMap = ({ markers }) =>
	markers.map((marker) => (
		<View key={marker.id} accessible aria-label={marker.label} onPress={marker.onPress} />
	));

export const createFakeAdapters = (overrides) => ({
	backButton: { intercept: jest.fn(() => () => {}) },
	camera: {
		CodeScanner: (props) => <View testID="code-scanner" {...props} />,
		getPermissionStatus: jest.fn(async () => "granted"),
	},
	crashReporter: { recordError: jest.fn(console.error) },
	DatePicker: (props) => <View testID="date-picker" {...props} />,
	MapView: FakeMap,
	network: { subscribe: jest.fn(() => () => {}) },
	photos: {
		pick: jest.fn(async () => ({
			status: "granted",
			photos: [{ name: "photo.jpg", width: 4, height: 3 }],
		})),
		takePending: async () => [],
		getUri: (photo) => `file:///${photo.name}`,
		createFormPart: async (photo) => photo.name,
		remove: jest.fn(),
		listNames: () => [],
	},
	position: {
		getCurrentPosition: jest.fn(async () => ({
			status: "granted",
			position: { lat: 39.13, lng: -88.56 },
		})),
	},
	push: {
		getPermissionStatus: jest.fn(async () => "denied"),
		getToken: jest.fn(async () => ({ platform: "ios", token: "push-token" })),
		subscribeToToken: jest.fn(() => () => {}),
		subscribeToTaps: jest.fn(() => () => {}),
		unregister: jest.fn(async () => {}),
	},
	secureStorage: createMemoryStorage(),
	systemSettings: { open: jest.fn() },
	...overrides,
});
