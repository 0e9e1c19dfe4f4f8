const createProject = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	roots: ["<rootDir>/frontend"],
	resolver: "react-native-worklets/jest/resolver",
	setupFiles: ["react-native-gesture-handler/jestSetup"],
	setupFilesAfterEnv: ["<rootDir>/frontend/test/setup.js"],
	transformIgnorePatterns: [
		"/node_modules/(?!(.*react-native|@?expo|@react-navigation|@gorhom|@shopify|@reduxjs|immer|react-redux|standard-navigation))",
	],
});

module.exports = {
	projects: ["ios", "android"].map(createProject),
	testTimeout: 60_000,
	// A worker grows with each file, and Jest kills one that needs over 500 ms to free its heap.
	workerIdleMemoryLimit: "300MB",
};
