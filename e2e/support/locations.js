const { callApi, createDriver } = require("./fixtures");

/** A truck stop of its own. `columns` sets columns of the locations table. */
const createLocation = (columns) => callApi("POST", "/dev/locations", { body: columns });

/** Sends a report as another driver. */
const reportAsOtherDriver = async (location, report, minutesAgo = 0) => {
	const observedAt = new Date(Date.now() - minutesAgo * 60_000).toISOString();
	const driver = await createDriver();
	await driver.callApi("POST", `/locations/${location.id}/reports`, {
		...report,
		observedAt,
	});
};

module.exports = { createLocation, reportAsOtherDriver };
