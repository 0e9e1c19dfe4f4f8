import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Circle, Marker, Polyline, UrlTile } from "react-native-maps";

import { MAPBOX_TILE_SIZE, getTileUrlTemplate, probeTiles } from "./mapboxTiles";
import { useIsOnline } from "../hooks/useIsOnline";

const METERS_PER_MILE = 1609.344;
const MARKER_DRAW_TIME_MS = 500;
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
	const [hasLayout, setHasLayout] = useState(false);
	const isOnline = useIsOnline();
	const { south, north, west, east } = bounds;

	// A change of the padding alone must not undo the driver's panning.
	const fitCorners = useEffectEvent((corners) =>
		mapRef.current.fitToCoordinates(corners, {
			edgePadding: padding,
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
		probeTiles(mapStyle).then((areTilesAvailable) => reportTileStatus(areTilesAvailable));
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
			onLayout={() => setHasLayout(true)}
			onPress={({ nativeEvent: { coordinate } }) =>
				onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
			}
			onRegionChangeComplete={(region) => onBoundsChange?.(convertToBounds(region))}
		>
			<UrlTile
				key={mapStyle}
				urlTemplate={getTileUrlTemplate(mapStyle)}
				tileSize={MAPBOX_TILE_SIZE}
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
				<Polyline
					key={line.id}
					coordinates={line.positions.map(convertToCoordinate)}
					strokeColor={line.color}
					strokeWidth={line.width}
				/>
			))}
			{markers.map((marker) => (
				<MapMarker key={marker.id} marker={marker} />
			))}
		</MapView>
	);
};
