const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const NATIVE_ONLY_PACKAGES = [
	"@react-native-community/datetimepicker",
	"@react-native-firebase/*",
	"expo-camera",
	"expo-file-system",
	"expo-image-manipulator",
	"expo-image-picker",
	"expo-location",
	"expo-network",
	"expo-notifications",
	"expo-secure-store",
	"react-native-maps",
];

const forbidImports = (targets, sources) => ({
	target: targets.map((directory) => `./frontend/${directory}`),
	from: sources.map((directory) => `./frontend/${directory}`),
});

module.exports = defineConfig([
	{
		ignores: [
			"backend/",
			"build/",
			"**/dist/",
			"**/.expo/",
			"frontend/{android,ios}/",
			"**/*.d.ts",
		],
	},
	expoConfig,
	{
		rules: {
			curly: "error",
			"no-unused-vars": ["error", { ignoreRestSiblings: true }],
			"import/order": [
				"error",
				{
					groups: ["builtin", "external", ["parent", "sibling", "index"]],
					"newlines-between": "always",
					alphabetize: { order: "asc", caseInsensitive: true },
				},
			],
			// These parse every imported package, which takes minutes. The bundlers report the same.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
	},
	{
		files: ["frontend/**/*.js"],
		ignores: ["**/*.test.js", "frontend/test/**"],
		rules: {
			"import/no-restricted-paths": [
				"error",
				{
					basePath: __dirname,
					zones: [
						{ target: "./frontend", from: ["./dev", "./e2e", "./frontend/test"] },
						forbidImports(["components", "hooks", "context"], ["screens", "navigation"]),
						forbidImports(["queries"], ["screens", "navigation", "components"]),
						forbidImports(
							["services", "store", "utils", "theme"],
							["screens", "navigation", "components", "queries", "hooks", "context"],
						),
						forbidImports(["screens", "components", "queries", "hooks"], ["adapters"]),
						forbidImports(["screens"], ["services/httpClient.js"]),
					],
				},
			],
		},
	},
	{
		files: ["frontend/**/*.js"],
		ignores: ["frontend/adapters/**", "frontend/test/**"],
		rules: {
			"no-restricted-imports": [
				"error",
				{
					paths: [
						{
							name: "date-fns",
							message:
								"Import date-fns/<function>. The index loads the whole library at start.",
						},
					],
					patterns: [
						{ group: NATIVE_ONLY_PACKAGES, message: "Use it through an adapter." },
					],
				},
			],
		},
	},
	{
		files: ["**/*.test.js", "frontend/test/**"],
		languageOptions: { globals: globals.jest },
	},
	{
		files: ["*.js", "dev/*.js", "dev/routing/**", "e2e/**", "scripts/**"],
		languageOptions: { globals: globals.node },
		// Playwright's fixtures receive a function named `use`.
		rules: { "react-hooks/rules-of-hooks": "off", "expo/no-dynamic-env-var": "off" },
	},
]);
