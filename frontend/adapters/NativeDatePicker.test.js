import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDatePicker } from "./NativeDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: "DateTimePicker",
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHOSEN_DATE = new Date("2027-01-12T18:00:00Z");
const onChange = jest.fn();
const onClose = jest.fn();

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
	jest.clearAllMocks();
	render(
		<NativeDatePicker
			mode="date"
			value={new Date()}
			onChange={onChange}
			onClose={onClose}
		/>,
	);
});

if (Platform.OS === "ios") {
	test("reports the date chosen inline", () => {
		fireEvent(screen.root, "valueChange", {}, CHOSEN_DATE);

		expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
	});
} else {
	test("reports the date chosen in the dialog", () => {
		getDialogOptions().onValueChange({}, CHOSEN_DATE);

		expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
	});

	test.each(["onDismiss", "onError"])("closes after the dialog's %s", (callbackName) => {
		getDialogOptions()[callbackName]();

		expect(onClose).toHaveBeenCalledTimes(1);
	});

	test("dismisses the dialog when its screen closes", () => {
		screen.unmount();

		expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
	});
}
