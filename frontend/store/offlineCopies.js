import { createSlice } from "@reduxjs/toolkit";

// Android cannot read a stored value above 2 MB, and redux-persist escapes the JSON twice.
const MAX_TOTAL_LENGTH = 1_100_000;

const getGroupName = (entry) => entry.queryKey.slice(0, 2).join("/");

/** Drops the oldest entries of the largest group, so small copies such as the account survive. */
const fitToBudget = (entries) => {
	const lengthsByGroup = {};
	for (const entry of entries) {
		const groupName = getGroupName(entry);
		lengthsByGroup[groupName] = (lengthsByGroup[groupName] ?? 0) + entry.json.length;
	}
	const lengths = Object.values(lengthsByGroup);
	if (lengths.reduce((sum, length) => sum + length, 0) <= MAX_TOTAL_LENGTH) {
		return entries;
	}
	const largestLength = Math.max(...lengths);
	const evicted = entries.findLast(
		(entry) => lengthsByGroup[getGroupName(entry)] === largestLength,
	);
	return fitToBudget(entries.filter((entry) => entry !== evicted));
};

export const offlineCopiesSlice = createSlice({
	name: "offlineCopies",
	// Entries are { queryKey, queryHash, json, updatedAt }, newest first.
	initialState: { entries: [] },
	reducers: {
		offlineCopySaved: (state, { payload: { entry, maxCount } }) => {
			const entries = [
				entry,
				...state.entries.filter((old) => old.queryHash !== entry.queryHash),
			];
			const surplus = entries
				.filter((other) => getGroupName(other) === getGroupName(entry))
				.slice(maxCount);
			state.entries = fitToBudget(entries.filter((other) => !surplus.includes(other)));
		},
		offlineCopyRemoved: (state, { payload: queryHash }) => {
			state.entries = state.entries.filter((entry) => entry.queryHash !== queryHash);
		},
		offlineCopiesCleared: (state) => {
			state.entries = [];
		},
	},
});

export const { offlineCopySaved, offlineCopyRemoved, offlineCopiesCleared } =
	offlineCopiesSlice.actions;
