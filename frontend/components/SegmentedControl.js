import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Row } from "./Stacks";
import { Touchable } from "./Touchable";
import { usePalette } from "../context/PaletteContext";
import { RADII } from "../theme/metrics";

export const SegmentedControl = ({ options, value, onChange }) => {
	const palette = usePalette();
	return (
		<Row
			role="tablist"
			gap={0}
			style={[styles.track, { backgroundColor: palette.outline }]}
		>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Touchable
						key={option.value}
						role="tab"
						label={option.label}
						aria-selected={isSelected}
						hitSlop={{ top: 5, bottom: 5 }}
						onPress={() => onChange(option.value)}
						style={[
							styles.segment,
							isSelected && { backgroundColor: palette.panelBackground },
						]}
					>
						<AppText
							variant="control"
							tone={isSelected ? undefined : "neutral"}
							numberOfLines={1}
						>
							{option.label}
						</AppText>
					</Touchable>
				);
			})}
		</Row>
	);
};

const styles = StyleSheet.create({
	track: { padding: 3, borderRadius: RADII.field },
	segment: {
		flex: 1,
		minHeight: 38,
		paddingHorizontal: 2,
		borderRadius: RADII.field - 3,
		alignItems: "center",
		justifyContent: "center",
	},
});
