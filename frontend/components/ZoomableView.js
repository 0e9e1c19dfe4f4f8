import { StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch, double-tap and drag. While not zoomed, a swipe calls `onSwipe` with 1 (next) or -1. */
export const ZoomableView = ({ onSwipe, children }) => {
	const { width, height } = useWindowDimensions();
	const scale = useSharedValue(1);
	const offsetX = useSharedValue(0);
	const offsetY = useSharedValue(0);

	const moveBy = (changeX, changeY) => {
		"worklet";
		const overflow = (scale.get() - 1) / 2;
		offsetX.set(clamp(offsetX.get() + changeX, -width * overflow, width * overflow));
		offsetY.set(clamp(offsetY.get() + changeY, -height * overflow, height * overflow));
	};
	const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
		scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
		moveBy(0, 0);
	});
	const drag = Gesture.Pan().onChange(({ changeX, changeY }) => moveBy(changeX, changeY));
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.onEnd(() => {
			scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
			offsetX.set(withTiming(0));
			offsetY.set(withTiming(0));
		});
	const swipe = Gesture.Pan()
		.maxPointers(1)
		.runOnJS(true)
		.onEnd(({ translationX }, isCompleted) => {
			if (isCompleted && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
				onSwipe(-Math.sign(translationX));
			}
		});
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: offsetX.get() },
			{ translateY: offsetY.get() },
			{ scale: scale.get() },
		],
	}));

	return (
		<GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap, swipe)}>
			<Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
				{children}
			</Animated.View>
		</GestureDetector>
	);
};
