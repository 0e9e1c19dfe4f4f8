import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import { isTomorrow } from "date-fns/isTomorrow";
import { set } from "date-fns/set";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useAdapters } from "../../context/AdaptersContext";
import { Row } from "../Stacks";
import { FieldFrame } from "./FieldFrame";
import { PressableField } from "./PressableField";

const formatDay = (date) => {
	if (isToday(date)) {
		return "Today";
	}
	return isTomorrow(date) ? "Tomorrow" : format(date, "EEE, MMM d");
};

const combineDayAndTime = (day, time) =>
	set(day, {
		hours: time.getHours(),
		minutes: time.getMinutes(),
		seconds: 0,
		milliseconds: 0,
	});

/** A date and a time side by side. `value` is a Date; the two limits apply to its day. */
export const DateTimeField = ({
	dateLabel = "Date",
	timeLabel = "Time",
	value,
	onChange,
	minimumDate,
	maximumDate,
	error,
	hint,
}) => {
	const { DatePicker } = useAdapters();
	const [openMode, setOpenMode] = useState(null);
	const isDateOpen = openMode === "date";

	const togglePicker = (mode) => {
		Keyboard.dismiss();
		setOpenMode(openMode === mode ? null : mode);
	};
	const handleChange = (date) =>
		onChange(
			isDateOpen ? combineDayAndTime(date, value) : combineDayAndTime(value, date),
		);

	return (
		<FieldFrame error={error} hint={hint}>
			<Row>
				<PressableField
					isFlexible
					label={dateLabel}
					text={formatDay(value)}
					onPress={() => togglePicker("date")}
				/>
				<PressableField
					isFlexible
					label={timeLabel}
					text={format(value, "h:mm a")}
					onPress={() => togglePicker("time")}
				/>
			</Row>
			{openMode && (
				<DatePicker
					key={openMode}
					mode={openMode}
					value={value}
					minimumDate={isDateOpen ? minimumDate : undefined}
					maximumDate={isDateOpen ? maximumDate : undefined}
					onChange={handleChange}
					onClose={() => setOpenMode(null)}
				/>
			)}
		</FieldFrame>
	);
};
