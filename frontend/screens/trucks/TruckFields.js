import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { getTruckFormValues, parseHeightIn } from "./useTruckForm";
import { Chip, ChipBar } from "../../components/Chip";
import { FormField } from "../../components/fields/FormField";
import { SwitchField } from "../../components/fields/SwitchField";
import { PanelList } from "../../components/Panel";
import { SectionLabel } from "../../components/SectionLabel";
import { Row } from "../../components/Stacks";
import { TRUCK_PRESETS } from "../../utils/trucks";
import {
	createNumberRules,
	createTextRules,
	getConstraints,
	parseWholeNumber,
} from "../../utils/validation";

const SCHEMA_NAME = "TruckProfileRequest";
const HEIGHT = getConstraints(SCHEMA_NAME, "heightIn");

const RULES = {
	name: createTextRules(SCHEMA_NAME, "name", "Give this truck a name."),
	heightFeet: {
		validate: (heightFeet, values) => {
			const heightIn = parseHeightIn(values) || parseWholeNumber(heightFeet) * 12;
			return (
				(heightIn >= HEIGHT.minimum && heightIn <= HEIGHT.maximum) ||
				`Enter ${HEIGHT.minimum / 12} to ${HEIGHT.maximum / 12} ft.`
			);
		},
	},
	heightInches: {
		deps: ["heightFeet"],
		validate: (text) => parseWholeNumber(text.trim() || "0") < 12 || "Enter 0 to 11 in.",
	},
	weightLb: createNumberRules(SCHEMA_NAME, "weightLb", "lb"),
	lengthFt: createNumberRules(SCHEMA_NAME, "lengthFt", "ft"),
	widthIn: createNumberRules(SCHEMA_NAME, "widthIn", "in"),
	axles: createNumberRules(SCHEMA_NAME, "axles", "axles"),
};

const NumberField = ({ name, ...props }) => (
	<FormField
		isFlexible
		name={name}
		rules={RULES[name]}
		inputMode="numeric"
		selectTextOnFocus
		{...props}
	/>
);

export const TruckFields = ({ form }) => {
	const name = useWatch({ control: form.control, name: "name" });
	return (
		<>
			<SectionLabel label="Start from a common rig" />
			<ChipBar>
				{TRUCK_PRESETS.map((preset) => (
					<Chip
						key={preset.name}
						role="radio"
						label={preset.name}
						isSelected={preset.name === name}
						onPress={() =>
							form.reset(getTruckFormValues(preset), { keepDefaultValues: true })
						}
					/>
				))}
			</ChipBar>
			<FormField
				form={form}
				name="name"
				rules={RULES.name}
				label="Truck name"
				nextField="heightFeet"
			/>
			<Row style={styles.pair}>
				<NumberField
					form={form}
					name="heightFeet"
					label="Height, feet"
					unit="ft"
					nextField="heightInches"
				/>
				<NumberField
					form={form}
					name="heightInches"
					label="Height, inches"
					unit="in"
					nextField="weightLb"
				/>
			</Row>
			<Row style={styles.pair}>
				<NumberField
					form={form}
					name="weightLb"
					label="Gross weight"
					unit="lb"
					nextField="axles"
				/>
				<NumberField form={form} name="axles" label="Axles" nextField="lengthFt" />
			</Row>
			<Row style={styles.pair}>
				<NumberField
					form={form}
					name="lengthFt"
					label="Length"
					unit="ft"
					hint="Tractor plus trailer"
					nextField="widthIn"
				/>
				<NumberField
					form={form}
					name="widthIn"
					label="Width"
					unit="in"
					enterKeyHint="done"
				/>
			</Row>
			<PanelList>
				<FormField
					as={SwitchField}
					form={form}
					name="hazmat"
					icon="flame"
					tone="warning"
					label="Hazmat load"
					description="Avoids tunnels and roads that ban it"
				/>
			</PanelList>
		</>
	);
};

const styles = StyleSheet.create({
	pair: { alignItems: "flex-start" },
});
