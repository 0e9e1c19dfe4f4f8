import { createSlice } from "@reduxjs/toolkit";

export const tripDraftSlice = createSlice({
	name: "tripDraft",
	// A stop is { label, lat, lng }, or null while it is not chosen. A null truckId is the default.
	initialState: { stops: [null, null], truckId: null },
	reducers: {
		stopChosen: (state, { payload: { index, stop } }) => {
			state.stops[index] = stop;
		},
		stopsReversed: (state) => {
			state.stops.reverse();
		},
		truckChosen: (state, { payload: truckId }) => {
			state.truckId = truckId;
		},
	},
	selectors: { selectTripDraft: (state) => state },
});

export const { stopChosen, stopsReversed, truckChosen } = tripDraftSlice.actions;
export const { selectTripDraft } = tripDraftSlice.selectors;
