import { BackHandler } from "react-native";

import { backButton } from "./backButton";

const remove = jest.fn();
jest.spyOn(BackHandler, "addEventListener").mockReturnValue({ remove });

const pressBack = () => BackHandler.addEventListener.mock.lastCall[1]();

test("prevents the default action whatever the handler returns", () => {
	backButton.intercept(() => false);

	expect(pressBack()).toBe(true);
});

test("restores the default action when released", () => {
	const release = backButton.intercept(() => {});

	release();

	expect(remove).toHaveBeenCalledTimes(1);
});
