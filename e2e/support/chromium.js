const fs = require("node:fs");
const path = require("node:path");

const findChromium = () =>
	process.env.PATH.split(path.delimiter)
		.flatMap((directory) =>
			["chromium", "chromium-browser", "google-chrome"].map((name) =>
				path.join(directory, name),
			),
		)
		.find((candidate) => fs.existsSync(candidate));

const launchOptions = {
	executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
	args: ["--disable-quic", "--disable-gpu"],
};

module.exports = { launchOptions };
