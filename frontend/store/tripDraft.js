import { createSlice } from "@reduxjs/toolkit";

import { insertStop } from "../utils/stops";

const KEPT_SCHEDULE_COUNT = 5;

const pickStop = ({ label, lat, lng, locationId }) => ({ label, lat, lng, locationId });

export const tripDraftSlice = createSlice({
	name: "tripDraft",
	initialState: {
		// A stop is { label, lat, lng, locationId? }. An end is null until it is chosen.
		stops: [null, null],
		// Null is the default truck.
		truckId: null,
		// { weightLb, hazmat } in place of the truck's own, or null.
		load: null,
		avoidTolls: false,
		// The hours that the driver entered for the next plan (see utils/schedule.js), or null.
		schedule: null,
		// { routeId, schedule } of the latest routes, newest first.
		routeSchedules: [],
	},
	reducers: {
		stopChosen: (state, { payload: { index, stop } }) => {
			state.stops[index] = stop && pickStop(stop);
		},
		stopAppended: (state, { payload: stop }) => {
			state.stops.splice(-1, 0, pickStop(stop));
		},
		stopInserted: (state, { payload: stop }) => {
			state.stops = insertStop(state.stops, pickStop(stop));
		},
		stopRemoved: (state, { payload: index }) => {
			if (state.stops.length > 2) {
				state.stops.splice(index, 1);
			} else {
				state.stops[index] = null;
			}
		},
		stopsSwapped: ({ stops }, { payload: [first, second] }) => {
			[stops[first], stops[second]] = [stops[second], stops[first]];
		},
		stopsReversed: (state) => {
			state.stops.reverse();
		},
		destinationChosen: (state, { payload: stop }) => {
			state.stops = [state.stops[0], pickStop(stop)];
			state.load = null;
		},
		truckChosen: (state, { payload: truckId }) => {
			state.truckId = truckId;
			state.load = null;
		},
		loadChanged: (state, { payload: load }) => {
			state.load = load;
		},
		tollsChanged: (state, { payload: avoidTolls }) => {
			state.avoidTolls = avoidTolls;
		},
		scheduleSaved: (state, { payload: schedule }) => {
			state.schedule = schedule;
		},
		routeScheduled: (state, { payload }) => {
			const others = state.routeSchedules.filter(
				({ routeId }) => routeId !== payload.routeId,
			);
			state.routeSchedules = [payload, ...others].slice(0, KEPT_SCHEDULE_COUNT);
		},
		draftReplaced: (state, { payload: draft }) => {
			Object.assign(state, draft, { stops: draft.stops.map(pickStop) });
		},
	},
	selectors: { selectTripDraft: (state) => state },
});

export const {
	destinationChosen,
	draftReplaced,
	loadChanged,
	routeScheduled,
	scheduleSaved,
	stopAppended,
	stopChosen,
	stopInserted,
	stopRemoved,
	stopsReversed,
	stopsSwapped,
	tollsChanged,
	truckChosen,
} = tripDraftSlice.actions;
export const { selectTripDraft } = tripDraftSlice.selectors;
