import { Chip } from "../Chip";
import { Row } from "../Stacks";
import { FieldFrame } from "./FieldFrame";

export const toggleValue = (values, value) =>
	values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** Chips for `options` of { value, label, icon? }. With `isMultiple`, `value` is an array. */
export const ChoiceField = ({
	label,
	error,
	hint,
	options,
	value,
	onChange,
	isMultiple,
}) => (
	<FieldFrame label={label} error={error} hint={hint}>
		<Row isWrapping gap={8} role={isMultiple ? "group" : "radiogroup"} aria-label={label}>
			{options.map((option) => (
				<Chip
					key={option.value}
					role={isMultiple ? "checkbox" : "radio"}
					label={option.label}
					icon={option.icon}
					isSelected={isMultiple ? value.includes(option.value) : value === option.value}
					onPress={() =>
						onChange(isMultiple ? toggleValue(value, option.value) : option.value)
					}
				/>
			))}
		</Row>
	</FieldFrame>
);
