import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoViewer } from "../../components/PhotoViewer";
import { LocalPhoto, RemotePhoto } from "../../components/RemotePhoto";
import { Touchable } from "../../components/Touchable";
import { usePalette } from "../../context/PaletteContext";
import { RADII } from "../../theme/metrics";

const ASPECT_RATIOS = { 2: 2, 3: 3 / 2, 4: 3 / 2 };
// The photo indexes of each column, by the number of photos.
const COLUMNS = {
	1: [[0]],
	2: [[0], [1]],
	3: [[0], [1, 2]],
	4: [
		[0, 2],
		[1, 3],
	],
};

const GridLayout = ({ photos, renderPhoto }) => {
	const backgroundColor = usePalette().fieldBackground;
	const [{ width, height }] = photos;
	const aspectRatio =
		ASPECT_RATIOS[photos.length] ?? Math.min(2.2, Math.max(1, width / height));
	return (
		<View style={[styles.grid, { aspectRatio }]}>
			{COLUMNS[photos.length].map((indexes) => (
				<View key={indexes[0]} style={styles.column}>
					{indexes.map((index) => (
						<View key={index} style={[styles.fill, { backgroundColor }]}>
							{renderPhoto(photos[index], index)}
						</View>
					))}
				</View>
			))}
		</View>
	);
};

export const PhotoGrid = ({ photos }) => {
	const [viewedIndex, setViewedIndex] = useState(null);
	const renderPhoto = (photo, index) => (
		<Touchable
			isSubtle
			label={`Open photo ${index + 1} of ${photos.length}`}
			onPress={() => setViewedIndex(index)}
			style={styles.fill}
		>
			<RemotePhoto path={photo.thumbnailUrl} style={styles.fill} />
		</Touchable>
	);
	return (
		<>
			<GridLayout photos={photos} renderPhoto={renderPhoto} />
			<PhotoViewer
				paths={photos.map(({ url }) => url)}
				index={viewedIndex}
				onIndexChange={setViewedIndex}
			/>
		</>
	);
};

export const LocalPhotoGrid = ({ photos }) => (
	<GridLayout
		photos={photos}
		renderPhoto={(photo) => <LocalPhoto photo={photo} style={styles.fill} />}
	/>
);

const styles = StyleSheet.create({
	grid: { flexDirection: "row", gap: 3, borderRadius: RADII.field, overflow: "hidden" },
	column: { flex: 1, gap: 3 },
	fill: { flex: 1 },
});
