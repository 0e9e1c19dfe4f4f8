// Renders the app's icons from frontend/theme/brandMark.json.
const path = require("node:path");

const { chromium } = require("@playwright/test");

const { launchOptions } = require("../e2e/support/chromium");
const { path: markPath } = require("../frontend/theme/brandMark.json");

const BLUE_BACKGROUND = `<linearGradient id="blue" x2="0" y2="1"><stop stop-color="#2F78FF"/><stop offset="1" stop-color="#0F4BCB"/></linearGradient>`;
const ICONS = [
	{ name: "icon", size: 1024, markScale: 0.95, cornerRadius: 0 },
	{ name: "splash-icon", size: 512, markScale: 1, cornerRadius: 28 },
	// Android masks an adaptive icon to its middle two thirds.
	{ name: "adaptive-icon", size: 1024, markScale: 0.68 },
	{ name: "notification-icon", size: 96, markScale: 1.25 },
];

const drawSvg = ({ size, markScale, cornerRadius }) => `
	<svg width="${size}" height="${size}" viewBox="0 0 100 100" style="position: absolute; inset: 0">
		${cornerRadius === undefined ? "" : `${BLUE_BACKGROUND}<rect width="100" height="100" rx="${cornerRadius}" fill="url(#blue)"/>`}
		<path d="${markPath}" fill="#fff" fill-rule="evenodd" transform="translate(50 50) scale(${markScale}) translate(-50 -50)"/>
	</svg>`;

const drawIcons = async () => {
	const browser = await chromium.launch(launchOptions);
	for (const icon of ICONS) {
		const page = await browser.newPage({
			viewport: { width: icon.size, height: icon.size },
		});
		await page.setContent(drawSvg(icon));
		const outputPath = path.join(
			__dirname,
			"..",
			"frontend",
			"assets",
			`${icon.name}.png`,
		);
		await page.screenshot({ path: outputPath, omitBackground: true });
	}
	await browser.close();
};

drawIcons();
