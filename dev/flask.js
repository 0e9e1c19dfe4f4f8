// npm run flask -- <arguments>: the server's CLI on the development database. Relative paths are
// read from the directory in which npm was run.
const { spawnSync } = require("node:child_process");
const path = require("node:path");

const BACKEND_DIRECTORY = path.join(__dirname, "..", "backend");

const { status } = spawnSync(
	path.join(BACKEND_DIRECTORY, ".venv", "bin", "flask"),
	["--app", path.join(BACKEND_DIRECTORY, "dev", "wsgi.py"), ...process.argv.slice(2)],
	{ cwd: process.env.INIT_CWD, stdio: "inherit" },
);
process.exit(status ?? 1);
