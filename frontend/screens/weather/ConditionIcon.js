import { Icon } from "../../components/Icon";
import { usePalette } from "../../context/PaletteContext";
import { describeCondition } from "../../utils/forecasts";

const PRECIPITATION = /rain|snow|drizzle|thunder/;

const getColor = (palette, condition, icon) => {
	if (PRECIPITATION.test(condition)) {
		return palette.tones.info.foreground;
	}
	if (icon.endsWith("sunny")) {
		return palette.star;
	}
	return palette.isDark ? palette.secondaryForeground : palette.fills.slate;
};

export const ConditionIcon = ({ conditions, size = 24 }) => {
	const palette = usePalette();
	const { icon } = describeCondition(conditions);
	return (
		<Icon name={icon} size={size} color={getColor(palette, conditions.condition, icon)} />
	);
};
