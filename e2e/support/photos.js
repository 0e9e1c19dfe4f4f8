const path = require("node:path");

const { pressButton } = require("./controls");

const PHOTO_PATH = path.join(__dirname, "..", "..", "frontend", "assets", "icon.png");

/** Presses a button that opens the photo picker, and picks `count` photos. */
const pickPhotos = async (page, buttonName, count = 1) => {
	const fileChooser = page.waitForEvent("filechooser");
	await pressButton(page, buttonName);
	await (await fileChooser).setFiles(Array(count).fill(PHOTO_PATH));
};

module.exports = { pickPhotos };
