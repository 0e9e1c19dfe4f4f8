import { StyleSheet, View } from "react-native";

import { MapCanvas } from "./MapCanvas";
import { MapPin } from "./MapPin";
import { computeBoundsAround } from "../../utils/geometry";

const VIEW_RADIUS_MI = 2;

/** A small, fixed map with one pin. */
export const MapSnapshot = ({ position, label, icon, height, style }) => (
	<View style={[styles.frame, { height }, style]}>
		<MapCanvas
			isInteractive={false}
			bounds={computeBoundsAround(position, VIEW_RADIUS_MI)}
			markers={[{ id: "pin", position, label, element: <MapPin icon={icon} /> }]}
		/>
	</View>
);

const styles = StyleSheet.create({
	frame: { overflow: "hidden" },
});
