import { StyleSheet, View } from "react-native";

import { PagedList } from "./PagedList";
import { Divider } from "./Panel";
import { usePalette } from "../context/PaletteContext";
import { GUTTER, RADII } from "../theme/metrics";

/** A PagedList that looks like a PanelList. `renderRow` receives the item. */
export const PagedPanelList = ({ query, renderRow, ...props }) => {
	const palette = usePalette();
	const colors = {
		backgroundColor: palette.panelBackground,
		borderColor: palette.outline,
	};
	const lastIndex = query.data?.length - 1;
	return (
		<PagedList
			query={query}
			placeholder={{ shape: "row", count: 5 }}
			ItemSeparatorComponent={null}
			renderItem={({ item, index }) => (
				<View
					style={[
						styles.row,
						colors,
						index === 0 && styles.first,
						index === lastIndex && styles.last,
					]}
				>
					{index > 0 && <Divider />}
					{renderRow(item)}
				</View>
			)}
			{...props}
		/>
	);
};

const styles = StyleSheet.create({
	row: { paddingHorizontal: GUTTER, borderLeftWidth: 1, borderRightWidth: 1 },
	first: {
		paddingTop: 4,
		borderTopWidth: 1,
		borderTopLeftRadius: RADII.panel,
		borderTopRightRadius: RADII.panel,
	},
	last: {
		paddingBottom: 4,
		borderBottomWidth: 1,
		borderBottomLeftRadius: RADII.panel,
		borderBottomRightRadius: RADII.panel,
	},
});
