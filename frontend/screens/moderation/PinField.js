import { useState } from "react";
import { StyleSheet } from "react-native";

import { PressableField } from "../../components/fields/PressableField";
import { MapCanvas } from "../../components/map/MapCanvas";
import { MapPin } from "../../components/map/MapPin";
import { PinPicker } from "../../components/map/PinPicker";
import { Panel } from "../../components/Panel";
import { computeBoundsAround } from "../../utils/geometry";
import { formatCoordinates } from "../../utils/positions";

const PREVIEW_RADIUS_MI = 1;

/** `value` is { lat, lng } or null. */
export const PinField = ({ value, onChange, error }) => {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<PressableField
				label="Map pin"
				icon="pin"
				placeholder="Drop a pin at the truck entrance"
				text={value && formatCoordinates(value)}
				error={error}
				onPress={() => setIsOpen(true)}
			/>
			{value && (
				<Panel style={styles.preview}>
					<MapCanvas
						isInteractive={false}
						bounds={computeBoundsAround(value, PREVIEW_RADIUS_MI)}
						markers={[
							{
								id: "pin",
								position: value,
								label: "Current pin",
								element: <MapPin icon="pin" />,
							},
						]}
					/>
				</Panel>
			)}
			<PinPicker
				isOpen={isOpen}
				initialPosition={value}
				onClose={() => setIsOpen(false)}
				onSelect={({ lat, lng }) => onChange({ lat, lng })}
			/>
		</>
	);
};

const styles = StyleSheet.create({
	preview: { height: 140, overflow: "hidden" },
});
