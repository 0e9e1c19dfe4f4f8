const { DEFAULT_DATABASE_URL } = require("../../dev/services");

const BASE_PORT = Number(process.env.E2E_PORT ?? 8100);

const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
databaseUrl.pathname += "_e2e";

module.exports = {
	API_URL: `http://127.0.0.1:${BASE_PORT}`,
	PREVIEW_PORT: BASE_PORT + 1,
	PREVIEW_URL: `http://127.0.0.1:${BASE_PORT + 1}`,
	BACKEND_ENVIRONMENT: {
		DATABASE_URL: databaseUrl.href,
		PORT: BASE_PORT,
		ROUTING_PORT: BASE_PORT + 2,
		OSM_EXTRACT: "",
	},
};
