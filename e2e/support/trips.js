const { fillField, pressButton } = require("./controls");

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
	await pressButton(page, "I’m fully rested");
	await pressButton(page, "Save hours");
};

module.exports = { enterRestedHours, chooseStop, planTrip };
