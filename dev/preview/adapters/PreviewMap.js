// Stands in for frontend/adapters/NativeMap.js, on Leaflet.
import L from "leaflet";
import "leaflet/dist/leaflet.css";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

import { getDeviceState } from "../settings";
import { addBasemap } from "./basemap";

const METERS_PER_MILE = 1609.344;
const MAP_OPTIONS = {
	attributionControl: false,
	zoomControl: false,
	zoomAnimation: false,
	keyboard: false,
	zoomSnap: 0,
	minZoom: 2,
	maxZoom: 17,
	center: [39, -96],
	zoom: 17,
};

const useLayer = (map, createLayer, dependencyKey) => {
	const createCurrentLayer = useEffectEvent(createLayer);
	useEffect(() => {
		const layer = createCurrentLayer().addTo(map);
		return () => void layer.remove();
	}, [map, dependencyKey]);
};

const MarkerLayer = ({ map, marker }) => {
	const [element] = useState(() => L.DomUtil.create("div", "preview-marker"));
	const { lat, lng } = marker.position;
	const icon = L.divIcon({ html: element, className: "", iconSize: [0, 0] });
	const options = { icon, keyboard: false, zIndexOffset: (marker.zIndex ?? 0) * 1000 };
	useLayer(
		map,
		() => L.marker([lat, lng], options).on("click", () => {}),
		`${lat} ${lng} ${marker.zIndex}`,
	);
	return createPortal(
		<div
			role={marker.onPress ? "button" : "img"}
			aria-label={marker.label}
			onClick={marker.onPress}
		>
			{marker.element}
		</div>,
		element,
	);
};

const LineLayer = ({ map, line }) => {
	const options = { color: line.color, weight: line.width, interactive: false };
	useLayer(map, () => L.polyline(line.positions, options), line.positions);
	return null;
};

const CircleLayer = ({ map, circle }) => {
	const options = {
		radius: circle.radiusMi * METERS_PER_MILE,
		color: circle.strokeColor,
		fillColor: circle.fillColor,
		fillOpacity: 1,
		weight: 1,
		interactive: false,
	};
	useLayer(map, () => L.circle(circle.center, options), JSON.stringify(circle));
	return null;
};

const OverlayLayer = ({ map, url }) => {
	useLayer(map, () => L.tileLayer(url, { opacity: 0.7, pane: "overlayPane" }), url);
	return null;
};

const MapContent = ({
	map,
	bounds,
	focusKey,
	padding,
	mapStyle,
	overlayTileUrl,
	markers,
	lines,
	circles,
	...handlers
}) => {
	const { south, north, west, east } = bounds;
	const { top, right, bottom, left } = padding;
	const handleClick = useEffectEvent(({ latlng }) =>
		handlers.onPress?.({ lat: latlng.lat, lng: latlng.lng }),
	);
	const handleMoveEnd = useEffectEvent(() => {
		const view = map.getBounds();
		handlers.onBoundsChange?.({
			south: view.getSouth(),
			north: view.getNorth(),
			west: view.getWest(),
			east: view.getEast(),
		});
	});
	const reportTileStatus = useEffectEvent(handlers.onTileStatusChange);

	useEffect(() => {
		const listeners = {
			click: (event) => handleClick(event),
			moveend: () => handleMoveEnd(),
		};
		map.on(listeners);
		return () => void map.off(listeners);
	}, [map]);
	const fitCorners = useEffectEvent((corners) => {
		map.invalidateSize();
		map.fitBounds(corners, {
			paddingTopLeft: [left, top],
			paddingBottomRight: [right, bottom],
			animate: false,
		});
	});
	useEffect(() => {
		fitCorners(L.latLngBounds([south, west], [north, east]));
	}, [map, south, north, west, east, focusKey]);
	useEffect(() => {
		const areTilesAvailable = getDeviceState().areTilesAvailable ?? true;
		reportTileStatus(areTilesAvailable);
		return areTilesAvailable ? addBasemap(map, mapStyle) : undefined;
	}, [map, mapStyle]);

	return (
		<>
			{overlayTileUrl && <OverlayLayer map={map} url={overlayTileUrl} />}
			{circles.map((circle) => (
				<CircleLayer key={circle.id} map={map} circle={circle} />
			))}
			{lines.map((line) => (
				<LineLayer key={line.id} map={map} line={line} />
			))}
			{markers.map((marker) => (
				<MarkerLayer key={marker.id} map={map} marker={marker} />
			))}
		</>
	);
};

export const PreviewMap = (props) => {
	const [map, setMap] = useState(null);
	const attachMap = useCallback((element) => {
		const createdMap = L.map(element, MAP_OPTIONS);
		setMap(createdMap);
		// After the layers' own cleanup, which needs the map.
		return () => void setTimeout(() => createdMap.remove());
	}, []);
	return (
		<>
			<div
				ref={attachMap}
				data-testid="map"
				style={{ position: "absolute", inset: 0, zIndex: 0 }}
			/>
			{map && <MapContent map={map} {...props} />}
		</>
	);
};
