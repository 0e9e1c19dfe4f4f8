const {
	fillField,
	findControl,
	findText,
	openTab,
	pressButton,
} = require("./support/controls");
const { callApi, createDriver, expect, test } = require("./support/fixtures");
const { findReport, openModeration, pressInDialog } = require("./support/moderation");
const { API_URL } = require("./support/settings");

const sendReport = async (path) =>
	(await createDriver()).callApi("POST", path, { reason: "Spam" });

test("a post is hidden by its third report and restored by a moderator", async ({
	openApp,
}) => {
	const text = "Scale house is waving everyone through";
	const post = await (await createDriver()).callApi("POST", "/posts", { text });
	await sendReport(`/posts/${post.id}/reports`);
	await sendReport(`/posts/${post.id}/reports`);
	const reader = await createDriver();
	const page = await openApp({ driver: reader, path: `/posts/${post.id}` });
	await pressButton(page, /options/i);
	await pressButton(page, /Report/);
	await findControl(page, "radio", "Dangerous or false").click();
	await pressButton(page, "Send report");
	await expect(() =>
		expect(reader.callApi("GET", `/posts/${post.id}`)).rejects.toThrow("404"),
	).toPass();

	const report = await findReport(await openModeration(openApp, /Reports/), text);
	await expect(report).toContainText("3 reports");
	await report.getByRole("button", { name: "Restore" }).click();

	await expect(report).toBeHidden();
	await page.reload();
	await expect(findText(page, text)).toBeVisible();
});

test("a suspension is recorded and can be lifted", async ({ openApp }) => {
	const driver = await createDriver({ display_name: "Rex Rulebreaker" });
	await sendReport(`/drivers/${driver.id}/reports`);
	const page = await openModeration(openApp, /Reports/);

	await (
		await findReport(page, "Rex Rulebreaker")
	)
		.getByRole("button", { name: "Suspend" })
		.click();
	await pressInDialog(page, "Suspend");
	await findText(page, "Driver suspended").waitFor();

	await expect(driver.callApi("GET", "/me")).rejects.toThrow("401");
	await pressButton(page, "Back");
	await pressButton(page, /Suspended drivers/);
	await pressButton(page, "Reinstate Rex Rulebreaker");
	await pressInDialog(page, "Reinstate");
	await findText(page, "Driver reinstated").waitFor();
	await pressButton(page, "Back");
	await pressButton(page, /History/);
	await expect(findText(page, "Suspended Rex Rulebreaker")).toBeVisible();
});

test("a moderator edits a location's name, pin and hours", async ({ openApp }) => {
	const { id } = await callApi("POST", "/dev/locations", {
		body: { name: "Quillfeather Stop", lat: 47.1, lng: -109.4 },
	});
	const page = await openModeration(openApp, /Locations/);
	await fillField(page, "Name, brand or city", "Quillfeather");
	await pressButton(page, /Quillfeather Stop/);

	await fillField(page, "Name", "Quillfeather Plaza");
	await pressButton(page, /^Map pin/);
	await findText(page, "Tap again to move the pin.").waitFor();
	await page.mouse.click(100, 300);
	await pressButton(page, "Use this spot");
	await openTab(page, "Set hours");
	await pressButton(page, /^Sunday/);
	await pressButton(page, /^Closes/);
	await fillField(page, "Pick a time", "13:30");
	await pressButton(page, "Save location");

	await expect(findText(page, "Quillfeather Plaza")).toBeVisible();
	const location = await (await createDriver()).callApi("GET", `/locations/${id}`);
	expect(location.hours).toBe("Mo-Sa 08:00-17:00; Su 08:00-13:30");
	expect(location.lat).toBeGreaterThan(47.1);
});

test("a moderator adds a news source, sees its result and deletes it", async ({
	openApp,
}) => {
	const page = await openModeration(openApp, /News sources/);
	await pressButton(page, "Add a source");
	await fillField(page, "Name", "Home Page");
	await fillField(page, "Feed address", `${API_URL}/samples/pages/home`);
	await pressButton(page, "Save and check");

	await pressButton(page, /Home Page.*This address isn’t a news feed/);
	await fillField(page, "Name", "Unsaved name");
	await pressButton(page, "Delete this source");
	await pressInDialog(page, "Delete");

	await expect(findControl(page, "button", "Add a source")).toBeVisible();
	await expect(findText(page, "Home Page")).toBeHidden();
});

test("a job that a moderator posts reaches a matching driver", async ({ openApp }) => {
	const page = await openModeration(openApp, /Job listings/);
	await pressButton(page, "Post a job");
	const fields = {
		Title: "Museum crates",
		Employer: "Fine Art Freight",
		Region: "Northeast",
		Pay: "$2,000 a week",
		"Application page": `${API_URL}/samples/pages/job`,
		"Minimum experience": "20",
	};
	for (const [label, text] of Object.entries(fields)) {
		await fillField(page, label, text);
	}
	await findControl(page, "radio", "Over the road").click();

	await pressButton(page, "Save job");

	await findText(page, "Job saved").waitFor();
	const veteran = await createDriver({ experience_years: 25 });
	expect((await veteran.callApi("GET", "/jobs?q=museum")).items).toHaveLength(1);
});
