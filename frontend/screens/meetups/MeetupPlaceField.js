import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { FieldFrame } from "../../components/fields/FieldFrame";
import { ListRow } from "../../components/ListRow";
import { LocationPicker } from "../../components/LocationPicker";
import { MapSnapshot } from "../../components/map/MapSnapshot";
import { PinPicker } from "../../components/map/PinPicker";
import { Panel } from "../../components/Panel";
import { Column, Row } from "../../components/Stacks";
import { GUTTER } from "../../theme/metrics";
import { convertToStop } from "../../utils/locations";

/** `value` is { label, lat, lng, locationId? } or null. */
export const MeetupPlaceField = ({ label, error, value, onChange }) => {
	const [openPicker, setOpenPicker] = useState(null);
	const closePicker = () => setOpenPicker(null);
	return (
		<FieldFrame label={label} error={error}>
			{value && (
				<Panel style={styles.panel}>
					<MapSnapshot position={value} label={value.label} icon="people" height={110} />
					<Column style={styles.name}>
						<ListRow icon={value.locationId ? "truck" : "location"} title={value.label} />
					</Column>
				</Panel>
			)}
			<Row>
				<Button
					isFlexible
					isCompact={Boolean(value)}
					variant="secondary"
					label="Find a stop"
					icon="search"
					onPress={() => setOpenPicker("directory")}
				/>
				<Button
					isFlexible
					isCompact={Boolean(value)}
					variant="secondary"
					label="Drop a pin"
					icon="location"
					onPress={() => setOpenPicker("pin")}
				/>
			</Row>
			<LocationPicker
				title="Where do you meet?"
				isOpen={openPicker === "directory"}
				onClose={closePicker}
				onSelect={(location) => onChange(convertToStop(location))}
			/>
			<PinPicker
				isOpen={openPicker === "pin"}
				initialPosition={value}
				onClose={closePicker}
				onSelect={onChange}
			/>
		</FieldFrame>
	);
};

const styles = StyleSheet.create({
	panel: { padding: 0, gap: 0, overflow: "hidden" },
	name: { paddingHorizontal: GUTTER },
});
