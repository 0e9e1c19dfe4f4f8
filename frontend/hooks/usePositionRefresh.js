import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { queryKeys } from "../queries/queryKeys";

/** Reads useDriverPlace's position anew when the screen gains focus, and then every `intervalMs`. */
export const usePositionRefresh = (intervalMs) => {
	const queryClient = useQueryClient();
	useFocusEffect(
		useCallback(() => {
			const refreshPosition = () =>
				queryClient.invalidateQueries({ queryKey: queryKeys.position.all });
			refreshPosition();
			const timer = setInterval(refreshPosition, intervalMs);
			return () => clearInterval(timer);
		}, [queryClient, intervalMs]),
	);
};
