import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

/** A phone without a vibration motor rejects the call, which is no failure. */
export const playLightHaptic = () =>
	impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
