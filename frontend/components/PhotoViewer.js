import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { FullScreenModal } from "./FullScreenModal";
import { IconButton } from "./IconButton";
import { RemotePhoto } from "./RemotePhoto";
import { Row } from "./Stacks";
import { ZoomableView } from "./ZoomableView";
import { DarkPaletteScope, usePalette } from "../context/PaletteContext";
import { GUTTER } from "../theme/metrics";

/** Shows `paths[index]` full screen and zoomable. `onIndexChange(null)` closes it. */
export const PhotoViewer = ({ paths, index, onIndexChange, cachePolicy }) => {
	const backgroundColor = usePalette().photoBackground;
	const insets = useSafeAreaInsets();
	const closeViewer = () => onIndexChange(null);
	const moveBy = (step) => paths[index + step] && onIndexChange(index + step);

	return (
		index !== null && (
			<FullScreenModal isOpen onClose={closeViewer}>
				<DarkPaletteScope>
					<StatusBar style="light" />
					<View style={[styles.fill, { backgroundColor }]}>
						<ZoomableView key={index} onSwipe={moveBy}>
							<RemotePhoto
								path={paths[index]}
								contentFit="contain"
								cachePolicy={cachePolicy}
								style={styles.fill}
							/>
						</ZoomableView>
						<IconButton
							icon="close"
							label="Close photo"
							onPress={closeViewer}
							style={[styles.close, { top: insets.top + 9 }]}
						/>
						{paths.length > 1 && (
							<Row style={[styles.pager, { bottom: insets.bottom + GUTTER }]}>
								<IconButton
									icon="chevron-back"
									label="Previous photo"
									disabled={index === 0}
									onPress={() => moveBy(-1)}
								/>
								<AppText variant="itemTitle">
									{index + 1} of {paths.length}
								</AppText>
								<IconButton
									icon="chevron-forward"
									label="Next photo"
									disabled={index === paths.length - 1}
									onPress={() => moveBy(1)}
								/>
							</Row>
						)}
					</View>
				</DarkPaletteScope>
			</FullScreenModal>
		)
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1, overflow: "hidden" },
	close: { position: "absolute", left: GUTTER },
	pager: {
		position: "absolute",
		left: GUTTER,
		right: GUTTER,
		justifyContent: "space-between",
	},
});
