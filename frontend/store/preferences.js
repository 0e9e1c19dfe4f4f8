import { createSlice } from "@reduxjs/toolkit";

export const preferencesSlice = createSlice({
	name: "preferences",
	initialState: { values: {} },
	reducers: {
		preferenceSaved: (state, { payload: { name, value } }) => {
			state.values[name] = value;
		},
	},
});

export const { preferenceSaved } = preferencesSlice.actions;
