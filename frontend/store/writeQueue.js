import { createSlice } from "@reduxjs/toolkit";

const findItem = (state, id) => state.items.find((item) => item.id === id);

export const writeQueueSlice = createSlice({
	name: "writeQueue",
	// Items are { id, kind, payload, photos, status, error, createdAt }, oldest first. status is
	// "pending" or "failed". A photo is a local photo, with `uploadedId` once the API has it.
	initialState: { items: [] },
	reducers: {
		writeQueued: (state, { payload: item }) => {
			state.items.push({ ...item, status: "pending", error: null });
		},
		photoUploaded: (state, { payload: { id, photoName, uploadedId } }) => {
			const photo = findItem(state, id)?.photos.find(({ name }) => name === photoName);
			if (photo) {
				photo.uploadedId = uploadedId;
			}
		},
		writeFailed: (state, { payload: { id, error } }) => {
			Object.assign(findItem(state, id) ?? {}, { status: "failed", error });
		},
		writeRetried: (state, { payload: id }) => {
			const item = findItem(state, id);
			if (item?.error?.code === "photo_not_found") {
				// The API deletes an upload that waits too long for its post or message.
				item.photos.forEach((photo) => delete photo.uploadedId);
			}
			Object.assign(item ?? {}, { status: "pending", error: null });
		},
		writeRemoved: (state, { payload: id }) => {
			state.items = state.items.filter((item) => item.id !== id);
		},
	},
	selectors: {
		selectQueuedWrites: (state) => state.items,
		selectPendingWriteCount: (state) =>
			state.items.filter(({ status }) => status === "pending").length,
	},
});

export const { writeQueued, photoUploaded, writeFailed, writeRetried, writeRemoved } =
	writeQueueSlice.actions;
export const { selectQueuedWrites, selectPendingWriteCount } = writeQueueSlice.selectors;
