import { useState } from "react";

import { MenuSheet } from "../MenuSheet";
import { PressableField } from "./PressableField";

/** One of many `options` of { value, label }, chosen in a sheet. */
export const SelectField = ({ options, value, onChange, ...props }) => {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<PressableField
				text={options.find((option) => option.value === value)?.label}
				onPress={() => setIsOpen(true)}
				{...props}
			/>
			<MenuSheet
				title={props.label}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				items={options.map((option) => ({
					label: option.label,
					isSelected: option.value === value,
					onPress: () => onChange(option.value),
				}))}
			/>
		</>
	);
};
