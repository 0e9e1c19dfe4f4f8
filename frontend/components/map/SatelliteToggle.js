import { IconButton } from "../IconButton";

export const SatelliteToggle = ({ isSatellite, onChange }) => (
	<IconButton
		icon={isSatellite ? "map" : "earth"}
		label={isSatellite ? "Show the road map" : "Show the satellite map"}
		onPress={() => onChange(!isSatellite)}
	/>
);
