import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { StyleSheet } from "react-native";

import {
	DAY_NAMES,
	describePeriods,
	fillWeek,
	getDayMode,
	getWeekMode,
	OFFICE_DAY,
	WHOLE_DAY,
} from "./weeklyHours";
import { Button } from "../../components/Button";
import { FieldFrame } from "../../components/fields/FieldFrame";
import { PressableField } from "../../components/fields/PressableField";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Column, Row } from "../../components/Stacks";
import { useAdapters } from "../../context/AdaptersContext";
import { formatTimeOfDay } from "../../utils/localTime";
import { listOptions } from "../../utils/options";

const WEEK_MODES = listOptions({
	unknown: "Unknown",
	always: "24/7",
	custom: "Set hours",
});
const WEEKS_BY_MODE = {
	unknown: null,
	always: fillWeek([WHOLE_DAY]),
	custom: fillWeek([OFFICE_DAY]),
};
const DAY_MODES = listOptions({
	closed: "Closed",
	allDay: "24 hours",
	custom: "Open times",
});
const PERIODS_BY_MODE = { closed: [], allDay: [WHOLE_DAY], custom: [OFFICE_DAY] };
const EVENING = { opens: "18:00", closes: "22:00" };
const MAX_PERIOD_COUNT = 3;
const EDGE_LABELS = { opens: "Opens", closes: "Closes" };
// Any day without a daylight saving change.
const REFERENCE_DAY = new Date(2024, 0, 1);

const PeriodFields = ({ period, onChange, onRemove }) => {
	const { DatePicker } = useAdapters();
	const [openEdge, setOpenEdge] = useState(null);
	return (
		<>
			<Row gap={8} style={styles.period}>
				{Object.entries(EDGE_LABELS).map(([edge, label]) => (
					<PressableField
						key={edge}
						isFlexible
						label={label}
						text={formatTimeOfDay(period[edge])}
						onPress={() => setOpenEdge(openEdge === edge ? null : edge)}
					/>
				))}
				{onRemove && (
					<IconButton
						variant="plain"
						icon="close"
						label="Remove these times"
						onPress={onRemove}
					/>
				)}
			</Row>
			{openEdge && (
				<DatePicker
					key={openEdge}
					mode="time"
					value={parse(period[openEdge], "HH:mm", REFERENCE_DAY)}
					onChange={(date) => onChange({ ...period, [openEdge]: format(date, "HH:mm") })}
					onClose={() => setOpenEdge(null)}
				/>
			)}
		</>
	);
};

const DayEditor = ({ periods, onChange, onCopyToWeek }) => {
	const mode = getDayMode(periods);
	return (
		<Column style={styles.editor}>
			<SegmentedControl
				options={DAY_MODES}
				value={mode}
				onChange={(nextMode) => nextMode !== mode && onChange(PERIODS_BY_MODE[nextMode])}
			/>
			{mode === "custom" &&
				periods.map((period, index) => (
					<PeriodFields
						key={index}
						period={period}
						onChange={(changed) =>
							onChange(periods.map((other) => (other === period ? changed : other)))
						}
						onRemove={
							periods.length > 1 &&
							(() => onChange(periods.filter((other) => other !== period)))
						}
					/>
				))}
			<Row isWrapping gap={8}>
				<Button
					isCompact
					variant="secondary"
					label="Use every day"
					style={styles.action}
					onPress={onCopyToWeek}
				/>
				{mode === "custom" && periods.length < MAX_PERIOD_COUNT && (
					<Button
						isCompact
						variant="neutral"
						label="Add times"
						style={styles.action}
						onPress={() => onChange([...periods, { ...EVENING }])}
					/>
				)}
			</Row>
		</Column>
	);
};

/** `value` is a week as weeklyHours.js describes it. */
export const HoursField = ({ value: week, onChange, error }) => {
	const [openIndex, setOpenIndex] = useState(null);
	const mode = getWeekMode(week);
	return (
		<FieldFrame
			label="Hours"
			error={error}
			hint={mode === "custom" && "In the location’s own time zone."}
		>
			<SegmentedControl
				options={WEEK_MODES}
				value={mode}
				onChange={(nextMode) => nextMode !== mode && onChange(WEEKS_BY_MODE[nextMode])}
			/>
			{mode === "custom" && (
				<PanelList>
					{week.map((periods, index) => (
						<Column key={DAY_NAMES[index]} gap={0}>
							<ListRow
								title={DAY_NAMES[index]}
								subtitle={describePeriods(periods)}
								aria-expanded={index === openIndex}
								onPress={() => setOpenIndex(index === openIndex ? null : index)}
							/>
							{index === openIndex && (
								<DayEditor
									periods={periods}
									onChange={(changed) =>
										onChange(
											week.map((other, otherIndex) =>
												otherIndex === index ? changed : other,
											),
										)
									}
									onCopyToWeek={() => onChange(fillWeek(periods))}
								/>
							)}
						</Column>
					))}
				</PanelList>
			)}
		</FieldFrame>
	);
};

const styles = StyleSheet.create({
	editor: { paddingBottom: 14 },
	period: { alignItems: "flex-end" },
	action: { flexGrow: 1 },
});
