import { Linking } from "react-native";

import { systemSettings } from "./systemSettings";

test("opens the settings without the press event that it is given", () => {
	systemSettings.open({ nativeEvent: {} });

	expect(Linking.openSettings).toHaveBeenCalledWith();
});
