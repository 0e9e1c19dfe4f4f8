import { useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { MapAttribution } from "./MapAttribution";
import { useAdapters } from "../../context/AdaptersContext";
import { usePalette } from "../../context/PaletteContext";
import { Notice } from "../Notice";

const EDGE_PADDING = 32;
const NO_ITEMS = [];

/**
 * A map that fills its parent.
 *
 * bounds          { south, north, west, east } to show; the map moves when they change
 * focusKey        a change moves the map back to `bounds`, after the driver has panned away
 * coveredTop      height hidden by controls; coveredBottom likewise by a sheet
 * markers         { id, position, label, element, zIndex?, onPress? }; redrawn when label changes
 * lines           { id, positions, color, width }
 * circles         { id, center, radiusMi, strokeColor, fillColor }
 * overlayTileUrl  a {z}/{x}/{y} template that is drawn over the map
 * onPress         receives a position; onBoundsChange receives the whole view's bounds, and
 *                 then the bounds of the part that is not covered
 */
export const MapCanvas = ({
	coveredTop = 0,
	coveredBottom = 0,
	isSatellite = false,
	isInteractive = true,
	markers = NO_ITEMS,
	lines = NO_ITEMS,
	circles = NO_ITEMS,
	onBoundsChange,
	...props
}) => {
	const { MapView } = useAdapters();
	const palette = usePalette();
	const [areTilesAvailable, setAreTilesAvailable] = useState(true);
	const [height, setHeight] = useState(useWindowDimensions().height);
	const themeStyle = palette.isDark ? "dark" : "light";

	const handleBoundsChange = (bounds) => {
		const degreesPerPoint = (bounds.north - bounds.south) / height;
		onBoundsChange?.(bounds, {
			...bounds,
			north: bounds.north - coveredTop * degreesPerPoint,
			south: bounds.south + coveredBottom * degreesPerPoint,
		});
	};

	return (
		<View
			style={[StyleSheet.absoluteFill, styles.frame]}
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
		>
			<View style={[StyleSheet.absoluteFill, !isInteractive && styles.untouchable]}>
				<MapView
					mapStyle={isSatellite ? "satellite" : themeStyle}
					padding={{
						top: coveredTop + EDGE_PADDING,
						bottom: coveredBottom + EDGE_PADDING,
						left: EDGE_PADDING,
						right: EDGE_PADDING,
					}}
					isInteractive={isInteractive}
					markers={markers}
					lines={lines}
					circles={circles}
					onBoundsChange={handleBoundsChange}
					onTileStatusChange={setAreTilesAvailable}
					{...props}
				/>
			</View>
			<View style={[styles.footer, { bottom: coveredBottom + 4 }]}>
				{areTilesAvailable ? (
					<MapAttribution isSatellite={isSatellite} />
				) : (
					<Notice tone="neutral" icon="map-outline" message="The map couldn’t load." />
				)}
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { pointerEvents: "box-none" },
	untouchable: { pointerEvents: "none" },
	footer: { position: "absolute", left: 8, right: 8, pointerEvents: "box-none" },
});
