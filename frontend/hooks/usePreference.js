import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import { preferenceSaved } from "../store/preferences";

/** Like useState, for a small JSON value that this phone stores for the account. */
export const usePreference = (name, defaultValue = null) => {
	const dispatch = useDispatch();
	const storedValue = useSelector((state) => state.preferences.values[name]);
	const saveValue = useCallback(
		(value) => void dispatch(preferenceSaved({ name, value })),
		[dispatch, name],
	);
	return [storedValue ?? defaultValue, saveValue];
};
