// The processes behind the app: the API, the task worker and Valhalla.
const { spawnSync } = require("node:child_process");
const fs = require("node:fs");
const net = require("node:net");
const path = require("node:path");

const ROOT_DIRECTORY = path.join(__dirname, "..");
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, "backend");
const PYTHON_PATH = path.join(BACKEND_DIRECTORY, ".venv", "bin", "python");
const DEFAULT_DATABASE_URL = "postgresql://localhost:5432/haulpost";

const exitWithMessage = (message) => {
	console.error(message);
	process.exit(1);
};

const requireFreePort = (port, settingName) =>
	new Promise((resolve) => {
		const server = net.createServer();
		server.once("error", (error) =>
			exitWithMessage(
				`Port ${port} is unavailable (${error.code}). Stop the program that uses it, or set ${settingName} to another port.`,
			),
		);
		server.listen(port, () => server.close(resolve));
	});

/** Migrates, seeds and builds the routing tiles. Exits with dev.prepare's message on failure. */
const prepareBackend = (environment, prepareArguments = []) => {
	if (!fs.existsSync(PYTHON_PATH)) {
		exitWithMessage("The server's packages are missing. Run: poetry -C backend install");
	}
	const { status } = spawnSync(PYTHON_PATH, ["-m", "dev.prepare", ...prepareArguments], {
		cwd: BACKEND_DIRECTORY,
		env: { ...process.env, ...environment },
		stdio: "inherit",
	});
	if (status !== 0) {
		process.exit(1);
	}
};

/** Returns commands for concurrently. `environment` has DATABASE_URL, PORT and ROUTING_PORT. */
const listBackendCommands = (environment) => {
	const databaseName = new URL(environment.DATABASE_URL).pathname.slice(1);
	const routingDirectory = path.join(ROOT_DIRECTORY, "build", databaseName, "routing");
	const options = {
		cwd: BACKEND_DIRECTORY,
		env: { PYTHONUNBUFFERED: "1", ...environment },
	};
	return [
		{ name: "api", command: "exec .venv/bin/gunicorn dev.wsgi:app", ...options },
		{ name: "worker", command: "exec .venv/bin/flask --app dev.wsgi worker", ...options },
		{
			name: "valhalla",
			command: 'exec node dev/routing/server.js "$ROUTING_DIRECTORY" "$ROUTING_PORT"',
			cwd: ROOT_DIRECTORY,
			env: { ...environment, ROUTING_DIRECTORY: routingDirectory },
		},
	];
};

module.exports = {
	DEFAULT_DATABASE_URL,
	ROOT_DIRECTORY,
	listBackendCommands,
	prepareBackend,
	requireFreePort,
};
