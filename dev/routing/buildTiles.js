// Builds Valhalla tiles: node buildTiles.js <normalized extract> <output directory>
const { execFileSync, spawnSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const PACKAGE_DIRECTORY = path.dirname(require.resolve("@valhallajs/valhallajs"));
const BINARY_DIRECTORY = path.join(PACKAGE_DIRECTORY, process.platform, process.arch);
const MAX_ROUTE_DISTANCE_M = 20_000_000;

const runBinary = (name, configPath, inputPath) => {
	const result = spawnSync(
		path.join(BINARY_DIRECTORY, name),
		["-c", configPath, inputPath],
		{
			encoding: "utf8",
			maxBuffer: Infinity,
		},
	);
	if (result.status !== 0) {
		throw new Error(`${name} failed: ${result.error ?? result.stdout + result.stderr}`);
	}
};

const buildTiles = (extractPath, outputDirectory) => {
	const tileDirectory = path.resolve(outputDirectory, "tiles");
	const configPath = path.resolve(outputDirectory, "valhalla.json");
	// The package's getConfig() passes a flag that this version's script rejects.
	const config = JSON.parse(
		execFileSync(path.join(PACKAGE_DIRECTORY, "valhalla_build_config")),
	);
	config.mjolnir.tile_dir = tileDirectory;
	config.mjolnir.admin = path.resolve(outputDirectory, "admins.sqlite");
	delete config.mjolnir.tile_extract;
	delete config.mjolnir.traffic_extract;
	config.logging = { type: "" };
	config.service_limits.truck.max_distance = MAX_ROUTE_DISTANCE_M;
	config.service_limits.allow_hard_exclusions = true;

	fs.rmSync(tileDirectory, { recursive: true, force: true });
	fs.mkdirSync(tileDirectory, { recursive: true });
	fs.writeFileSync(configPath, JSON.stringify(config));
	runBinary(
		"valhalla_build_admins",
		configPath,
		path.join(__dirname, "unitedStates.osm"),
	);
	runBinary("valhalla_build_tiles", configPath, extractPath);
	if (
		!fs
			.readdirSync(tileDirectory, { recursive: true })
			.some((name) => name.endsWith(".gph"))
	) {
		throw new Error(`valhalla_build_tiles wrote no tiles for ${extractPath}`);
	}
};

buildTiles(process.argv[2], process.argv[3]);
