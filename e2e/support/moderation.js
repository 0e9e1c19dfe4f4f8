const { findText, pressButton } = require("./controls");
const { createDriver } = require("./fixtures");

const openModeration = async (openApp, sectionName) => {
	const driver = await createDriver({ role: "moderator", display_name: "Morgan T." });
	const page = await openApp({ driver, path: "/moderation" });
	await pressButton(page, sectionName);
	return page;
};

/** The queue is shared with other tests and drawn lazily, so this scrolls until `text` appears. */
const findReport = async (page, text) => {
	const report = page.getByRole("article").filter({ hasText: text, visible: true });
	await findText(page, /\d reports? ·/).hover();
	while (!(await report.isVisible())) {
		await page.mouse.wheel(0, 400);
		await page.waitForTimeout(200);
	}
	return report;
};

const pressInDialog = (page, name) =>
	page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

module.exports = { findReport, openModeration, pressInDialog };
