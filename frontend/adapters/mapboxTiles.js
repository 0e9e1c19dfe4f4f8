const STYLE_IDS = {
	light: "streets-v12",
	dark: "dark-v11",
	satellite: "satellite-streets-v12",
};

// Both maps draw a tile 256 points wide. Mapbox's 512-point tiles would have half-size labels there.
const TILE_SIZE_POINTS = 256;
export const TILE_SIZE_PX = 2 * TILE_SIZE_POINTS;

/** The Static Tiles API's URL template for "light", "dark" or "satellite". */
export const getTileUrlTemplate = (mapStyle) =>
	`https://api.mapbox.com/styles/v1/mapbox/${STYLE_IDS[mapStyle]}/tiles/${TILE_SIZE_POINTS}/{z}/{x}/{y}@2x?access_token=${process.env.EXPO_PUBLIC_MAPBOX_TOKEN}`;

/** react-native-maps has no event for a failed tile, so one tile is requested separately. */
export const probeTiles = async (mapStyle) => {
	if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN) {
		return false;
	}
	try {
		return (await fetch(getTileUrlTemplate(mapStyle).replace("{z}/{x}/{y}", "0/0/0"))).ok;
	} catch {
		return false;
	}
};
