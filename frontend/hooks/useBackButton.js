import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "../context/AdaptersContext";

/** While `isActive`, Android's back button calls `onPress` instead of leaving the screen. */
export const useBackButton = (isActive, onPress) => {
	const { backButton } = useAdapters();
	const handlePress = useEffectEvent(onPress);
	useEffect(
		() => (isActive ? backButton.intercept(() => handlePress()) : undefined),
		[isActive, backButton],
	);
};
