// Serves Valhalla's HTTP API from its Node binding: node server.js <routing directory> <port>
const fs = require("node:fs");
const http = require("node:http");
const path = require("node:path");
const { text } = require("node:stream/consumers");

const { Actor } = require("@valhallajs/valhallajs");

const ACTIONS = { "/route": "route", "/locate": "locate", "/status": "status" };

const [routingDirectory, port] = process.argv.slice(2);
const config = fs.readFileSync(path.join(routingDirectory, "valhalla.json"), "utf8");
// An actor handles one request at a time.
const idleActors = [];

const runAction = async (action, body) => {
	const actor = idleActors.pop() ?? new Actor(config);
	try {
		return [200, await actor[action](body || "{}")];
	} catch (error) {
		return [error.httpCode ?? 500, { error_code: error.code, error: error.message }];
	} finally {
		idleActors.push(actor);
	}
};

const server = http.createServer(async (request, response) => {
	const action = ACTIONS[request.url];
	const [status, body] = action
		? await runAction(action, await text(request))
		: [404, { error: `unknown action ${request.url}` }];
	response.writeHead(status, { "Content-Type": "application/json" });
	response.end(JSON.stringify(body));
});
server.keepAliveTimeout = 75_000;
server.listen(Number(port), "127.0.0.1", () =>
	console.log(`Valhalla is listening on port ${server.address().port}`),
);
