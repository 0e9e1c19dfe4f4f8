import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeAdapters } from "../test/fakeAdapters";
import { ACCOUNT, renderApp } from "../test/renderApp";

const UNVERIFIED_ACCOUNT = { ...ACCOUNT, verification: "none", isVerified: false };

/** Ends the app while the camera is open at `path`, and starts it again at `restartPath`. */
const restartDuringPick = async ({ path, buttonName, restartPath = path }) => {
	const photos = {
		...createFakeAdapters().photos,
		pick: () => new Promise(() => {}),
		takePending: jest.fn(async () => [{ name: "pending.jpg", width: 4, height: 3 }]),
	};
	const options = { account: UNVERIFIED_ACCOUNT, adapters: { photos } };
	await renderApp({ ...options, path });
	fireEvent.press(await screen.findByRole("button", { name: buttonName }));
	await act(() => jest.advanceTimersByTimeAsync(100));
	screen.unmount();
	await renderApp({ ...options, path: restartPath });
	return photos;
};

test("a photo taken for a post is in the draft after a restart", async () => {
	await restartDuringPick({ path: "compose", buttonName: "Take a photo" });

	expect(await screen.findByLabelText("Remove photo 1")).toBeVisible();
});

test("a license photo can be sent after a restart", async () => {
	await restartDuringPick({ path: "verification", buttonName: "Take photo" });

	expect(await screen.findByText("Send for review")).toBeVisible();
});

test("a license photo does not reach the post draft", async () => {
	const photos = await restartDuringPick({
		path: "verification",
		buttonName: "Take photo",
		restartPath: "compose",
	});

	await screen.findByLabelText("Your post");

	expect(photos.takePending).not.toHaveBeenCalled();
});
