import { StyleSheet, View } from "react-native";

import { IconButton } from "../../components/IconButton";
import { LocalPhoto } from "../../components/RemotePhoto";
import { GAP, RADII } from "../../theme/metrics";

export const DraftPhotos = ({ photos, onRemove }) => (
	<View style={styles.list}>
		{photos.map((photo, index) => (
			<View key={photo.name} style={styles.item}>
				<LocalPhoto photo={photo} style={styles.photo} />
				<IconButton
					icon="close"
					label={`Remove photo ${index + 1}`}
					hitSlop={8}
					onPress={() => onRemove(photo)}
					style={styles.remove}
				/>
			</View>
		))}
	</View>
);

const styles = StyleSheet.create({
	list: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		rowGap: GAP,
	},
	item: { width: "48.5%", aspectRatio: 3 / 2 },
	photo: { flex: 1, borderRadius: RADII.field },
	remove: {
		position: "absolute",
		top: 6,
		right: 6,
		width: 32,
		height: 32,
		borderRadius: 16,
	},
});
