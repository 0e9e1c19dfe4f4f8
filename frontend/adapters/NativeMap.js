import { Fragment, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Circle, Marker, Polyline, UrlTile } from "react-native-maps";

import { TILE_SIZE_PX, getTileUrlTemplate, probeTiles } from "./mapboxTiles";
import { useIsOnline } from "../hooks/useIsOnline";

const METERS_PER_MILE = 1609.344;
const MARKER_DRAW_TIME_MS = 500;
const MAX_PADDING_FRACTION = 0.8;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const convertToCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const convertToRegion = ({ south, north, west, east }) => ({
	latitude: (south + north) / 2,
	longitude: (west + east) / 2,
	latitudeDelta: north - south,
	longitudeDelta: east - west,
});

const convertToBounds = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => ({
	south: latitude - latitudeDelta / 2,
	north: latitude + latitudeDelta / 2,
	west: longitude - longitudeDelta / 2,
	east: longitude + longitudeDelta / 2,
});

/** Google's map throws when the padding leaves no room, as large text on a small phone can. */
const limitPadding = (padding, height) => {
	const scale = Math.min(
		1,
		(height * MAX_PADDING_FRACTION) / (padding.top + padding.bottom),
	);
	return {
		...padding,
		top: Math.round(padding.top * scale),
		bottom: Math.round(padding.bottom * scale),
	};
};

const MapLine = ({ line: { positions, color, width } }) => (
	<Polyline
		coordinates={useMemo(() => positions.map(convertToCoordinate), [positions])}
		strokeColor={color}
		strokeWidth={width}
	/>
);

/** Android redraws a tracked marker on every frame, so tracking ends once it has been drawn. */
const MapMarker = ({ marker }) => {
	const [drawnLabel, setDrawnLabel] = useState(null);
	useEffect(() => {
		const timer = setTimeout(() => setDrawnLabel(marker.label), MARKER_DRAW_TIME_MS);
		return () => clearTimeout(timer);
	}, [marker.label]);
	return (
		<Marker
			coordinate={convertToCoordinate(marker.position)}
			anchor={CENTER_ANCHOR}
			zIndex={marker.zIndex}
			accessibilityLabel={marker.label}
			tracksViewChanges={drawnLabel !== marker.label}
			onPress={marker.onPress}
			stopPropagation
		>
			{marker.element}
		</Marker>
	);
};

/** The props are described at components/map/MapCanvas.js. */
export const NativeMap = ({
	bounds,
	focusKey,
	padding,
	mapStyle,
	overlayTileUrl,
	markers,
	lines,
	circles,
	isInteractive,
	onPress,
	onBoundsChange,
	onTileStatusChange,
}) => {
	const mapRef = useRef(null);
	const [isReady, setIsReady] = useState(false);
	const [height, setHeight] = useState(0);
	const hasLayout = height > 0;
	const isOnline = useIsOnline();
	const { south, north, west, east } = bounds;

	// A change of the padding alone must not undo the driver's panning.
	const fitCorners = useEffectEvent((corners) =>
		mapRef.current.fitToCoordinates(corners, {
			edgePadding: limitPadding(padding, height),
			animated: isInteractive,
		}),
	);
	useEffect(() => {
		if (isReady && hasLayout) {
			fitCorners([
				{ latitude: south, longitude: west },
				{ latitude: north, longitude: east },
			]);
		}
	}, [isReady, hasLayout, south, north, west, east, focusKey]);

	const reportTileStatus = useEffectEvent(onTileStatusChange);
	useEffect(() => {
		// A slow failure from before a reconnection must not replace the later result.
		let isLatestProbe = true;
		probeTiles(mapStyle).then(
			(areTilesAvailable) => isLatestProbe && reportTileStatus(areTilesAvailable),
		);
		return () => {
			isLatestProbe = false;
		};
	}, [mapStyle, isOnline]);

	return (
		<MapView
			ref={mapRef}
			style={StyleSheet.absoluteFill}
			initialRegion={convertToRegion(bounds)}
			mapType={Platform.OS === "android" ? "none" : "standard"}
			scrollEnabled={isInteractive}
			zoomEnabled={isInteractive}
			rotateEnabled={false}
			pitchEnabled={false}
			toolbarEnabled={false}
			moveOnMarkerPress={false}
			onMapReady={() => setIsReady(true)}
			onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height || height)}
			onPress={({ nativeEvent: { coordinate } }) =>
				onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
			}
			onRegionChangeComplete={(region) => onBoundsChange?.(convertToBounds(region))}
		>
			{/* iOS stacks overlays in the order of mounting, so all are remounted with the tiles. */}
			<Fragment key={mapStyle}>
				<UrlTile
					urlTemplate={getTileUrlTemplate(mapStyle)}
					tileSize={TILE_SIZE_PX}
					shouldReplaceMapContent
					zIndex={-2}
				/>
				{overlayTileUrl && (
					<UrlTile urlTemplate={overlayTileUrl} opacity={0.7} zIndex={-1} />
				)}
				{circles.map((circle) => (
					<Circle
						key={circle.id}
						center={convertToCoordinate(circle.center)}
						radius={circle.radiusMi * METERS_PER_MILE}
						strokeColor={circle.strokeColor}
						fillColor={circle.fillColor}
					/>
				))}
				{lines.map((line) => (
					<MapLine key={line.id} line={line} />
				))}
			</Fragment>
			{markers.map((marker) => (
				<MapMarker key={marker.id} marker={marker} />
			))}
		</MapView>
	);
};
