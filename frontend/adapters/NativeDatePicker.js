import DateTimePicker, {
	DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";

import { usePalette } from "../context/PaletteContext";

const AndroidDialog = ({ mode, value, minimumDate, maximumDate, onChange, onClose }) => {
	const openDialog = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			mode,
			value,
			minimumDate,
			maximumDate,
			onDismiss: onClose,
			onError: onClose,
			onValueChange: (_event, date) => {
				onClose();
				onChange(date);
			},
		}),
	);
	useEffect(() => {
		openDialog();
		return () => void DateTimePickerAndroid.dismiss(mode);
	}, [mode]);
	return null;
};

const InlinePicker = ({ mode, value, minimumDate, maximumDate, onChange }) => {
	const palette = usePalette();
	return (
		<DateTimePicker
			mode={mode}
			display={mode === "date" ? "inline" : "spinner"}
			value={value}
			minimumDate={minimumDate}
			maximumDate={maximumDate}
			themeVariant={palette.isDark ? "dark" : "light"}
			accentColor={palette.brand}
			onValueChange={(_event, date) => onChange(date)}
			style={styles.inline}
		/>
	);
};

/** Shown while mounted. `mode` is "date" or "time". Only a dialog calls `onClose`. */
export const NativeDatePicker = Platform.OS === "android" ? AndroidDialog : InlinePicker;

const styles = StyleSheet.create({
	inline: { alignSelf: "center" },
});
