const { fillField, findControl, openTab, pressButton } = require("./controls");
const { expect } = require("./fixtures");

// With room for the offline banner.
const EXPANDED_TAB_TOP = 210;

const chooseStop = async (page, roleName, searchText, label) => {
	await pressButton(page, new RegExp(`^${roleName}:`));
	await fillField(page, "City, address or truck stop", searchText);
	await pressButton(page, label);
};

const planTrip = async (page, origin, destination) => {
	await chooseStop(page, "Origin", origin, origin);
	await chooseStop(page, "Destination", destination, destination);
	await pressButton(page, "Plan truck route");
};

const enterRestedHours = async (page) => {
	await pressButton(page, "After 34 h off");
	await pressButton(page, "Save hours");
};

/** Waits for the sheet to rise, or Playwright would scroll the whole screen to reach its content. */
const openRouteTab = async (page, name) => {
	await openTab(page, name);
	const getTop = async () => (await findControl(page, "tab", name).boundingBox()).y;
	await expect.poll(getTop).toBeLessThan(EXPANDED_TAB_TOP);
};

module.exports = { openRouteTab, enterRestedHours, chooseStop, planTrip };
