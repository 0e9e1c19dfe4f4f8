import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "../../components/EmptyState";
import { FullScreenModal } from "../../components/FullScreenModal";
import { IconButton } from "../../components/IconButton";
import { MapCanvas } from "../../components/map/MapCanvas";
import { MapPin } from "../../components/map/MapPin";
import { Panel } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { computeBoundsAround } from "../../utils/geometry";

const VIEW_RADIUS_MI = 110;

/** The inline map does not pan, so that the screen still scrolls over it. */
export const RadarMap = ({ place, tileUrl }) => {
	const [isExpanded, setIsExpanded] = useState(false);
	const insets = useSafeAreaInsets();
	if (!tileUrl) {
		return (
			<EmptyState
				icon="radar"
				tone="neutral"
				title="No radar right now"
				message="The hourly forecast shows when rain or snow is due."
			/>
		);
	}
	const mapProps = {
		bounds: computeBoundsAround(place, VIEW_RADIUS_MI),
		overlayTileUrl: tileUrl,
		markers: [
			{
				id: "place",
				position: place,
				label: place.label ?? "You",
				element: <MapPin icon={place.label ? "location" : "navigate"} />,
			},
		],
	};
	return (
		<Panel style={styles.panel}>
			<MapCanvas isInteractive={false} {...mapProps} />
			<View style={styles.expand}>
				<IconButton
					icon="expand"
					label="Open the full radar"
					onPress={() => setIsExpanded(true)}
				/>
			</View>
			<FullScreenModal isOpen={isExpanded} onClose={() => setIsExpanded(false)}>
				<Screen title="Radar" isScrollable={false} onBack={() => setIsExpanded(false)}>
					<MapCanvas coveredBottom={insets.bottom} {...mapProps} />
				</Screen>
			</FullScreenModal>
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { height: 400, overflow: "hidden" },
	expand: { position: "absolute", top: 12, right: 12 },
});
