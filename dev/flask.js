// npm run flask -- <arguments>: the server's CLI on the development database. Relative paths are
// read from the directory in which npm was run.
const { spawnSync } = require("node:child_process");
const path = require("node:path");

const BACKEND_DIRECTORY = path.join(__dirname, "..", "backend");
const APP_PATH = path.join(BACKEND_DIRECTORY, "dev", "wsgi.py");

// Through Python, because Poetry can give the flask script a shebang that is relative to backend/.
const { error, status } = spawnSync(
	path.join(BACKEND_DIRECTORY, ".venv", "bin", "python"),
	["-P", "-m", "flask", "--app", APP_PATH, ...process.argv.slice(2)],
	{ cwd: process.env.INIT_CWD, stdio: "inherit" },
);
if (error) {
	throw error;
}
process.exit(status ?? 1);
