// Starts the API, worker and Valhalla on the end-to-end database. --keep reuses its data.
const { concurrently } = require("concurrently");

const { BACKEND_ENVIRONMENT } = require("./settings");
const { listBackendCommands, prepareBackend } = require("../../dev/services");

prepareBackend(BACKEND_ENVIRONMENT, process.argv.includes("--keep") ? [] : ["--reset"]);
concurrently(listBackendCommands(BACKEND_ENVIRONMENT), {
	killOthersOn: ["failure"],
}).result.catch(() => (process.exitCode = 1));
