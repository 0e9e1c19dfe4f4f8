// npm run dev, and with --api-only, npm run dev:api.
const os = require("node:os");
const path = require("node:path");

const { concurrently } = require("concurrently");

const {
	DEFAULT_DATABASE_URL,
	ROOT_DIRECTORY,
	listBackendCommands,
	prepareBackend,
	requireFreePort,
} = require("./services");

const isApiOnly = process.argv.includes("--api-only");
const apiPort = Number(process.env.PORT ?? 8000);
const ports = {
	PORT: apiPort,
	ROUTING_PORT: Number(process.env.ROUTING_PORT ?? apiPort + 2),
	...(!isApiOnly && {
		PHONE_PORT: Number(process.env.PHONE_PORT ?? 8081),
		PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
	}),
};

const getNetworkAddress = () =>
	Object.values(os.networkInterfaces())
		.flat()
		.find((address) => address.family === "IPv4" && !address.internal)?.address ??
	"localhost";

const createBundlerCommand = (name, port, flags) => ({
	name,
	command: `exec npx expo start ${flags} --port ${port}`,
	cwd: path.join(ROOT_DIRECTORY, "dev", name),
	env: { BROWSER: "none", EXPO_PUBLIC_API_PORT: apiPort, EXPO_UNSTABLE_HEADLESS: "1" },
});

const printAddresses = () => {
	const lines = [
		`API              http://localhost:${apiPort}`,
		!isApiOnly && `Browser preview  http://localhost:${ports.PREVIEW_PORT}`,
		!isApiOnly && `Expo Go          exp://${getNetworkAddress()}:${ports.PHONE_PORT}`,
		"Test logins      driver@haulpost.test, newdriver@haulpost.test, moderator@haulpost.test",
		"Password         haulpost-dev-login",
		"Press Ctrl-C to stop.",
	];
	console.log(`\n${lines.filter(Boolean).join("\n")}\n`);
};

const startServices = async () => {
	for (const [settingName, port] of Object.entries(ports)) {
		await requireFreePort(port, settingName);
	}
	const environment = {
		...ports,
		DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
		// A phone reaches the API over the local network.
		HOST: process.env.HOST ?? (isApiOnly ? "127.0.0.1" : "0.0.0.0"),
		OSM_EXTRACT: process.env.OSM_EXTRACT ? path.resolve(process.env.OSM_EXTRACT) : "",
	};
	prepareBackend(environment);
	const bundlerCommands = isApiOnly
		? []
		: [
				createBundlerCommand("phone", ports.PHONE_PORT, "--go"),
				createBundlerCommand("preview", ports.PREVIEW_PORT, "--web --localhost"),
			];
	const { result } = concurrently(
		[...listBackendCommands(environment), ...bundlerCommands],
		{
			killOthersOn: ["failure", "success"],
			prefixColors: "auto",
		},
	);
	printAddresses();
	await result.catch(() => (process.exitCode = 1));
};

startServices();
