import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { useLocationReports } from "./useLocationReports";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stacks";
import { formatCount } from "../../utils/format";
import {
	PARKING_LEVELS,
	SCALE_STATUSES,
	formatPrice,
	getScaleNoun,
	parsePrice,
} from "../../utils/locations";
import { getConstraints } from "../../utils/validation";

const { minimum, maximum } = getConstraints("LocationReportRequest", "dieselPerGal");
const PRICE_RULES = {
	validate: (text) =>
		(parsePrice(text) >= minimum && parsePrice(text) <= maximum) ||
		`Enter a price from ${formatPrice(minimum)} to ${formatPrice(maximum)}.`,
};

const Choices = ({ noun, choices, onSelect }) => (
	<Row gap={6}>
		{choices.map(([value, { label, tone }]) => (
			<Button
				key={value}
				isCompact
				isFlexible
				label={label}
				accessibilityLabel={`Report ${noun} ${value}`}
				variant={tone}
				onPress={() => onSelect(value)}
				style={styles.choice}
			/>
		))}
	</Row>
);

const ParkingControl = ({ onSend }) => (
	<Choices
		noun="parking"
		choices={Object.entries(PARKING_LEVELS)}
		onSelect={(level) => onSend({ level })}
	/>
);

const ScaleControl = ({ location, onSend }) => (
	<Choices
		noun={getScaleNoun(location).toLowerCase()}
		choices={Object.entries(SCALE_STATUSES).filter(
			([status]) => status !== "bypass" || location.type === "weigh_station",
		)}
		onSelect={(status) => onSend({ status })}
	/>
);

const FuelControl = ({ onSend }) => {
	const form = useForm({ defaultValues: { price: "" } });
	const submitForm = form.handleSubmit(({ price }) =>
		onSend({ dieselPerGal: parsePrice(price) }),
	);
	return (
		<Row style={styles.priceRow}>
			<FormField
				form={form}
				name="price"
				rules={PRICE_RULES}
				accessibilityLabel="Diesel price"
				icon="logo-usd"
				unit="a gallon"
				placeholder="0.00"
				inputMode="decimal"
				maxLength={8}
				isFlexible
				isInSheet
				onSubmitEditing={submitForm}
			/>
			<Button label="Send" accessibilityLabel="Send price" onPress={submitForm} />
		</Row>
	);
};

const KINDS = {
	parking: { Control: ParkingControl, getQuestion: () => "How’s the lot right now?" },
	fuel: { Control: FuelControl, getQuestion: () => "What’s diesel going for?" },
	scale: {
		Control: ScaleControl,
		getQuestion: (location) => `Is the ${getScaleNoun(location).toLowerCase()} open?`,
	},
};

/** The question and the answers of one kind of report. */
export const ReportControl = ({ location, kind, onSent }) => {
	const { sendReport, getWaitMinutes } = useLocationReports(location);
	const { Control, getQuestion } = KINDS[kind];
	const waitMinutes = getWaitMinutes(kind);
	return (
		<Column>
			<AppText variant="itemTitle">{getQuestion(location)}</AppText>
			{waitMinutes > 0 ? (
				<Notice
					tone="success"
					message={`Thanks. You can update it in ${formatCount(waitMinutes, "minute")}.`}
				/>
			) : (
				<Control
					location={location}
					onSend={(values) => {
						sendReport({ kind, ...values });
						onSent?.();
					}}
				/>
			)}
		</Column>
	);
};

const styles = StyleSheet.create({
	choice: { minHeight: 48, paddingHorizontal: 4 },
	priceRow: { alignItems: "flex-start" },
});
