import { TOPICS } from "./topics";
import { Chip } from "../../components/Chip";

/** At most one topic. Pressing the selected one clears it. */
export const TopicChips = ({ topic, onChange }) =>
	Object.entries(TOPICS).map(([value, { label, icon }]) => (
		<Chip
			key={value}
			label={label}
			icon={`${icon}-outline`}
			isSelected={value === topic}
			onPress={() => onChange(value === topic ? undefined : value)}
		/>
	));
