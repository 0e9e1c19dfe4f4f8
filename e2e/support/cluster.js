// Two API workers and a Redis of their own, on the end-to-end database, for tests that break them.
const { execFileSync, spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");
const path = require("node:path");

const { expect } = require("./fixtures");
const { BACKEND_ENVIRONMENT } = require("./settings");
const { ROOT_DIRECTORY } = require("../../dev/services");

const findFreePort = async () => {
	const server = net.createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address();
	await once(server.close(), "close");
	return port;
};

const stopProcess = async (child) => {
	if (child.exitCode === null && child.signalCode === null) {
		child.kill("SIGINT");
		await once(child, "exit");
	}
};

/** Each worker has its own gunicorn and port, so that a test decides which one a socket reaches. */
const startWorker = async (redisPort) => {
	const port = await findFreePort();
	const url = `http://127.0.0.1:${port}`;
	const gunicorn = spawn(".venv/bin/gunicorn", ["dev.wsgi:app"], {
		cwd: path.join(ROOT_DIRECTORY, "backend"),
		env: {
			...process.env,
			...BACKEND_ENVIRONMENT,
			PORT: port,
			REDIS_URL: `redis://127.0.0.1:${redisPort}`,
		},
		stdio: "ignore",
	});
	return {
		url,
		gunicorn,
		waitUntilReady: () =>
			expect(() => fetch(`${url}/health`)).toPass({ timeout: 60_000 }),
		/** gunicorn starts a replacement. */
		kill: () =>
			process.kill(
				Number(execFileSync("pgrep", ["-P", String(gunicorn.pid)])),
				"SIGKILL",
			),
	};
};

const startCluster = async () => {
	const redisPort = await findFreePort();
	let redis;
	const startRedis = async () => {
		const options = ["--bind", "127.0.0.1", "--port", String(redisPort), "--save", ""];
		redis = spawn("redis-server", options, { stdio: "ignore" });
		await once(redis, "spawn");
	};
	await startRedis();
	const workers = [await startWorker(redisPort), await startWorker(redisPort)];
	return {
		workers,
		startRedis,
		stopRedis: () => stopProcess(redis),
		stop: () =>
			Promise.all([redis, ...workers.map(({ gunicorn }) => gunicorn)].map(stopProcess)),
	};
};

module.exports = { startCluster };
