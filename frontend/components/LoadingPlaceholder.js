import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";

import { Panel } from "./Panel";
import { Column, Row } from "./Stacks";
import { usePalette } from "../context/PaletteContext";
import { GAP } from "../theme/metrics";

const Bar = ({ width, height = 12 }) => (
	<View
		style={{
			width,
			height,
			borderRadius: height / 2,
			backgroundColor: usePalette().outline,
		}}
	/>
);

const RowShape = () => (
	<Row gap={12} style={styles.row}>
		<Bar width={44} height={44} />
		<Column gap={8} isFlexible>
			<Bar width="55%" />
			<Bar width="35%" height={9} />
		</Column>
	</Row>
);

const PanelShape = () => (
	<Panel>
		<RowShape />
		<Bar width="100%" />
		<Bar width="70%" />
	</Panel>
);

const SHAPES = { row: RowShape, panel: PanelShape };

/** Pulsing outlines of `count` items. `shape` is "row" or "panel". */
export const LoadingPlaceholder = ({ shape = "panel", count = 3 }) => {
	const opacity = useSharedValue(1);
	const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
	const Shape = SHAPES[shape];

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
	}, [opacity]);

	return (
		<Animated.View
			role="progressbar"
			aria-label="Loading"
			style={[styles.list, animatedStyle]}
		>
			{Array.from({ length: count }, (_, index) => (
				<Shape key={index} />
			))}
		</Animated.View>
	);
};

const styles = StyleSheet.create({
	list: { gap: GAP },
	row: { paddingVertical: 4 },
});
