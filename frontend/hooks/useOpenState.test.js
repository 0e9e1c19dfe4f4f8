import { onlineManager } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";

import { useOpenState } from "./useOpenState";

test.each([
	[true, "Mo-Fr 08:00-17:00", "open"],
	[false, "Mo-Fr 08:00-17:00", "unknown"],
	[false, "24/7", "open"],
])(
	"with isOnline %p, an open location with hours %p is %s",
	(isOnline, hours, expected) => {
		onlineManager.setOnline(isOnline);

		const { result } = renderHook(() => useOpenState({ openState: "open", hours }));

		expect(result.current).toBe(expected);
	},
);
