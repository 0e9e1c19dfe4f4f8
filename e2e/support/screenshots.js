const { mkdir, writeFile } = require("node:fs/promises");

const { test } = require("./fixtures");

const FRAME_INTERVAL_MS = 350;
// A pulsing placeholder never comes to rest.
const MAX_FRAME_COUNT = 6;

/** Resolves to the first screenshot that equals the one before it. */
const takeSettledScreenshot = async (page) => {
	let previous = null;
	for (let count = 1; ; count++) {
		await page.waitForTimeout(FRAME_INTERVAL_MS);
		const current = await page.screenshot();
		if (previous?.equals(current) || count === MAX_FRAME_COUNT) {
			return current;
		}
		previous = current;
	}
};

/** Saves build/screenshots/<theme>-<width>/<name>.png once loading and animations have ended. */
const captureScreen = async (page, name, { isLoading = false } = {}) => {
	if (!isLoading) {
		await page
			.getByRole("heading")
			.filter({ visible: true })
			.first()
			.waitFor({ timeout: 5_000 })
			.catch(() => {});
		await page
			.getByLabel("Loading", { exact: true })
			.filter({ visible: true })
			.first()
			.waitFor({ state: "detached" });
	}

	const directory = `build/screenshots/${test.info().project.name}-${page.viewportSize().width}`;
	await mkdir(directory, { recursive: true });
	await writeFile(`${directory}/${name}.png`, await takeSettledScreenshot(page));
};

module.exports = { captureScreen };
