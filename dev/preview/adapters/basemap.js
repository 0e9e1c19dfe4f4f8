// Draws a basemap without a tile server: borders, the sample roads, city names, and when zoomed
// in, an invented pattern of fields and section roads.
import L from "leaflet";
import { feature, mesh } from "topojson-client";
import unitedStates from "us-atlas/counties-10m.json";
import world from "world-atlas/countries-110m.json";

import { API_URL } from "../settings";

const COLORS = {
	light: {
		water: "#BFD8EA",
		land: "#EAE7DB",
		county: "#E0DCCE",
		state: "#C4BFAF",
		road: "#FFFFFF",
		label: "#675E54",
		fields: ["#E6E6D4", "#DFE5D0"],
	},
	dark: {
		water: "#070C19",
		land: "#141D31",
		county: "#19243B",
		state: "#2C3A5A",
		road: "#2E3D60",
		label: "#97A6C0",
		fields: ["#162036", "#12202F"],
	},
	satellite: {
		water: "#12304A",
		land: "#4A5C38",
		county: "#43542F",
		state: "#C9CDB5",
		road: "#B9B6A8",
		label: "#FFFFFF",
		fields: ["#6B6F42", "#394E2C", "#857A55", "#55683A"],
	},
};
const NEIGHBOR_NAMES = ["Canada", "Mexico"];
const SECTION_SIZE_DEGREES = 0.0145;
const MAX_LABEL_COUNT = 14;

const { nation, states, counties } = unitedStates.objects;
const listNeighbors = () =>
	feature(world, world.objects.countries).features.filter(({ properties }) =>
		NEIGHBOR_NAMES.includes(properties.name),
	);
const swapAxes = (ring) => ring.map(([lng, lat]) => [lat, lng]);
const createShape = (points) => ({ points, bounds: L.latLngBounds(points) });
const listBorders = (object) =>
	mesh(unitedStates, object, (first, second) => first !== second).coordinates.map(
		(line) => createShape(swapAxes(line)),
	);
const createGeography = () => ({
	land: [...feature(unitedStates, nation).features, ...listNeighbors()]
		.flatMap(({ geometry }) =>
			geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates,
		)
		.map(([outerRing]) => createShape(swapAxes(outerRing))),
	counties: listBorders(counties),
	states: listBorders(states),
});

let geography = null;
let sampleData = { roads: [], cities: [] };

const loadSampleData = async () => {
	if (sampleData.roads.length === 0) {
		const { roads, cities } = await (await fetch(`${API_URL}/dev/basemap`)).json();
		sampleData = { roads: roads.map(createShape), cities };
	}
};

const tracePaths = (context, map, shapes) => {
	const view = map.getBounds();
	context.beginPath();
	for (const { points } of shapes.filter(({ bounds }) => view.intersects(bounds))) {
		points.forEach((point, index) => {
			const { x, y } = map.latLngToContainerPoint(point);
			context[index === 0 ? "moveTo" : "lineTo"](x, y);
		});
	}
};

const strokePaths = (context, map, shapes, strokeStyle, lineWidth) => {
	tracePaths(context, map, shapes);
	Object.assign(context, { strokeStyle, lineWidth, lineJoin: "round" }).stroke();
};

const drawSections = (context, map, colors) => {
	const view = map.getBounds();
	const size = SECTION_SIZE_DEGREES / (map.getZoom() >= 14 ? 8 : 1);
	Object.assign(context, {
		strokeStyle: colors.road,
		lineWidth: map.getZoom() >= 12 ? 2 : 0.6,
	});
	for (
		let row = Math.floor(view.getSouth() / size);
		row * size < view.getNorth();
		row++
	) {
		for (
			let column = Math.floor(view.getWest() / size);
			column * size < view.getEast();
			column++
		) {
			const start = map.latLngToContainerPoint([row * size, column * size]);
			const end = map.latLngToContainerPoint([(row + 1) * size, (column + 1) * size]);
			const noise =
				Math.floor(Math.abs(Math.sin(row * 12.99 + column * 78.23)) * 43758) % 5;
			context.fillStyle = colors.fields[noise] ?? colors.land;
			context.fillRect(start.x, start.y, end.x - start.x, end.y - start.y);
			context.strokeRect(start.x, start.y, end.x - start.x, end.y - start.y);
		}
	}
};

const drawCityNames = (context, map, colors) => {
	const view = map.getBounds();
	const drawnPoints = [];
	Object.assign(context, {
		font: "12px Barlow_600SemiBold",
		textAlign: "center",
		fillStyle: colors.label,
		strokeStyle: colors.land,
		lineWidth: 3,
	});
	for (const [name, lat, lng] of sampleData.cities) {
		const point = view.contains([lat, lng]) && map.latLngToContainerPoint([lat, lng]);
		if (point && drawnPoints.every((other) => other.distanceTo(point) > 85)) {
			context.strokeText(name, point.x, point.y - 6);
			context.fillText(name, point.x, point.y - 6);
			if (drawnPoints.push(point) === MAX_LABEL_COUNT) {
				break;
			}
		}
	}
};

const drawBasemap = (canvas, map, colors) => {
	geography ??= createGeography();
	const { x: width, y: height } = map.getSize();
	const zoom = map.getZoom();
	Object.assign(canvas, {
		width: width * devicePixelRatio,
		height: height * devicePixelRatio,
	});
	Object.assign(canvas.style, { width: `${width}px`, height: `${height}px` });
	L.DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));

	const context = canvas.getContext("2d");
	context.scale(devicePixelRatio, devicePixelRatio);
	Object.assign(context, { fillStyle: colors.water }).fillRect(0, 0, width, height);
	tracePaths(context, map, geography.land);
	Object.assign(context, { fillStyle: colors.land }).fill();
	if (zoom >= 10.5) {
		drawSections(context, map, colors);
	} else if (zoom >= 6) {
		strokePaths(context, map, geography.counties, colors.county, 1);
	}
	strokePaths(context, map, geography.states, colors.state, 1);
	strokePaths(context, map, sampleData.roads, colors.road, Math.max(1.2, zoom - 4));
	drawCityNames(context, map, colors);
};

/** Adds the basemap in `mapStyle` to a Leaflet map, and returns a function that removes it. */
export const addBasemap = (map, mapStyle) => {
	const canvas = L.DomUtil.create("canvas", "leaflet-layer", map.getPane("tilePane"));
	const redraw = () => canvas.isConnected && drawBasemap(canvas, map, COLORS[mapStyle]);
	map.getContainer().style.background = COLORS[mapStyle].land;
	map.on("moveend resize", redraw);
	redraw();
	// Offline, the basemap goes without roads and names.
	loadSampleData().then(redraw, () => {});
	return () => {
		map.off("moveend resize", redraw);
		canvas.remove();
	};
};
