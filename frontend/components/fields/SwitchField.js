import { Switch } from "react-native";

import { usePalette } from "../../context/PaletteContext";
import { ListRow } from "../ListRow";

export const SwitchField = ({
	label,
	description,
	icon,
	tone,
	value,
	onChange,
	disabled,
}) => {
	const palette = usePalette();
	return (
		<ListRow
			icon={icon}
			tone={tone}
			title={label}
			subtitle={description}
			trailing={
				<Switch
					aria-label={label}
					value={value}
					onValueChange={onChange}
					disabled={disabled}
					thumbColor={palette.onFill}
					trackColor={{ false: palette.handle, true: palette.brand }}
					ios_backgroundColor={palette.handle}
				/>
			}
		/>
	);
};
