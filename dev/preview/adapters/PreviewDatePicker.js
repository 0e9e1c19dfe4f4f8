// Stands in for frontend/adapters/NativeDatePicker.js.
import { usePalette } from "@haulpost/frontend/context/PaletteContext";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export const PreviewDatePicker = ({
	mode,
	value,
	minimumDate,
	maximumDate,
	onChange,
}) => {
	const palette = usePalette();
	const formatValue = (date) => date && format(date, PATTERNS[mode]);
	const handleChange = ({ target }) => {
		const date = parse(target.value, PATTERNS[mode], value);
		if (isValid(date)) {
			onChange(date);
		}
	};
	return (
		<input
			type={mode}
			aria-label={`Pick a ${mode}`}
			defaultValue={formatValue(value)}
			min={formatValue(minimumDate)}
			max={formatValue(maximumDate)}
			onChange={handleChange}
			style={{
				padding: 14,
				border: `1.5px solid ${palette.brand}`,
				borderRadius: 14,
				font: "17px Barlow_400Regular",
				color: palette.foreground,
				background: palette.panelBackground,
				colorScheme: palette.isDark ? "dark" : "light",
			}}
		/>
	);
};
