const { test } = require("./fixtures");

const ANIMATION_TIME_MS = 700;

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
	await page.waitForTimeout(ANIMATION_TIME_MS);
	const directory = `build/screenshots/${test.info().project.name}-${page.viewportSize().width}`;
	await page.screenshot({ path: `${directory}/${name}.png` });
};

module.exports = { captureScreen };
