import { StyleSheet, View } from "react-native";

import { Avatar, getDriverFillName } from "../../components/Avatar";
import { CountBadge } from "../../components/CountBadge";
import { usePalette } from "../../context/PaletteContext";

const HALO_SIZE = 64;

/** The halo says that the driver is somewhere around here. */
const CellPin = ({ driver, driverCount }) => {
	const palette = usePalette();
	return (
		<View style={styles.pin}>
			<View
				style={[
					styles.halo,
					{ backgroundColor: palette.fills[getDriverFillName(driver)] },
				]}
			/>
			<View style={[styles.ring, { borderColor: palette.onFill }]}>
				<Avatar driver={{ ...driver, avatarUrl: null }} size={36} />
			</View>
			<CountBadge count={driverCount > 1 ? driverCount : 0} style={styles.count} />
		</View>
	);
};

/** One marker per grid cell. `onPress` receives the cell's items. */
export const createNearbyMarkers = (items, onPress) => {
	const itemsByCell = new Map();
	for (const item of items) {
		const cellId = `${item.lat},${item.lng}`;
		itemsByCell.set(cellId, [...(itemsByCell.get(cellId) ?? []), item]);
	}
	return [...itemsByCell].map(([id, cellItems]) => {
		const [{ user, lat, lng, distanceMi }] = cellItems;
		const name = cellItems.length > 1 ? `${cellItems.length} drivers` : user.displayName;
		return {
			id,
			position: { lat, lng },
			label: `${name}, about ${distanceMi} mi away`,
			element: <CellPin driver={user} driverCount={cellItems.length} />,
			onPress: () => onPress(cellItems),
		};
	});
};

const styles = StyleSheet.create({
	pin: {
		width: HALO_SIZE,
		height: HALO_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
	halo: {
		position: "absolute",
		width: HALO_SIZE,
		height: HALO_SIZE,
		borderRadius: HALO_SIZE / 2,
		opacity: 0.22,
	},
	ring: { borderWidth: 2, borderRadius: HALO_SIZE / 2 },
	count: { position: "absolute", top: 6, right: 6 },
});
