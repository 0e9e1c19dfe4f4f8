import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureStore } from "@reduxjs/toolkit";
import { createMigrate, persistReducer, persistStore } from "redux-persist";

import { offlineCopiesSlice } from "./offlineCopies";
import { preferencesSlice } from "./preferences";
import { tripDraftSlice } from "./tripDraft";
import { writeQueueSlice } from "./writeQueue";

const SLICES = [offlineCopiesSlice, preferencesSlice, tripDraftSlice, writeQueueSlice];

// When a slice's stored shape changes, raise the version and add
// { [slice name]: { [new version]: (oldState) => newState } } with a test.
const STORED_STATE_VERSION = 1;
const MIGRATIONS_BY_SLICE = {};

const getPersistKey = (userId, slice) => `${userId}/${slice.name}`;

const createPersistedReducer = (userId, slice, onWriteError) =>
	persistReducer(
		{
			key: getPersistKey(userId, slice),
			storage: AsyncStorage,
			version: STORED_STATE_VERSION,
			migrate: createMigrate(MIGRATIONS_BY_SLICE[slice.name] ?? {}),
			// With the default timeout, a slow read would be replaced by an empty state.
			timeout: 0,
			writeFailHandler: onWriteError,
		},
		slice.reducer,
	);

/** Resolves to one account's store. Each slice is stored under its own key of that account. */
export const openAccountStore = (userId, onWriteError) => {
	const store = configureStore({
		reducer: Object.fromEntries(
			SLICES.map((slice) => [
				slice.name,
				createPersistedReducer(userId, slice, onWriteError),
			]),
		),
		// redux-persist's own actions carry functions, and Immer already freezes the state.
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
	});
	return new Promise((resolve) => {
		const persistor = persistStore(store, null, () => resolve({ store, persistor }));
	});
};

/** Removes everything that this phone stores for the account. */
export const deleteAccountStore = (userId) =>
	AsyncStorage.multiRemove(
		SLICES.map((slice) => `persist:${getPersistKey(userId, slice)}`),
	);
