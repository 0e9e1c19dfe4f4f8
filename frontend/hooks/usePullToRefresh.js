import { useState } from "react";
import { RefreshControl } from "react-native";

import { useIsOnline } from "./useIsOnline";
import { usePalette } from "../context/PaletteContext";

/** Returns a `refreshControl` element, which spins only for a refresh that the driver pulled. */
export const usePullToRefresh = (refresh) => {
	const palette = usePalette();
	const isOnline = useIsOnline();
	const [isRefreshing, setIsRefreshing] = useState(false);

	const handleRefresh = async () => {
		setIsRefreshing(true);
		await refresh();
		setIsRefreshing(false);
	};

	return refresh ? (
		<RefreshControl
			refreshing={isRefreshing && isOnline}
			onRefresh={handleRefresh}
			tintColor={palette.secondaryForeground}
			colors={[palette.brand]}
			progressBackgroundColor={palette.panelBackground}
		/>
	) : undefined;
};
