const { fillField, findControl, findText, pressButton } = require("./support/controls");
const { createDriver, expect, test } = require("./support/fixtures");
const {
	createFriend,
	getFriendCode,
	listPushes,
	showToCamera,
} = require("./support/friends");
const { pickPhotos } = require("./support/photos");

test("acceptance check 2: verification gate", async ({ openApp }) => {
	const target = await createDriver({ display_name: "Bea Target" });
	const driver = await createDriver({ verification: "none" });
	const page = await openApp({ driver, path: "/friends" });

	await pressButton(page, "Scan QR");
	await showToCamera(page, getFriendCode(target));
	await pressButton(page, "Add friend");

	await expect(findText(page, "Verification required")).toBeVisible();
	expect((await target.callApi("GET", "/friends/requests")).items).toEqual([]);
	await pressButton(page, "Verify my license");
	await expect(findText(page, "Show us your CDL")).toBeVisible();
});

test("acceptance check 3: QR friend request", async ({ openApp }) => {
	const first = await createDriver({ display_name: "Abe Scanner" });
	const second = await createDriver({ display_name: "Bea Coded" });
	const firstPage = await openApp({ driver: first, path: "/friends" });
	const secondPage = await openApp({ driver: second, path: "/friends" });

	await pressButton(firstPage, "Scan QR");
	await showToCamera(firstPage, getFriendCode(second));
	await pressButton(firstPage, "Add friend");
	await pressButton(secondPage, "Accept Abe Scanner");
	await pressButton(firstPage, "Back");

	await expect(findControl(secondPage, "button", "Message Abe Scanner")).toBeVisible();
	await pressButton(firstPage, "Message Bea Coded");
	await expect(findText(firstPage, "Say hello")).toBeVisible();
});

test("acceptance check 4: nearby privacy", async ({ openApp }) => {
	const viewerDevice = { position: { lat: 46.8012, lng: -100.7834 } };
	const hiddenDevice = { position: { lat: 46.9417, lng: -100.7811 } };
	const hidden = await createDriver({ display_name: "Bea Parked" });
	const hiddenPage = await openApp({
		driver: hidden,
		path: "/friends",
		device: hiddenDevice,
	});
	const viewerPage = await openApp({
		driver: await createDriver(),
		path: "/nearby",
		device: viewerDevice,
	});
	await expect(findText(viewerPage, "No drivers within 25 miles")).toBeVisible();

	const positionUpdate = hiddenPage.waitForResponse(
		(response) =>
			response.url().endsWith("/me/position") && response.request().method() === "PUT",
	);
	await findControl(hiddenPage, "switch", "Nearby is off").click();
	await pressButton(hiddenPage, "Make me visible");
	const sentPosition = (await positionUpdate).request().postDataJSON();
	await hiddenPage.reload();
	await viewerPage.reload();

	await expect(findText(viewerPage, "Bea Parked")).toBeVisible();
	await expect(findText(viewerPage, /^10 mi$/)).toBeVisible();
	expect(sentPosition).toEqual({ lat: 46.9453125, lng: -100.79 });
});

test("acceptance check 12: meetup", async ({ openApp }) => {
	const host = await createDriver({ display_name: "Hal Host" });
	const going = await createFriend(host, "Gia Going");
	const declining = await createFriend(host, "Dee Declining");
	const hostPage = await openApp({ driver: host, path: "/meetups" });

	await pressButton(hostPage, "Schedule a meetup");
	await fillField(hostPage, "Title", "Pie at the fuel desk");
	await pressButton(hostPage, "Drop a pin");
	await hostPage.getByTestId("map").last().click();
	await pressButton(hostPage, "Use this spot");
	await pressButton(hostPage, "Choose friends");
	await findControl(hostPage, "checkbox", "Gia Going").click();
	await findControl(hostPage, "checkbox", "Dee Declining").click();
	await pressButton(hostPage, "Done (2)");
	await pressButton(hostPage, "Send invitations");
	await expect(hostPage.getByText("No answer yet")).toHaveCount(2);

	for (const [invitee, answer] of [
		[going, "I’m going"],
		[declining, "Can’t make it"],
	]) {
		await expect.poll(() => listPushes(invitee, "/meetups/")).toHaveLength(1);
		const [push] = await listPushes(invitee, "/meetups/");
		const page = await openApp({
			driver: invitee,
			device: { launchPushData: push.data },
		});
		await pressButton(page, answer);
	}

	await expect(hostPage.getByText("Going", { exact: true })).toHaveCount(2);
	await expect(findText(hostPage, /^Declined$/)).toBeVisible();
});

test("a rejected driver resubmits and is verified", async ({ openApp }) => {
	const driver = await createDriver({
		display_name: "Val Applicant",
		verification: "none",
	});
	const page = await openApp({ driver, path: "/verification" });
	const sendLicense = async () => {
		await pickPhotos(page, "Choose photo");
		await pressButton(page, "Send for review");
		await findText(page, "Your license is in review").waitFor();
	};
	await sendLicense();
	const moderatorPage = await openApp({
		driver: await createDriver({ role: "moderator" }),
		path: "/moderation/verifications",
	});

	await pressButton(moderatorPage, "Reject Val Applicant");
	await pressButton(moderatorPage, "Blurry");
	await pressButton(moderatorPage, "Reject license");
	await expect(findText(page, "The photo is too blurry to read.")).toBeVisible();
	await sendLicense();
	await moderatorPage.reload();
	await pressButton(moderatorPage, "Approve Val Applicant");

	await expect(findText(page, "You’re verified")).toBeVisible();
});

test("a blocked friend is listed for unblocking", async ({ openApp }) => {
	const driver = await createDriver();
	await createFriend(driver, "Rex Rude");
	const page = await openApp({ driver, path: "/friends" });

	await findText(page, "Rex Rude").click();
	await pressButton(page, "More options");
	await pressButton(page, "Block");
	await pressButton(page, "Block driver");
	await expect(findText(page, "No friends yet")).toBeVisible();
	await page.goto("/blocked-drivers");
	await pressButton(page, "Unblock Rex Rude");

	await expect(findText(page, "Nobody is blocked")).toBeVisible();
});

test("revoking the token signs an open app out", async ({ openApp }) => {
	const driver = await createDriver();
	const page = await openApp({ driver, path: "/my-code" });
	await page.waitForLoadState("networkidle");

	await driver.callApi("POST", "/auth/logout");

	await expect(findControl(page, "button", "Sign in")).toBeVisible();
});
