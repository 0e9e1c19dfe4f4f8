import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withSpring,
	withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BadgeMedal } from "./BadgeMedal";
import { AppText } from "../../components/AppText";
import { Panel } from "../../components/Panel";
import { Column } from "../../components/Stacks";
import { usePalette } from "../../context/PaletteContext";
import { useBadgeCelebratedMutation, useBadgesQuery } from "../../queries/points";
import { GUTTER } from "../../theme/metrics";
import { playLightHaptic } from "../../utils/haptics";

const VISIBLE_TIME_MS = 4_500;
const HEADER_CLEARANCE = 64;
const CONFETTI_FILLS = ["blue", "amber", "green", "purple", "red", "teal"];
const CONFETTI_COUNT = 18;

const Confetti = ({ index, progress }) => {
	const backgroundColor =
		usePalette().fills[CONFETTI_FILLS[index % CONFETTI_FILLS.length]];
	const distance = 46 + (index % 3) * 16;
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: 1 - progress.get() ** 4,
		transform: [
			{ rotate: `${(360 * index) / CONFETTI_COUNT}deg` },
			{ translateY: distance * progress.get() },
		],
	}));
	return <Animated.View style={[styles.confetti, { backgroundColor }, animatedStyle]} />;
};

const CelebrationPanel = ({ badge, onEnd }) => {
	const navigation = useNavigation();
	const palette = usePalette();
	const top = useSafeAreaInsets().top + HEADER_CLEARANCE;
	const scale = useSharedValue(0.8);
	const burst = useSharedValue(0);
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
	const endCelebration = useEffectEvent(onEnd);

	useEffect(() => {
		playLightHaptic();
		AccessibilityInfo.announceForAccessibility(`Badge earned: ${badge.name}`);
		scale.set(withSpring(1, { damping: 50 }));
		burst.set(withTiming(1, { duration: 1400 }));
		const timer = setTimeout(() => endCelebration(), VISIBLE_TIME_MS);
		return () => clearTimeout(timer);
	}, [badge.name, scale, burst]);

	const openBadges = () => {
		onEnd();
		navigation.navigate("Badges");
	};

	return (
		<Animated.View style={[styles.container, { top }, animatedStyle]}>
			<Panel
				onPress={openBadges}
				style={[styles.panel, { boxShadow: palette.raisedShadow }]}
			>
				<View style={styles.medal}>
					{Array.from({ length: CONFETTI_COUNT }, (_, index) => (
						<Confetti key={index} index={index} progress={burst} />
					))}
					<BadgeMedal badge={badge} />
				</View>
				<Column gap={0} isFlexible>
					<AppText variant="label" tone="warning">
						Badge earned
					</AppText>
					<AppText variant="screenTitle">{badge.name}</AppText>
					<AppText variant="secondary">{badge.criteria}</AppText>
				</Column>
			</Panel>
		</Animated.View>
	);
};

/** Announces each newly earned badge once, over whichever screen is open, without blocking it. */
export const BadgeCelebration = () => {
	const markCelebrated = useBadgeCelebratedMutation();
	// Remembered here too, so that a failed request does not repeat the celebration.
	const [celebratedIds, setCelebratedIds] = useState([]);
	const badge = useBadgesQuery().data?.find(
		({ id, isNew }) => isNew && !celebratedIds.includes(id),
	);

	const endCelebration = () => {
		setCelebratedIds([...celebratedIds, badge.id]);
		markCelebrated.mutate(badge.id);
	};
	return badge ? (
		<CelebrationPanel key={badge.id} badge={badge} onEnd={endCelebration} />
	) : null;
};

const styles = StyleSheet.create({
	container: { position: "absolute", left: GUTTER, right: GUTTER },
	panel: { flexDirection: "row", alignItems: "center", gap: 14 },
	medal: { alignItems: "center", justifyContent: "center" },
	confetti: { position: "absolute", width: 5, height: 10, borderRadius: 2 },
});
