import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "./Touchable";
import { usePalette } from "../context/PaletteContext";
import { GAP, GUTTER, RADII } from "../theme/metrics";

export const usePanelStyle = () => {
	const palette = usePalette();
	return {
		backgroundColor: palette.panelBackground,
		borderColor: palette.outline,
		borderWidth: 1,
		borderRadius: RADII.panel,
		boxShadow: palette.panelShadow,
	};
};

/** A rounded surface. With `onPress` it is one control, named by `label` or by its text. */
export const Panel = ({ onPress, label, style, ...props }) => {
	const panelStyle = [usePanelStyle(), styles.panel, style];
	return onPress ? (
		<Touchable isSubtle label={label} onPress={onPress} style={panelStyle} {...props} />
	) : (
		<View style={panelStyle} {...props} />
	);
};

export const Divider = () => (
	<View style={[styles.divider, { backgroundColor: usePalette().outline }]} />
);

/** A panel of rows with a divider between each two. */
export const PanelList = ({ children, style }) => (
	<Panel style={[styles.list, style]}>
		{Children.toArray(children).map((child, index) => (
			<Fragment key={child.key}>
				{index > 0 && <Divider />}
				{child}
			</Fragment>
		))}
	</Panel>
);

const styles = StyleSheet.create({
	panel: { padding: GUTTER, gap: GAP },
	list: { paddingVertical: 4, gap: 0 },
	divider: { height: 1 },
});
