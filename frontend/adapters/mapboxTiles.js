const STYLE_IDS = {
	light: "streets-v12",
	dark: "dark-v11",
	satellite: "satellite-streets-v12",
};

export const MAPBOX_TILE_SIZE = 512;

/** The Static Tiles API's URL template for "light", "dark" or "satellite". */
export const getTileUrlTemplate = (mapStyle) =>
	`https://api.mapbox.com/styles/v1/mapbox/${STYLE_IDS[mapStyle]}/tiles/${MAPBOX_TILE_SIZE}/{z}/{x}/{y}@2x?access_token=${process.env.EXPO_PUBLIC_MAPBOX_TOKEN}`;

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
